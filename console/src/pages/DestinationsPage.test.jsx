import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';
import { renderPage } from '../../test/render';
import DestinationsPage from './DestinationsPage';

const EXIT_POINT = { id: 'exit', name: 'Bus station', commune: 'Montgenèvre' };
const OULX = {
  id: 'oulx',
  kind: 'station',
  name: 'Oulx station',
  lat: 45.0388,
  lng: 6.8311,
  active: true,
  exit_point_id: EXIT_POINT.id,
  exit_point_name: EXIT_POINT.name,
  exit_distance_m: 19_800,
  exit_duration_s: 1500,
  is_on_known_roads: false,
};
const UPDATE_ROUTE = 'PUT /operator/destinations/oulx';

function renderDestinations(destination = OULX) {
  return renderPage(<DestinationsPage />, {
    api: {
      'GET /operator/destinations': [destination],
      'GET /operator/meeting-points': [EXIT_POINT],
      [UPDATE_ROUTE]: destination,
    },
  });
}

async function saveDistance(user, text) {
  await user.click(await screen.findByRole('button', { name: 'Edit Oulx station' }));
  await screen.findByLabelText('Leaves the valley at');
  await user.clear(screen.getByLabelText('Road distance from there'));
  await user.type(screen.getByLabelText('Road distance from there'), text);
  await user.click(screen.getByRole('button', { name: 'Save' }));
}

test('a remote destination shows its distance and time from the exit', async () => {
  renderDestinations();

  expect(await screen.findByText('19.8 km · 25 min')).toBeTruthy();
});

test('a destination on the imported roads says so', async () => {
  renderDestinations({ ...OULX, is_on_known_roads: true });

  expect(await screen.findByText('Measured on the imported roads')).toBeTruthy();
});

test('kilometres with a decimal comma are saved as metres', async () => {
  const { user, getRequests } = renderDestinations();

  await saveDistance(user, '20,5');

  await screen.findByText('Destination saved.');
  expect(getRequests(UPDATE_ROUTE)[0].body).toMatchObject({
    exit_point_id: 'exit',
    exit_distance_m: 20_500,
    exit_duration_s: 1500,
  });
});

test('a distance that is not a number is not sent', async () => {
  const { user, getRequests } = renderDestinations();

  await saveDistance(user, 'far');

  await screen.findByText('Check this value.');
  expect(getRequests(UPDATE_ROUTE)).toEqual([]);
});
