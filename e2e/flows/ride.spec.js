import { readFile } from 'node:fs/promises';
import { performActions, postPosition } from '../support/driving.js';
import { expect, test } from '../support/fixtures.js';
import { assignRide, createVehicle, reassignTrip } from '../support/fleet.js';
import { navigateTo, getExactButton, openTab } from '../support/page.js';
import { bookRide, setFlatPrice } from '../support/rides.js';

const getHeading = (page, name) => page.getByRole('heading', { name });

async function arrangeRide(server, fields) {
  const { driver } = await createVehicle(server);
  const rider = await server.signIn({ name: 'Camille Faure' });
  return { driver, rider, ride: await bookRide(rider, fields) };
}

async function openRideStatus(openApp, rider, ride) {
  const page = await openApp(rider);
  await page.getByRole('tab', { name: 'My rides' }).waitFor();
  await navigateTo(page, 'RideStatus', { rideId: ride.id });
  return page;
}

test('a ride goes through rider, operator and driver to a receipt', async ({
  server,
  openApp,
  openConsole,
}) => {
  const { driver, rider, ride } = await arrangeRide(server);
  const riderPage = await openApp(rider);
  await openTab(riderPage, 'My rides');
  await riderPage
    .getByRole('button', { name: /Confirmed/ })
    .last()
    .click();
  await expect(getHeading(riderPage, 'Today, 12:00')).toBeVisible();

  const operator = await server.signIn({ role: 'operator' });
  const consolePage = await openConsole(operator, { path: '/dispatch' });
  await consolePage
    .getByRole('button', { name: /^Assign/ })
    .first()
    .click();
  await expect(riderPage.getByText('GH-205-RT')).toBeVisible();

  const driverPage = await openApp(driver);
  await getExactButton(driverPage, 'Accept').click();
  await getExactButton(driverPage, 'Start ride').click();
  await expect(driverPage.getByText('Sharing position')).toBeVisible();
  await expect(getHeading(riderPage, /^Arriving in \d+\smin$/)).toBeVisible();
  await expect(riderPage.getByRole('img', { name: /vehicle/i })).toBeVisible();

  await getExactButton(driverPage, 'Arrived').click();
  await expect(getHeading(riderPage, 'Julien is here')).toBeVisible();
  await getExactButton(driverPage, 'Picked up').click();
  await expect(getHeading(riderPage, /to go$/)).toBeVisible();
  await getExactButton(driverPage, 'Dropped off').click();
  await expect(getHeading(riderPage, /^Arrived at/)).toBeVisible();

  const downloadPromise = riderPage.waitForEvent('download');
  await getExactButton(riderPage, 'Receipt').click();
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe(`reinette-${ride.reference}.pdf`);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-[^]+%%EOF\s*$/);
});

test('check 8: a shared ride with no partner becomes private 30 min before pickup', async ({
  server,
  openApp,
}) => {
  await setFlatPrice(await server.signIn({ role: 'operator' }), 'private', 2000);
  const { rider, ride } = await arrangeRide(server, { shared: true });
  const page = await openRideStatus(openApp, rider, ride);
  const bothPrices = page.getByText('14.00 € if shared, 20.00 € otherwise').last();
  await expect(bothPrices).toBeVisible();

  await server.setClock('2027-01-14T10:30:00Z');

  await expect(page.getByText('Private ride: 20.00 €')).toBeVisible();
  await expect(bothPrices).toBeHidden();
});

test('check 11: a position that is 90 s old shows "Position delayed."', async ({
  server,
  openApp,
}) => {
  const { driver, rider, ride } = await arrangeRide(server);
  await assignRide(server, ride);
  await postPosition(server, driver, { ageS: 90 });

  const page = await openRideStatus(openApp, rider, ride);

  await expect(page.getByText('Position delayed.')).toBeVisible();
});

test('a driver finishes a ride without coverage, and each step is recorded once', async ({
  server,
  openApp,
}) => {
  const { driver, rider, ride } = await arrangeRide(server);
  await assignRide(server, ride);
  await performActions(driver, ride.id, 'start');
  const page = await openApp(driver);
  await getExactButton(page, 'Arrived').waitFor();

  await page.context().setOffline(true);
  for (const name of ['Arrived', 'Picked up', 'Dropped off'])
    await getExactButton(page, name).click();
  await expect(page.getByText('3 updates to send')).toBeVisible();
  await page.context().setOffline(false);

  const listTimelineKinds = async () =>
    (await rider.get(`/rides/${ride.id}`)).timeline.map(({ kind }) => kind).slice(-4);
  await expect.poll(listTimelineKinds).toEqual(['en_route', 'arrived', 'picked_up', 'completed']);
});

test('a ride cancelled while the driver is disconnected disappears with a notice', async ({
  server,
  openApp,
}) => {
  const { driver, rider, ride } = await arrangeRide(server);
  await assignRide(server, ride);
  const driverPage = await openApp(driver);
  await getExactButton(driverPage, 'Accept').waitFor();
  await driverPage.context().setOffline(true);

  const riderPage = await openRideStatus(openApp, rider, ride);
  await getExactButton(riderPage, 'Cancel').click();
  await riderPage.getByRole('button', { name: /^Cancel and pay 9.57/ }).click();
  await getHeading(riderPage, 'Ride cancelled').waitFor();
  await driverPage.context().setOffline(false);

  await expect(driverPage.getByText('Camille’s ride was cancelled')).toBeVisible();
  await expect(getHeading(driverPage, 'No ride assigned')).toBeVisible();
});

test('a ride moved to another vehicle leaves its first driver a notice', async ({
  server,
  openApp,
}) => {
  const { driver, ride } = await arrangeRide(server);
  await assignRide(server, ride);
  const page = await openApp(driver);
  await getExactButton(page, 'Accept').waitFor();

  await reassignTrip(server, driver);

  await expect(page.getByText(/^The pickup at Chantemerle .* is no longer yours/)).toBeVisible();
});

test('the debug panel drives a confirmed ride to its end', async ({ server, openApp }) => {
  const { rider, ride } = await arrangeRide(server, { dropoff: { lat: 44.9261, lng: 6.6073 } });
  const page = await openRideStatus(openApp, rider, ride);

  await getExactButton(page, 'Debug panel').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Chantemerle →/ })
    .click();

  await expect(getHeading(page, /^Arriving in/)).toBeVisible();
  await expect(getHeading(page, /^Arrived at/)).toBeVisible({ timeout: 90_000 });
});
