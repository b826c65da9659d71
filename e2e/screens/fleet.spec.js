import { defineConsoleScreen } from '../support/capture.js';
import { performActions, postPosition } from '../support/driving.js';
import { assignRide, createVehicle } from '../support/fleet.js';
import { clickButton } from '../support/page.js';
import {
  BRIANCON_STATION,
  CHANTEMERLE,
  LE_MONETIER,
  MONTGENEVRE,
  bookRide,
} from '../support/rides.js';

const PROREL_GONDOLA = { lat: 44.8961, lng: 6.6314 };
const VILLENEUVE = { lat: 44.9461, lng: 6.5602 };
const NEVACHE = { lat: 45.0194, lng: 6.6069 };
const LA_VACHETTE = { lat: 44.9154, lng: 6.6733 };
const DAY_SHIFTS = [0, 1, 2, 3, 4].map((weekday) => ({
  weekday,
  start_minute: 420,
  end_minute: 750,
}));
const NIGHT_SHIFTS = [4, 5].map((weekday) => ({ weekday, start_minute: 1200, end_minute: 420 }));
const GARAGE = { starts_at: '2027-01-18T07:00Z', ends_at: '2027-01-18T17:00Z', reason: 'Garage' };

async function arrangeFleet({ server }) {
  const vehicles = [
    await createVehicle(server),
    await createVehicle(server, { driverName: 'Inès Roche' }),
    await createVehicle(server, { driverName: 'Marco Bellini', description: 'White van' }),
    await createVehicle(server, {
      driverName: 'Sophie Arnaud',
      service_hours: [...DAY_SHIFTS, ...NIGHT_SHIFTS],
      time_off: [GARAGE],
    }),
  ];
  return { vehicles };
}

async function arrangeMorning({ server }) {
  const { vehicles } = await arrangeFleet({ server });
  async function bookRideAt(name, time, pickup, dropoff, fields) {
    const scheduled_at = `2027-01-14T${time}+01:00`;
    return bookRide(await server.signIn({ name }), { scheduled_at, pickup, dropoff, ...fields });
  }
  async function startRide(ride, point) {
    const trip = await assignRide(server, ride);
    const { driver } = vehicles.find(({ id }) => id === trip.suggestion.vehicle_id);
    await performActions(driver, ride.id, 'start', 'pick_up');
    await postPosition(server, driver, { point });
  }
  await startRide(
    await bookRideAt('Léa Garnier', '10:04', BRIANCON_STATION, LE_MONETIER),
    VILLENEUVE,
  );
  await startRide(await bookRideAt('Tom Price', '10:06', PROREL_GONDOLA, MONTGENEVRE), LA_VACHETTE);
  await bookRideAt('Camille Faure', '10:45', PROREL_GONDOLA, VILLENEUVE, {
    passengers: 4,
    ski_count: 4,
  });
  await bookRideAt('Hugo Marin', '11:10', LE_MONETIER, BRIANCON_STATION);
  await bookRideAt('Anna Weber', '11:15', CHANTEMERLE, BRIANCON_STATION, {
    shared: true,
    passengers: 2,
    note: 'Two large suitcases',
  });
  await bookRideAt('Noé Vidal', '11:20', CHANTEMERLE, BRIANCON_STATION, { shared: true });
  await bookRideAt('Emma Clarke', '11:25', MONTGENEVRE, NEVACHE, { passengers: 2 });
  return { vehicles };
}

defineConsoleScreen('dispatch', {
  path: '/dispatch',
  dataPath: /^\/operator\/dispatch$/,
  hasEmptyState: true,
  arrange: arrangeMorning,
});

defineConsoleScreen('dispatch-warnings', {
  path: '/dispatch',
  async arrange({ server }) {
    await arrangeMorning({ server });
    await server.setClock('2027-01-14T10:42+01:00');
  },
});

defineConsoleScreen('dispatch-trip', {
  path: '/dispatch',
  arrange: arrangeMorning,
  open: ({ page }) => clickButton(page, 'Details and other vehicles for 11:15'),
});

defineConsoleScreen('fleet', {
  path: '/fleet',
  dataPath: /^\/operator\/(vehicles|drivers)$/,
  hasEmptyState: true,
  arrange: arrangeFleet,
});

defineConsoleScreen('fleet-vehicle', {
  path: '/fleet',
  arrange: arrangeFleet,
  open: ({ page }) => clickButton(page, 'Edit Van 4'),
});

defineConsoleScreen('fleet-affected-trips', {
  path: '/fleet',
  async arrange({ server }) {
    await createVehicle(server);
    const rider = await server.signIn({ name: 'Camille Faure' });
    await bookRide(rider);
    await bookRide(rider, { scheduled_at: '2027-01-16T08:30Z', passengers: 6 });
    await createVehicle(server, { name: 'Car 1', seats: 4 });
  },
  async open({ page }) {
    await clickButton(page, 'Edit Van 1');
    await page.getByRole('checkbox', { name: 'In service' }).uncheck();
    await clickButton(page, 'Save');
    await page.getByText('This change affects 2 booked trips').waitFor();
  },
});
