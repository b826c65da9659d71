import {
  choosePickup,
  choosePickupTime,
  chooseRoute,
  continueToPayment,
  pressBook,
  selectMeetingPoint,
  tapMapNearSelection,
  tapMapOutsideArea,
  turnOnSharing,
  typeSearch,
} from '../support/bookingFlow.js';
import { defineAppScreen } from '../support/capture.js';
import { performActions } from '../support/driving.js';
import { assignRide, createVehicle } from '../support/fleet.js';
import { buyPlan, saveCard, topUp } from '../support/money.js';
import { navigateTo, getButton, openTab } from '../support/page.js';
import {
  BRIANCON_STATION,
  DECLINED_CARD_PAYER,
  LE_MONETIER,
  MONTGENEVRE,
  bookRide,
} from '../support/rides.js';

const EVENING = '2027-01-14T16:30:00Z';

async function arrangeMember({ server, user }) {
  await createVehicle(server);
  await saveCard(user);
  await buyPlan(user);
}

async function arrangeRides({ server, user }) {
  await arrangeMember({ server, user });
  const cancelledRide = await bookRide(user, { pickup: LE_MONETIER });
  await user.post(`/rides/${cancelledRide.id}/cancel`, {});
  await user.post('/me/locations', { name: 'Chalet', ...LE_MONETIER });
  await bookRide(user, { scheduled_at: EVENING, passengers: 2, shared: true });
  await bookRide(user, {
    dropoff: LE_MONETIER,
    scheduled_at: '2027-01-14T20:30:00Z',
    service: 'night',
    passengers: 4,
  });
  const unpaidRide = await bookRide(user, {
    pickup: BRIANCON_STATION,
    dropoff: MONTGENEVRE,
    scheduled_at: '2027-01-16T07:45:00Z',
    passengers: 3,
    ski_count: 3,
    payer: DECLINED_CARD_PAYER,
  });
  return { unpaidRide };
}

/** Completes one ride and cancels another. */
async function arrangeHistory({ server, user }) {
  const { driver } = await createVehicle(server);
  const cancelledRide = await bookRide(user, { pickup: LE_MONETIER });
  await user.post(`/rides/${cancelledRide.id}/cancel`, {});
  const ride = await bookRide(user, { scheduled_at: null, passengers: 2 });
  await assignRide(server, ride);
  await performActions(driver, ride.id, 'start', 'pick_up', 'drop_off');
}

/** Another rider shares the default route this evening. */
async function arrangeMatch({ server, user }) {
  await arrangeMember({ server, user });
  await topUp(user, 1000);
  const partner = await server.signIn({ name: 'Noah Petit' });
  const ride = await bookRide(partner, { scheduled_at: EVENING, shared: true });
  const { url } = await partner.post(`/rides/${ride.id}/invitation`);
  return { partner, ride, path: new URL(url).pathname };
}

/** Unlike `arrangeMatch`, returns no `path`, so the app opens on Home. */
async function arrangeOptions(context) {
  await arrangeMatch(context);
}

async function openSharedOptions({ page }) {
  await chooseRoute(page);
  await choosePickupTime(page, '2027-01-14T17:30');
  await getButton(page, 'More: Passengers').click();
  await turnOnSharing(page);
}

async function bookWithoutResponse({ page, server }) {
  await page.route(`${server.url}/rides`, (route) => route.abort());
  await chooseRoute(page);
  await continueToPayment(page);
  await pressBook(page);
  await getButton(page, 'Retry').waitFor();
}

const openPicker = (page) => navigateTo(page, 'PointPicker', { end: 'dropoff' });

defineAppScreen('home', { arrange: arrangeRides, hasEmptyState: true, dataPath: /^\/area$/ });

defineAppScreen('point-picker', { arrange: arrangeRides, open: ({ page }) => openPicker(page) });

