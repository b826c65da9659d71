import { screen, waitFor } from '@testing-library/react';
import { expect, test } from 'vitest';
import { createRefusal } from '../../test/fakeApi';
import { buildTrip, buildVehicle } from '../../test/fleetFixtures';
import { renderPage } from '../../test/render';
import FleetPage from './FleetPage';

const UPDATE = 'PUT /operator/vehicles/van-2';
const DRIVER = {
  id: 'driver-1',
  name: 'Inès Roche',
  phone: '+33639981234',
  is_active: true,
  vehicle_name: 'Van 2',
};
const SHIFTS = [
  ...[0, 1, 2].map((weekday) => ({ weekday, start_minute: 480, end_minute: 1080 })),
  { weekday: 5, start_minute: 1200, end_minute: 420 },
];
const GARAGE = {
  starts_at: '2027-03-28T08:00:00.000Z',
  ends_at: '2027-03-28T16:00:00.000Z',
  reason: 'Garage',
};

function renderFleet(vehicle = buildVehicle(), api = {}) {
  const page = renderPage(<FleetPage />, {
    api: {
      'GET /operator/vehicles': [vehicle],
      'GET /operator/drivers': [DRIVER],
      [UPDATE]: vehicle,
      ...api,
    },
  });
  const clickButton = async (name) => page.user.click(await screen.findByRole('button', { name }));
  return { ...page, clickButton };
}

const waitUntilClosed = () => waitFor(() => expect(screen.queryByRole('dialog')).toBeNull());

test('shifts with the same times are shown as one line', async () => {
  renderFleet(buildVehicle({ service_hours: SHIFTS }));

  expect(await screen.findByText('Mon–Wed 08:00–18:00')).toBeTruthy();
});

test('saving an untouched form keeps hours, time off, driver and base', async () => {
  const fields = {
    service_hours: SHIFTS,
    time_off: [GARAGE],
    driver_id: DRIVER.id,
    base_lat: 44.9,
  };
  const { clickButton, getRequests } = renderFleet(buildVehicle(fields));

  await clickButton('Edit Van 2');
  await clickButton('Save');

  await waitUntilClosed();
  expect(getRequests(UPDATE)[0].body).toMatchObject(fields);
});

test('hours without a day are refused beside the field', async () => {
  const { clickButton } = renderFleet(buildVehicle({ service_hours: SHIFTS }));

  await clickButton('Edit Van 2');
  await clickButton('Add hours');
  await clickButton('Save');

  expect(await screen.findByText('Choose at least one day.')).toBeTruthy();
});

test('an edit that affects a trip is saved only after it is listed and confirmed', async () => {
  const trips = [buildTrip({ replacement_vehicle_name: 'Van 3' })];
  const refuse = createRefusal('rides_affected', 'Rides are affected.', { details: { trips } });
  const update = ({ body }) => (body.accepted_trip_ids ? buildVehicle() : refuse());
  const { clickButton, getRequests } = renderFleet(buildVehicle(), { [UPDATE]: update });

  await clickButton('Edit Van 2');
  await clickButton('Add time off');
  await clickButton('Save');
  await screen.findByText('Moves to Van 3');
  await clickButton('Save the change');

  await waitUntilClosed();
  const [first, second] = getRequests(UPDATE);
  expect(second.body).toEqual({ ...first.body, accepted_trip_ids: ['trip-1'] });
});

test('a refused deactivation stays in the dialog with its reason', async () => {
  const refusal = createRefusal('driver_has_vehicle', 'This person drives Van 2.');
  const { user, clickButton } = renderFleet(buildVehicle(), {
    'PATCH /operator/drivers/driver-1': refusal,
  });

  await clickButton('Edit Inès Roche');
  await user.click(screen.getByLabelText('Can sign in'));
  await clickButton('Save');

  expect(await screen.findByText('This person drives Van 2.')).toBeTruthy();
});
