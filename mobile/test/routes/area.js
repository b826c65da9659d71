import { randomUUID } from 'node:crypto';
import { AREA } from '../fixtures/area';

export function createState() {
  return {
    pointDescription: {
      is_inside: true,
      has_road_access: true,
      label: 'Rue Pasteur',
      commune: 'Briançon',
    },
    nearbyMeetingPoints: [],
    searchResults: [],
    userLocations: { saved: [], recent: [] },
  };
}

export const routes = {
  'GET /area': () => AREA,
  'GET /meeting-points': ({ state }) => state.nearbyMeetingPoints,
  'GET /locations/describe': ({ state }) => state.pointDescription,
  'GET /locations/search': ({ state }) => ({ results: state.searchResults }),
  'POST /geocode': ({ state }) => ({ results: state.searchResults }),
  'GET /me/locations': ({ state }) => state.userLocations,
  'POST /me/locations': ({ state, body }) => {
    const location = { id: randomUUID(), commune: state.pointDescription.commune, ...body };
    state.userLocations.saved.push(location);
    return location;
  },
  'DELETE /me/locations/{location_id}': ({ state: { userLocations }, params }) => {
    userLocations.saved = userLocations.saved.filter(({ id }) => id !== params.location_id);
  },
};