defineAppScreen('point-picker-search', {
  dataPath: /^\/locations\/search$/,
  async open({ page }) {
    await openPicker(page);
    await typeSearch(page, 'chante');
  },
});

defineAppScreen('point-picker-no-results', {
  async open({ page }) {
    await openPicker(page);
    await typeSearch(page, 'chalet edelweiss');
  },
});

defineAppScreen('point-picker-nearby', {
  async open({ page }) {
    await openPicker(page);
    await selectMeetingPoint(page, 'Briançon station');
    await tapMapNearSelection(page, { northM: 65, eastM: 30 });
  },
});

defineAppScreen('point-picker-address', {
  async open({ page }) {
    await openPicker(page);
    await selectMeetingPoint(page, 'Chantemerle');
    await tapMapNearSelection(page, { northM: 60, eastM: 200 });
  },
});

defineAppScreen('point-picker-outside', {
  async open({ page }) {
    await openPicker(page);
    await tapMapOutsideArea(page);
  },
});

defineAppScreen('ride-options-now', {
  arrange: arrangeMember,
  dataPath: /^\/quotes$/,
  open: ({ page }) => chooseRoute(page),
});

defineAppScreen('ride-options-shared', { arrange: arrangeOptions, open: openSharedOptions });

defineAppScreen('ride-options-time', {
  arrange: arrangeMember,
  async open({ page }) {
    await chooseRoute(page);
    await page.getByRole('radio', { name: 'Later' }).click();
  },
});

defineAppScreen('ride-options-extras', {
  arrange: arrangeMember,
  async open({ page }) {
    await chooseRoute(page);
    await getButton(page, 'Skis, bags and note').click();
    await getButton(page, 'More: Skis or snowboards').click();
  },
});

defineAppScreen('ride-options-no-vehicle', {
  arrange: arrangeOptions,
  async open({ page }) {
    await chooseRoute(page);
    await choosePickupTime(page, '2027-01-14T17:30');
  },
});

defineAppScreen('ride-options-airport', {
  async arrange({ server, user }) {
    await arrangeMember({ server, user });
    await server.setClock('2027-02-01T09:00:00Z');
  },
  async open({ page }) {
    await choosePickup(page);
    await getButton(page, /^Turin airport/).click();
    await choosePickupTime(page, '2027-02-06T08:00');
  },
});

defineAppScreen('payment-confirm', {
  arrange: arrangeOptions,
  dataPath: /^\/payment-options$/,
  async open({ page }) {
    await openSharedOptions({ page });
    await continueToPayment(page);
  },
});

defineAppScreen('payment-confirm-retry', {
  arrange: arrangeMember,
  open: bookWithoutResponse,
});

defineAppScreen('home-pending-booking', {
  arrange: arrangeMember,
  async open({ page, server }) {
    await bookWithoutResponse({ page, server });
    await page.reload();
    await getButton(page, 'Discard').waitFor();
  },
});

defineAppScreen('ride-payment', {
  arrange: arrangeRides,
  dataPath: /^\/rides\/[\w-]+$/,
  open: ({ page, data }) => navigateTo(page, 'RidePayment', { rideId: data.unpaidRide.id }),
});

defineAppScreen('my-rides', {
  arrange: arrangeRides,
  hasEmptyState: true,
  dataPath: /^\/rides$/,
  open: ({ page }) => openTab(page, 'My rides'),
});

defineAppScreen('my-rides-past', {
  arrange: arrangeHistory,
  hasEmptyState: true,
  async open({ page }) {
    await openTab(page, 'My rides');
    await page.getByRole('radio', { name: 'Past' }).click();
  },
});

defineAppScreen('invitation', { arrange: arrangeMatch, dataPath: /^\/invitations\// });

defineAppScreen('invitation-cancelled', {
  async arrange(context) {
    const { partner, ride, path } = await arrangeMatch(context);
    await partner.post(`/rides/${ride.id}/cancel`, {});
    return { path };
  },
});
