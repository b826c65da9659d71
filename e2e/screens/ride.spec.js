import { defineAppScreen } from '../support/capture.js';
import { performActions, postPosition } from '../support/driving.js';
import { createChild } from '../support/family.js';
import { assignRide, createVehicle, reassignTrip } from '../support/fleet.js';
import { topUp } from '../support/money.js';
import { navigateTo, getExactButton, openTab } from '../support/page.js';
import { DECLINED_CARD_PAYER, bookRide } from '../support/rides.js';

const LOAD = { passengers: 2, ski_count: 2 };
const NEAR_BRIANCON = { lat: 44.9261, lng: 6.6073 };
const NO_SHOW_TIME = '2027-01-14T11:11:00Z';

/** Books a ride and, if `actions` is given, assigns it and performs them as its driver. */
async function arrangeRide({ server, user }, { fields, actions, position } = {}) {
  const { driver } = await createVehicle(server);
  const ride = await bookRide(user, { ...LOAD, ...fields });
  if (actions) {
    await assignRide(server, ride);
    await performActions(driver, ride.id, ...actions);
  }
  if (position) await postPosition(server, driver, position);
  return { driver, ride };
}

async function bookPartnerRide(server) {
  const partner = await server.signIn({ name: 'Noah Petit' });
  return bookRide(partner, { shared: true, pickup: { lat: 44.9329, lng: 6.5874 } });
}

async function arrangeChildRide({ server, user }, options) {
  const child = await createChild(server, user);
  await topUp(user, 5000, child.id);
  return arrangeRide({ server, user: child }, { ...options, fields: { passengers: 1 } });
}

function defineRideStatus(name, { arrange = arrangeRide, after, open, dataPath, ...options } = {}) {
  defineAppScreen(`ride-status-${name}`, {
    dataPath,
    async arrange(fixtures) {
      const data = await arrange(fixtures, options);
      await after?.({ ...fixtures, ...data });
      return data;
    },
    async open({ page, data }) {
      await page.getByRole('tab', { name: 'My rides' }).waitFor();
      await navigateTo(page, 'RideStatus', { rideId: data.ride.id });
      await open?.(page);
    },
  });
}

function defineDriverScreen(name, { arrange = arrangeRide, after, screen, ...options }) {
  defineAppScreen(name, {
    ...screen,
    async arrange(fixtures) {
      const data = await arrange(fixtures, options);
      await after?.({ ...fixtures, ...data });
      return { user: data.driver };
    },
  });
}

defineRideStatus('payment-needed', { fields: { payer: DECLINED_CARD_PAYER } });
defineRideStatus('confirmed', { dataPath: /^\/rides\/[\w-]+$/ });
defineRideStatus('shared-searching', { fields: { shared: true } });
defineRideStatus('shared-grouped', {
  fields: { shared: true },
  after: ({ server }) => bookPartnerRide(server),
});
defineRideStatus('shared-fallback', {
  fields: { shared: true },
  after: ({ server }) => server.setClock('2027-01-14T10:30:00Z'),
});
defineRideStatus('assigned-delayed', { actions: [], position: { ageS: 90 } });
defineRideStatus('on-the-way', { actions: ['start'], position: {} });
defineRideStatus('child-arrived', {
  arrange: arrangeChildRide,
  actions: ['start', 'arrive'],
  position: { point: { lat: 44.9346, lng: 6.5873 } },
});
defineRideStatus('on-board', { actions: ['start', 'pick_up'], position: { point: NEAR_BRIANCON } });
defineRideStatus('completed', { actions: ['start', 'arrive', 'pick_up', 'drop_off'] });
defineRideStatus('details', {
  fields: { note: 'We are next to the ski hire shop.' },
  actions: ['start', 'arrive', 'pick_up', 'drop_off'],
  async open(page) {
    await getExactButton(page, 'Details').click();
    await page.getByRole('button', { name: 'Details', expanded: true }).waitFor();
    await page.getByText('Dropped off').scrollIntoViewIfNeeded();
  },
});
defineRideStatus('cancel-sheet', {
  actions: [],
  open: (page) => getExactButton(page, 'Cancel').click(),
});
defineRideStatus('cancelled', {
  async after({ server, ride }) {
    const operator = await server.signIn({ role: 'operator' });
    await operator.post(`/operator/rides/${ride.id}/cancel`, { reason: 'The road is closed.' });
  },
});
defineRideStatus('no-show', {
  actions: ['start', 'arrive'],
  async after({ server, driver, ride }) {
    await server.setClock(NO_SHOW_TIME);
    await performActions(driver, ride.id, 'no_show');
  },
});

defineDriverScreen('drive-empty', { screen: { dataPath: /^\/driver\/trips$/ } });
defineDriverScreen('drive-offer', { actions: [], fields: { note: 'Next to the ski hire shop.' } });
defineDriverScreen('drive-location-denied', {
  actions: ['accept'],
  screen: {
    async open({ page }) {
      await page.evaluate(() =>
        sessionStorage.setItem('reinette.preview.backgroundLocation', 'denied'),
      );
      await page.reload();
    },
  },
});
defineDriverScreen('drive-shared', {
  fields: { shared: true },
  async after({ server, driver, ride }) {
    const partnerRide = await bookPartnerRide(server);
    await assignRide(server, ride);
    for (const { id } of [ride, partnerRide]) await performActions(driver, id, 'start');
  },
});
defineDriverScreen('drive-child-waiting', {
  arrange: arrangeChildRide,
  actions: ['start', 'arrive'],
});
defineDriverScreen('drive-reassigned', {
  actions: ['accept'],
  after: ({ server, driver }) => reassignTrip(server, driver),
});
defineDriverScreen('driver-rides', {
  actions: ['accept'],
  async after({ server, user }) {
    const rides = [];
    for (const time of ['2027-01-14T13:00:00Z', '2027-01-14T15:00:00Z']) {
      rides.push(await bookRide(user, { scheduled_at: time }));
      await assignRide(server, rides.at(-1));
    }
    await user.post(`/rides/${rides[1].id}/cancel`, { expected_fee_cents: 957 });
  },
  screen: { dataPath: /^\/driver\/trips$/, open: ({ page }) => openTab(page, 'Rides') },
});
