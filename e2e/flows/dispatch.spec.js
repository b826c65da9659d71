import { performActions, postPosition } from '../support/driving.js';
import { expect, test } from '../support/fixtures.js';
import { assignRide, createVehicle } from '../support/fleet.js';
import { bookRide } from '../support/rides.js';

const signInOperator = (server) => server.signIn({ role: 'operator', name: 'Hélène Roux' });
const getPlate = async (rider, ride) => (await rider.get(`/rides/${ride.id}`)).vehicle?.plate;

test('a new booking appears without a reload and is assigned in one click', async ({
  server,
  openConsole,
}) => {
  const van = await createVehicle(server);
  const rider = await server.signIn({ name: 'Camille Faure' });
  const page = await openConsole(await signInOperator(server), { path: '/dispatch' });
  await expect(page.getByText('Nothing to assign')).toBeVisible();

  const ride = await bookRide(rider);
  await page.getByRole('button', { name: 'Assign Van 1' }).click();

  await expect(page.getByRole('button', { name: /^12:00.*Assigned$/ })).toBeVisible();
  expect(await getPlate(rider, ride)).toBe(van.plate);
});

test('a trip is reassigned from the timeline', async ({ server, openConsole }) => {
  await createVehicle(server);
  const rider = await server.signIn({ name: 'Camille Faure' });
  const ride = await bookRide(rider);
  await assignRide(server, ride);
  const otherVan = await createVehicle(server, { driverName: 'Inès Roche' });
  const page = await openConsole(await signInOperator(server), { path: '/dispatch' });

  await page.getByRole('button', { name: /^12:00.*Assigned$/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('listitem', { name: 'Van 2' })
    .getByRole('button')
    .click();

  await expect.poll(() => getPlate(rider, ride)).toBe(otherVan.plate);
});

test('a vehicle appears on the map when it reports its position', async ({
  server,
  openConsole,
}) => {
  const { driver } = await createVehicle(server);
  const ride = await bookRide(await server.signIn({ name: 'Camille Faure' }));
  await assignRide(server, ride);
  await performActions(driver, ride.id, 'start');
  const page = await openConsole(await signInOperator(server), { path: '/dispatch' });
  await expect(page.getByText('Van 1 is on a trip and has sent no position.')).toBeVisible();

  await postPosition(server, driver);

  await expect(page.getByRole('img', { name: /^Van 1, position at/ })).toBeVisible();
});

test('a breakdown lists the booked ride, then moves it to another vehicle', async ({
  server,
  openConsole,
}) => {
  await createVehicle(server);
  const rider = await server.signIn({ name: 'Camille Faure' });
  const ride = await bookRide(rider);
  await assignRide(server, ride);
  const otherVan = await createVehicle(server, { driverName: 'Inès Roche' });
  const page = await openConsole(await signInOperator(server), { path: '/fleet' });

  await page.getByRole('button', { name: 'Edit Van 1' }).click();
  await page.getByRole('button', { name: 'Add time off' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Moves to Van 2')).toBeVisible();
  await page.getByRole('button', { name: 'Save the change' }).click();

  await expect(page.getByRole('row', { name: /Van 1.*Time off/ })).toBeVisible();
  expect(await getPlate(rider, ride)).toBe(otherVan.plate);
});
