import {
  chooseRoute,
  continueToPayment,
  pressBook,
  selectMeetingPoint,
} from '../support/bookingFlow.js';
import { performActions } from '../support/driving.js';
import { addChild, createChild } from '../support/family.js';
import { expect, test } from '../support/fixtures.js';
import { assignRide, createVehicle } from '../support/fleet.js';
import { saveCard, topUp } from '../support/money.js';
import { getButton, getVisibleText, openTab } from '../support/page.js';
import { bookRide, setFlatPrice } from '../support/rides.js';

const ARRIVAL_TIMEOUT_MS = 30_000;
const ARRIVAL_PATTERN = /^Léa arrived at Briançon station at 12:1\d\.$/;

const signInParent = (server) => server.signIn({ name: 'Claire Martin' });

async function openInbox(page) {
  await openTab(page, 'Account');
  await getButton(page, /^Messages/).click();
}

async function arrangeVehicleAndPrice(server) {
  await createVehicle(server);
  await setFlatPrice(await server.signIn({ role: 'operator' }), 'private', 1400);
}

/** Léa is on board, and the clock is at 12:10. */
async function arrangeRideInProgress(server) {
  const { driver } = await createVehicle(server);
  const parent = await signInParent(server);
  const child = await createChild(server, parent);
  await topUp(parent, 2000, child.id);
  const ride = await bookRide(child);
  await assignRide(server, ride);
  await server.setClock('2027-01-14T11:10:00Z');
  await performActions(driver, ride.id, 'start', 'pick_up');
  return { driver, parent, ride };
}

async function findPush(server, kind) {
  return (await server.get('/dev/push')).sent.find(({ data }) => data.kind === kind);
}

test('check 9: a top-up of 20 € lets the child book, and the credit decreases', async ({
  openApp,
  server,
}) => {
  await arrangeVehicleAndPrice(server);
  const parent = await signInParent(server);
  await saveCard(parent);
  const child = await createChild(server, parent);
  const parentPage = await openApp(parent);
  await openTab(parentPage, 'Family');
  await expect(getVisibleText(parentPage, /^0\.00\s€$/)).toBeVisible();

  await getButton(parentPage, 'Top up for Léa').click();
  await getButton(parentPage, /^Top up · 20\.00/).click();
  await expect(getButton(parentPage, /^Léa.*20\.00/)).toBeVisible();
  const childPage = await openApp(child);
  await chooseRoute(childPage);
  await continueToPayment(childPage);
  await pressBook(childPage);

  await expect(getVisibleText(childPage, /^Confirmed$/)).toBeVisible();
  await expect(getButton(parentPage, /^Léa.*6\.00/)).toBeVisible();
});

test('check 10: the parent is notified within 30 s of Dropped off', async ({ openApp, server }) => {
  const { driver, parent } = await arrangeRideInProgress(server);
  const parentPage = await openApp(parent);
  await openInbox(parentPage);
  const driverPage = await openApp(driver);

  await getButton(driverPage, 'Dropped off').click();

  const timeout = ARRIVAL_TIMEOUT_MS;
  await Promise.all([
    expect(getVisibleText(parentPage, ARRIVAL_PATTERN)).toBeVisible({ timeout }),
    expect
      .poll(() => findPush(server, 'child_arrived'), { timeout })
      .toMatchObject({ user_id: parent.id, body: expect.stringMatching(ARRIVAL_PATTERN) }),
  ]);
});

test('the arrival goes by e-mail while the push gateway hangs', async ({ server }) => {
  const { driver, parent, ride } = await arrangeRideInProgress(server);
  await parent.put('/me/push-token', { token: 'phone', platform: 'ios' });
  await server.put('/dev/push', { mode: 'hang' });

  await performActions(driver, ride.id, 'drop_off');

  await expect
    .poll(() => server.get('/dev/mail'), { timeout: ARRIVAL_TIMEOUT_MS })
    .toContainEqual(
      expect.objectContaining({ to: parent.email, body: expect.stringMatching(ARRIVAL_PATTERN) }),
    );
});

test('a parent adds a child, who signs in with the pairing code', async ({ openApp, server }) => {
  const parentPage = await openApp(await signInParent(server));
  await openTab(parentPage, 'Family');
  await getButton(parentPage, 'Add a child').click();
  await parentPage.getByLabel('Name').fill('Léa');
  await parentPage.getByLabel('Birth year').fill('2012');
  await getButton(parentPage, 'Add to my family').click();
  await getButton(parentPage, /^Connect a phone/).click();
  const code = await parentPage.getByTestId('pairing-code').textContent();

  const childPage = await openApp(null);
  await getButton(childPage, 'I have a code from my parent').click();
  await childPage.getByLabel('Code from your parent').fill(code);

  await expect(childPage.getByRole('tab', { name: 'Messages' })).toBeVisible();
  await expect(getVisibleText(parentPage, 'Phone connected')).toBeVisible();
});

test('disconnecting the phone signs the child out at once', async ({ openApp, server }) => {
  const parent = await signInParent(server);
  const childPage = await openApp(await createChild(server, parent));
  const parentPage = await openApp(parent);
  await openTab(parentPage, 'Family');
  await getButton(parentPage, /^Léa/).click();

  await getButton(parentPage, /^Disconnect the phone/).click();
  await getButton(parentPage, /^Disconnect$/).click();

  await expect(getVisibleText(childPage, 'Sign in or sign up')).toBeVisible();
});

test('a booking refused for low credit leads the parent to Top up', async ({ openApp, server }) => {
  await arrangeVehicleAndPrice(server);
  const parent = await signInParent(server);
  const childPage = await openApp(await createChild(server, parent));
  await chooseRoute(childPage);
  await continueToPayment(childPage);
  await pressBook(childPage);
  await expect(getVisibleText(childPage, /14\.00\s€ (short|more)/).first()).toBeVisible();

  const parentPage = await openApp(parent);
  await openInbox(parentPage);
  await getButton(parentPage, /Léa tried to book a ride and is 14\.00\s€ short/).click();

  await expect(getButton(parentPage, /^Top up · /)).toBeVisible();
});

test('a parent books for a child without a phone', async ({ openApp, server }) => {
  await arrangeVehicleAndPrice(server);
  const parent = await signInParent(server);
  await saveCard(parent);
  await addChild(parent);
  const page = await openApp(parent);
  await openTab(page, 'Family');

  await getButton(page, 'Book a ride for Léa').click();
  await selectMeetingPoint(page, 'Chantemerle');
  await getButton(page, 'Set as pickup point').click();
  await page.getByRole('heading', { name: /going\?/ }).waitFor();
  await selectMeetingPoint(page, 'Briançon station');
  await getButton(page, 'Set as destination').click();
  await continueToPayment(page);
  await pressBook(page);

  await expect
    .poll(() => parent.get('/family/children'))
    .toMatchObject([{ last_ride: { state: 'confirmed' } }]);
});
