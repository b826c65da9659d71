import { screen } from '@testing-library/react-native';
import { getLastBody, pressMap } from '../../../../test/bookingSteps';
import { findButton, pressButton } from '../../../../test/buttons';
import {
  BRIANCON_STATION,
  CHANTEMERLE,
  LES_TOULOUZANNES,
  TURIN_AIRPORT,
  buildRideLocation,
  buildSearchResult,
} from '../../../../test/fixtures/area';
import { advanceTime, renderApp } from '../../../../test/renderApp';

const POINT = { lat: 44.8898, lng: 6.6334 };
const NEARBY_MEETING_POINTS = [
  { ...BRIANCON_STATION, distance_m: 72 },
  { ...LES_TOULOUZANNES, distance_m: 108 },
];
const ADDRESS = buildSearchResult({
  kind: 'address',
  name: '12 Rue Pasteur',
  commune: 'Briançon',
  lat: 44.8918,
  lng: 6.6354,
});
const CHALET = { ...buildRideLocation(LES_TOULOUZANNES), id: LES_TOULOUZANNES.id, name: 'Chalet' };

/** Chooses Chantemerle as the pickup, which opens the picker for the destination. */
async function renderDropoffPicker({ saved = [], ...state } = {}) {
  const app = await renderApp({
    state: { userLocations: { saved, recent: [buildRideLocation(CHANTEMERLE)] }, ...state },
    route: ['PointPicker', { end: 'pickup' }],
  });
  await pressButton(app.user, /^Chantemerle/);
  return app;
}

async function typeSearch(user, searchText) {
  await user.paste(screen.getByLabelText('Search a place or an address'), searchText);
  await advanceTime(200);
}

async function findAddress(user, address) {
  await user.paste(await screen.findByLabelText('Address'), address);
  await pressButton(user, 'Find this address');
}

test('a point outside the area is refused and Continue is disabled', async () => {
  const pointDescription = { is_inside: false, has_road_access: false, label: null, commune: null };
  await renderDropoffPicker({ pointDescription });

  await pressMap(POINT);

  expect(await screen.findByText('Outside the served area.')).toBeOnTheScreen();
  expect(await findButton('Continue')).toBeDisabled();
});

test('a point far from any road is refused', async () => {
  const pointDescription = { is_inside: true, has_road_access: false, label: '', commune: '' };
  await renderDropoffPicker({ pointDescription });

  await pressMap(POINT);

  expect(await screen.findByText('No road reaches this spot.')).toBeOnTheScreen();
});

test('the nearest meeting point is listed first and selected', async () => {
  await renderDropoffPicker({ nearbyMeetingPoints: NEARBY_MEETING_POINTS });

  await pressMap(POINT);

  const [firstRow] = await screen.findAllByRole('radio');
  expect(firstRow).toHaveTextContent(/Briançon station.*72\sm/);
  expect(firstRow).toBeChecked();
});

test('the selected meeting point becomes the destination', async () => {
  const { server, user } = await renderDropoffPicker({
    nearbyMeetingPoints: NEARBY_MEETING_POINTS,
  });
  await pressMap(POINT);

  await user.press(await screen.findByRole('radio', { name: /Les Toulouzannes/ }));
  await pressButton(user, 'Set as destination');

  expect(getLastBody(server, 'POST /quotes').dropoff.meeting_point_id).toBe(LES_TOULOUZANNES.id);
});

test('the pickup point cannot also be the destination', async () => {
  await renderDropoffPicker({ nearbyMeetingPoints: [{ ...CHANTEMERLE, distance_m: 20 }] });

  await pressMap(CHANTEMERLE);

  expect(await findButton('Set as destination')).toBeDisabled();
});

test('a typed address becomes the destination when no meeting point is near', async () => {
  const { server, user } = await renderDropoffPicker({ searchResults: [ADDRESS] });
  await pressMap(POINT);

  await findAddress(user, '12 rue pasteur');
  await pressButton(user, /^12 Rue Pasteur/);
  await pressButton(user, 'Set as destination');

  expect(getLastBody(server, 'POST /quotes').dropoff).toEqual({
    label: '12 Rue Pasteur',
    lat: ADDRESS.lat,
    lng: ADDRESS.lng,
    meeting_point_id: null,
  });
});

test('an unknown address shows an error and keeps the text', async () => {
  const { user } = await renderDropoffPicker();
  await pressMap(POINT);

  await findAddress(user, '1 rue inconnue');

  expect(await screen.findByText(/We could not find this address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('1 rue inconnue');
});

test('a search result moves the map to that location', async () => {
  const { user } = await renderDropoffPicker({ searchResults: [ADDRESS] });

  await typeSearch(user, 'pasteur');
  await pressButton(user, /^12 Rue Pasteur/);

  expect(screen.getByTestId('map').props.camera.center).toMatchObject({ lat: ADDRESS.lat });
});

test('a search without results says what to do', async () => {
  const { user } = await renderDropoffPicker();

  await typeSearch(user, 'zzzz');

  expect(await screen.findByText('No place found')).toBeOnTheScreen();
});

test('a search without results offers the meeting points', async () => {
  const { user } = await renderDropoffPicker({ nearbyMeetingPoints: NEARBY_MEETING_POINTS });
  await typeSearch(user, 'zzzz');
  await screen.findByText('Meeting points in the valley');

  await user.press(screen.getByText('Briançon station'));

  expect(await screen.findByText('Meeting points near here')).toBeOnTheScreen();
});

test('an airport is chosen in one press', async () => {
  const { server, user } = await renderDropoffPicker();

  await pressButton(user, /^Turin airport/);

  expect(getLastBody(server, 'POST /quotes').dropoff).toMatchObject({
    lat: TURIN_AIRPORT.lat,
    meeting_point_id: null,
  });
});

test('a location is saved under a name', async () => {
  const { server, user } = await renderDropoffPicker({
    nearbyMeetingPoints: NEARBY_MEETING_POINTS,
  });
  await pressMap(POINT);

  await pressButton(user, 'Save this place');
  await user.paste(screen.getByLabelText('Name'), 'Work');
  await pressButton(user, 'Save');

  expect(server.state.userLocations.saved).toMatchObject([
    { name: 'Work', meeting_point_id: BRIANCON_STATION.id },
  ]);
});

test('a saved location is removed after confirmation', async () => {
  const { user } = await renderDropoffPicker({ saved: [CHALET] });

  await pressButton(user, 'Remove Chalet');
  await pressButton(user, 'Remove');

  expect(screen.queryByText('Chalet')).not.toBeOnTheScreen();
});
