import { defineAppScreen } from '../support/capture.js';
import { performActions } from '../support/driving.js';
import { addChild, createChild } from '../support/family.js';
import { assignRide, createVehicle } from '../support/fleet.js';
import { topUp } from '../support/money.js';
import { navigateTo, getButton, openTab } from '../support/page.js';
import { BRIANCON_STATION, CHANTEMERLE, bookRide } from '../support/rides.js';

const PARENT = { name: 'Claire Martin' };

/** Tom has arrived, and Léa is on board. */
async function arrangeFamily({ server, user }) {
  const { driver } = await createVehicle(server);
  const lea = await createChild(server, user, { phone: '06 39 98 12 34' });
  const tom = await createChild(server, user, { name: 'Tom', birth_year: 2014 });

  async function startRide(child, fields) {
    await topUp(user, child === lea ? 3000 : 2000, child.id);
    const ride = await bookRide(child, fields);
    await assignRide(server, ride);
    await server.setClock(ride.planned_pickup_at);
    await performActions(driver, ride.id, 'start', 'arrive', 'pick_up');
    return ride;
  }

  const tomRide = await startRide(tom);
  await server.setClock(tomRide.planned_dropoff_at);
  await performActions(driver, tomRide.id, 'drop_off');
  const scheduled_at = '2027-01-15T15:20:00Z';
  await startRide(lea, { pickup: BRIANCON_STATION, dropoff: CHANTEMERLE, scheduled_at });
  return { lea, childId: lea.id };
}

const arrangeNewChild = async ({ user }) => ({
  childId: (await addChild(user, { name: 'Marie-Charlotte de La Fontaine' })).id,
});

const openWithChild =
  (name) =>
  ({ page, data }) =>
    navigateTo(page, name, { childId: data.childId });

const openFamily = ({ page }) => openTab(page, 'Family');

defineAppScreen('family', {
  user: PARENT,
  arrange: arrangeFamily,
  open: openFamily,
  dataPath: /^\/family\/children$/,
  hasEmptyState: true,
});

defineAppScreen('family-new-child', {
  user: PARENT,
  arrange: arrangeNewChild,
  async open({ page }) {
    await getButton(page, 'Debug panel').click();
    await page.getByRole('switch', { name: 'Notification permission' }).click();
    await getButton(page, 'Close').click();
    await openFamily({ page });
  },
});

defineAppScreen('child-detail', {
  user: PARENT,
  arrange: arrangeFamily,
  open: openWithChild('ChildDetail'),
  dataPath: /^\/family\/children$/,
});

defineAppScreen('child-removal', {
  user: PARENT,
  async arrange({ user }) {
    const { id } = await addChild(user);
    await topUp(user, 2000, id);
    return { childId: id };
  },
  async open({ page, data }) {
    await navigateTo(page, 'ChildDetail', data);
    await getButton(page, 'Remove from family').click();
  },
});

defineAppScreen('child-rides', {
  user: PARENT,
  arrange: arrangeFamily,
  open: openWithChild('ChildRides'),
  dataPath: /^\/rides$/,
});

defineAppScreen('child-form', {
  user: PARENT,
  async open({ page }) {
    await navigateTo(page, 'ChildForm');
    await page.getByLabel('Name').fill('Léa');
    await page.getByLabel('Birth year').fill('1912');
    await getButton(page, 'Add to my family').click();
  },
});

defineAppScreen('child-form-edit', {
  user: PARENT,
  arrange: arrangeFamily,
  open: openWithChild('ChildForm'),
});

defineAppScreen('pairing-code', {
  user: PARENT,
  arrange: arrangeNewChild,
  open: openWithChild('PairingCode'),
  dataPath: /\/pairing-code$/,
});

defineAppScreen('child-sign-in', {
  user: null,
  async open({ page }) {
    await navigateTo(page, 'ChildSignIn');
    await page.getByLabel('Code from your parent').fill('K7M4W');
  },
});

defineAppScreen('inbox', {
  user: PARENT,
  arrange: arrangeFamily,
  open: ({ page }) => navigateTo(page, 'Inbox'),
  dataPath: /^\/inbox$/,
  hasEmptyState: true,
});

defineAppScreen('inbox-child', {
  user: PARENT,
  arrange: async (context) => ({ user: (await arrangeFamily(context)).lea }),
  open: ({ page }) => openTab(page, 'Messages'),
});
