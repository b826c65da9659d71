import {
  choosePickup,
  choosePickupTime,
  chooseRoute,
  continueToPayment,
  getService,
  pressBook,
  turnOnSharing,
} from '../support/bookingFlow.js';
import { expect, test } from '../support/fixtures.js';
import { createVehicle } from '../support/fleet.js';
import { buyPlan, saveCard } from '../support/money.js';
import { getButton, getVisibleText } from '../support/page.js';
import { PICKUP_TIME, bookRide, setFlatPrice } from '../support/rides.js';

const TUESDAY_NIGHT = '2027-01-19T22:00';

/** Opens Ride options for a rider with a saved card. A vehicle exists. */
async function openRideOptions({ server, openApp, rider, ...contextOptions }) {
  await createVehicle(server);
  const user = rider ?? (await server.signIn());
  await saveCard(user);
  const page = await openApp(user, contextOptions);
  await chooseRoute(page);
  return { page, user };
}

/** Returns a member at 30%, for whom every private ride has a base price of 20.00 €. */
async function createMember(server) {
  await setFlatPrice(await server.signIn({ role: 'operator' }), 'private', 2000);
  const member = await server.signIn();
  await buyPlan(member);
  return member;
}

async function bookAndWait(page) {
  await pressBook(page);
  await getVisibleText(page, 'Booking reference').waitFor();
}

const getFirstRide = async (user) => (await user.get('/rides')).items[0];

test('check 4: night is unavailable on a Tuesday in school term', async ({ server, openApp }) => {
  const { page } = await openRideOptions({ server, openApp });

  await choosePickupTime(page, TUESDAY_NIGHT);

  await expect(getService(page, 'Night')).toContainText('from 21 Jan, 20:00');
  await expect(getService(page, 'Night')).toBeDisabled();
});

test('check 5: night is available on the same Tuesday in a holiday', async ({
  server,
  openApp,
}) => {
  const operator = await server.signIn({ role: 'operator' });
  await operator.post('/operator/calendar', {
    period: 'holiday',
    from_date: '2027-01-18',
    to_date: '2027-01-24',
  });
  const { page } = await openRideOptions({ server, openApp });

  await choosePickupTime(page, TUESDAY_NIGHT);

  await expect(getService(page, 'Night')).toBeEnabled();
});

test('check 6: a deferred airport service is greyed out with its date', async ({
  server,
  openApp,
}) => {
  await createVehicle(server);
  const page = await openApp(await server.signIn());
  await choosePickup(page);

  await getButton(page, /^Turin airport/).click();

  await expect(getService(page, 'Airport')).toContainText('from 1 Feb');
  await expect(getService(page, 'Airport')).toBeDisabled();
  await expect(getButton(page, 'Continue')).toBeDisabled();
});

test('check 7: a member pays 14.00 € for a private ride', async ({ server, openApp }) => {
  const { page, user } = await openRideOptions({
    server,
    openApp,
    rider: await createMember(server),
  });
  await expect(page.getByTestId('price-total')).toContainText('14.00 €');

  await continueToPayment(page);
  await bookAndWait(page);

  expect(await getFirstRide(user)).toMatchObject({ state: 'confirmed', price_cents: 1400 });
});

test('check 7: a member pays 9.80 € for a shared ride that forms a group', async ({
  server,
  openApp,
}) => {
  const { page, user } = await openRideOptions({
    server,
    openApp,
    rider: await createMember(server),
  });
  await bookRide(await server.signIn(), { scheduled_at: PICKUP_TIME, shared: true });
  await choosePickupTime(page, '2027-01-14T12:00');
  await turnOnSharing(page);
  await expect(page.getByTestId('price-total')).toContainText('9.80 €');

  await continueToPayment(page);
  await page.getByRole('checkbox').click();
  await bookAndWait(page);

  expect(await getFirstRide(user)).toMatchObject({ sharing_status: 'grouped', price_cents: 980 });
});

test('a phone in London books 20:00 in the valley', async ({ server, openApp }) => {
  const { page, user } = await openRideOptions({ server, openApp, timezoneId: 'Europe/London' });

  await choosePickupTime(page, '2027-01-14T20:00');
  await expect(getService(page, 'Night')).toBeChecked();
  await continueToPayment(page);
  await expect(getVisibleText(page, 'Today, 20:00')).toBeVisible();
  await bookAndWait(page);

  expect(await getFirstRide(user)).toMatchObject({
    service: 'night',
    scheduled_at: '2027-01-14T19:00:00Z',
  });
});

test('an alternative time is bookable when the only vehicle is taken', async ({
  server,
  openApp,
}) => {
  const { page } = await openRideOptions({ server, openApp });
  await bookRide(await server.signIn(), { scheduled_at: PICKUP_TIME });
  await choosePickupTime(page, '2027-01-14T12:00');

  await getButton(page, /^Today, /)
    .first()
    .click();

  await expect(getButton(page, /^Continue ·/)).toBeEnabled();
});
