import { enterCallerRide } from '../support/callerBooking.js';
import { defineConsoleScreen } from '../support/capture.js';
import { test } from '../support/fixtures.js';
import { assignRide, createVehicle } from '../support/fleet.js';
import { buyPlan, saveCard, topUp } from '../support/money.js';
import { clickButton } from '../support/page.js';
import { bookRide, DECLINED_CARD_PAYER, setFlatPrice } from '../support/rides.js';

async function createCustomer(server) {
  await createVehicle(server);
  const customer = await server.signIn({
    name: 'Marie-Charlotte de Villeneuve-Bargemon',
    email: 'marie-charlotte@example.com',
  });
  await saveCard(customer);
  await topUp(customer, 3000);
  await buyPlan(customer);
  return customer;
}

defineConsoleScreen('console-sign-in', { user: null });

defineConsoleScreen('console-sign-in-code', {
  user: null,
  async open({ page }) {
    await page.getByLabel('E-mail').fill('helene@example.com');
    await page.getByRole('button', { name: 'Send the code' }).click();
    await page.getByLabel('Code').fill('12');
    await page.getByRole('button', { name: 'Sign in' }).click();
  },
});

defineConsoleScreen('not-operator', { user: { role: 'rider' } });
defineConsoleScreen('page-not-found', { path: '/unknown' });
defineConsoleScreen('dashboard-first-run', {});
defineConsoleScreen('rides-empty', { path: '/rides' });
defineConsoleScreen('customers-empty', { path: '/customers' });

test.describe('with demo data', () => {
  test.use({ hasDemoData: true });
  defineConsoleScreen('dashboard', { dataPath: /^\/operator\/dashboard$/ });
  defineConsoleScreen('rides', { path: '/rides', dataPath: /^\/operator\/rides$/ });
  defineConsoleScreen('customers', { path: '/customers', dataPath: /^\/operator\/customers$/ });
});

defineConsoleScreen('ride-detail', {
  dataPath: /^\/operator\/rides\/[^/]+$/,
  async arrange({ server }) {
    const customer = await createCustomer(server);
    const details = { passengers: 2, ski_count: 2, note: 'We will wait by the ski school.' };
    const ride = await bookRide(customer, { shared: true, ...details });
    await bookRide(await server.signIn({ name: 'Tom Whitfield' }), { shared: true });
    await assignRide(server, ride);
    return { path: `/rides/${ride.id}` };
  },
});

defineConsoleScreen('ride-detail-declined', {
  async arrange({ server }) {
    const ride = await bookRide(await createCustomer(server), { payer: DECLINED_CARD_PAYER });
    return { path: `/rides/${ride.id}` };
  },
});

defineConsoleScreen('ride-cancellation', {
  arrange: async ({ server }) => ({
    path: `/rides/${(await bookRide(await createCustomer(server))).id}`,
  }),
  open: ({ page }) => clickButton(page, 'Cancel the ride'),
});

defineConsoleScreen('customer-detail', {
  dataPath: /^\/operator\/customers\/[^/]+$/,
  async arrange({ server }) {
    const customer = await createCustomer(server);
    await customer.post('/family/children', { name: 'Léa', birth_year: 2012 });
    await bookRide(customer);
    return { path: `/customers/${customer.id}` };
  },
});

defineConsoleScreen('customer-form', {
  path: '/customers',
  open: ({ page }) => clickButton(page, 'Add a customer'),
});
defineConsoleScreen('caller-booking-start', {
  path: '/rides',
  open: ({ page }) => clickButton(page, 'Book for a caller'),
});

defineConsoleScreen('caller-booking', {
  path: '/rides',
  async arrange({ server }) {
    await createCustomer(server);
  },
  async open({ page }) {
    await enterCallerRide(page, 'marie');
    await page.getByLabel('When').selectOption('later');
    await page.getByLabel('Shared ride').check();
  },
});

defineConsoleScreen('staff', {
  path: '/staff',
  dataPath: /^\/operator\/staff$/,
  async arrange({ server, user }) {
    await server.signIn({ role: 'operator', name: 'Paul Martin', email: 'paul@example.com' });
    const former = await server.signIn({
      role: 'operator',
      name: 'Odile Rey',
      email: 'odile@example.com',
    });
    await user.patch(`/operator/staff/${former.id}`, { is_active: false });
  },
});

defineConsoleScreen('audit-log', {
  path: '/audit',
  dataPath: /^\/operator\/audit$/,
  hasEmptyState: true,
  async arrange({ server, user }) {
    const ride = await bookRide(await createCustomer(server));
    await assignRide(server, ride);
    await user.post(`/operator/rides/${ride.id}/cancel`, { reason: 'Col du Lautaret closed' });
    await setFlatPrice(user, 'night', 1500);
  },
});
