import { chooseRoute, continueToPayment, pressBook } from '../support/bookingFlow.js';
import { expect, test } from '../support/fixtures.js';
import { createVehicle } from '../support/fleet.js';
import { enterNewCard, saveCard } from '../support/money.js';
import { getButton, getVisibleText, openTab } from '../support/page.js';
import { bookRide, setFlatPrice } from '../support/rides.js';
import { signUp } from '../support/signIn.js';

const NEW_USER = { email: 'noah@example.com', name: 'Noah Petit', phone: '06 39 98 12 34' };

const listRides = async (user) => (await user.get('/rides')).items;
const expectRideStatus = (page) => expect(getVisibleText(page, 'Booking reference')).toBeVisible();

async function createRider(server) {
  await createVehicle(server);
  const rider = await server.signIn();
  await saveCard(rider);
  return rider;
}

async function openPaymentConfirm(page) {
  await chooseRoute(page);
  await continueToPayment(page);
}

test('a new user signs up, books with a card and cancels', async ({ server, openApp }) => {
  await createVehicle(server);
  const page = await openApp(null);
  await signUp(page, server, NEW_USER);

  await openPaymentConfirm(page);
  await enterNewCard(page);
  await pressBook(page);
  await expect(getVisibleText(page, /^Confirmed$/).first()).toBeVisible();
  await page.getByRole('button', { name: 'Cancel', exact: true }).click();
  await getButton(page, 'Cancel for free').click();

  await expect(page.getByRole('heading', { name: 'Ride cancelled' })).toBeVisible();
});

test('a returning rider books again in three taps from Home', async ({ server, openApp }) => {
  const rider = await createRider(server);
  await rider.post(`/rides/${(await bookRide(rider)).id}/cancel`, {});
  const page = await openApp(rider);

  await getButton(page, /^Book again/).click();
  await continueToPayment(page);
  await pressBook(page);

  await expectRideStatus(page);
});

test('a declined card is replaced by another', async ({ server, openApp }) => {
  const rider = await createRider(server);
  const page = await openApp(rider);
  await openPaymentConfirm(page);
  await enterNewCard(page, 'Declined test card');
  await pressBook(page);
  await page.getByRole('heading', { name: 'Pay for your ride' }).waitFor();

  await enterNewCard(page);
  await getButton(page, /^Pay \d/).click();

  await expectRideStatus(page);
  expect(await listRides(rider)).toMatchObject([{ state: 'confirmed' }]);
});

test('a changed price is shown before anything is booked', async ({ server, openApp }) => {
  const rider = await createRider(server);
  const page = await openApp(rider);
  await openPaymentConfirm(page);
  await expect(getButton(page, /^Book ·/)).toBeEnabled();
  await setFlatPrice(await server.signIn({ role: 'operator' }), 'private', 2500);

  await pressBook(page);

  await expect(getButton(page, /^Book · 25.00/)).toBeEnabled();
  expect(await listRides(rider)).toEqual([]);
});

test('a booking that times out is found after a restart', async ({ server, openApp }) => {
  const rider = await createRider(server);
  const page = await openApp(rider);
  // The server receives the request, and the app never receives the response.
  await page.route(`${server.url}/rides`, (route) => route.fetch());
  await openPaymentConfirm(page);
  await pressBook(page);
  await getButton(page, 'Retry').waitFor();

  await page.reload();
  await getButton(page, 'View the ride').click();

  await expectRideStatus(page);
  expect(await listRides(rider)).toHaveLength(1);
});

test('Retry after a lost response books one ride', async ({ server, openApp }) => {
  const rider = await createRider(server);
  const page = await openApp(rider);
  const loseResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route(`${server.url}/rides`, loseResponse, { times: 1 });
  await openPaymentConfirm(page);
  await pressBook(page);

  await getButton(page, 'Retry').click();

  await expectRideStatus(page);
  expect(await listRides(rider)).toHaveLength(1);
});

test('an invitation opened while signed out is joined after sign-up', async ({
  server,
  openApp,
}) => {
  const host = await createRider(server);
  const ride = await bookRide(host, { shared: true });
  const { url } = await host.post(`/rides/${ride.id}/invitation`);
  const page = await openApp(null, { path: new URL(url).pathname });

  await signUp(page, server, NEW_USER);
  await getButton(page, 'Join this ride').click();
  await continueToPayment(page);
  await enterNewCard(page);
  await page.getByRole('checkbox').click();
  await pressBook(page);

  await expectRideStatus(page);
  expect(await listRides(host)).toMatchObject([{ sharing_status: 'grouped' }]);
});

test('check 12: offline, My rides shows cached rides and Book is disabled', async ({
  server,
  openApp,
}) => {
  const rider = await createRider(server);
  await bookRide(rider);
  const page = await openApp(rider);
  await getVisibleText(page, /^Next ride/).waitFor();

  await page.context().setOffline(true);
  await openTab(page, 'My rides');

  await expect(getVisibleText(page, /^You are offline/)).toBeVisible();
  await expect(getButton(page, /Private · 1 passenger/)).toContainText('Briançon station');
  await expect(getButton(page, 'Book a transfer')).toBeDisabled();
});
