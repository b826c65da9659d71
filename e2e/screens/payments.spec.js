import { defineAppScreen, defineConsoleScreen } from '../support/capture.js';
import { createChild } from '../support/family.js';
import { createVehicle } from '../support/fleet.js';
import { buyPlan, enterNewCard, saveCard, topUp } from '../support/money.js';
import { navigateTo } from '../support/page.js';
import { bookRide } from '../support/rides.js';

const openMembership = ({ page }) => navigateTo(page, 'Tabs', { screen: 'Membership' });

async function createWalletHistory({ server, user }) {
  const operator = await server.signIn({ role: 'operator', name: 'Marc Eyme' });
  await createVehicle(server);
  await topUp(user, 5000);
  await operator.post('/operator/credit-adjustments', {
    user_id: user.id,
    amount_cents: 1000,
    reason: 'Cash at the desk',
  });
  const ride = await bookRide(user, { payer: { method: 'credit' } });
  await user.post(`/rides/${ride.id}/cancel`, { expected_fee_cents: 0 });
  await bookRide(user, { payer: { method: 'credit' } });
}

async function createPayments({ server }) {
  const [camille, noah, ines] = await Promise.all(
    ['Camille Faure', 'Noah Van den Berghe-Lefebvre', 'Inès Martin'].map((name) =>
      server.signIn({ name }),
    ),
  );
  await createWalletHistory({ server, user: camille });
  await createVehicle(server);
  await buyPlan(noah, 'season');
  await buyPlan(ines);
  await bookRide(ines);
}

defineAppScreen('payment-methods', {
  hasEmptyState: true,
  dataPath: /^\/payment-options$/,
  async arrange({ user }) {
    await saveCard(user);
    await topUp(user, 2000);
  },
  open: ({ page }) => navigateTo(page, 'PaymentMethods'),
});

defineAppScreen('wallet', {
  hasEmptyState: true,
  dataPath: /^\/wallet\/entries$/,
  arrange: createWalletHistory,
  open: ({ page }) => navigateTo(page, 'Wallet'),
});

defineAppScreen('top-up', {
  dataPath: /^\/wallet$/,
  async arrange({ server, user }) {
    await saveCard(user);
    return { childId: (await createChild(server, user)).id };
  },
  open: ({ page, data }) => navigateTo(page, 'TopUp', { childId: data.childId }),
});

defineAppScreen('membership', {
  hasEmptyState: true,
  dataPath: /^\/memberships$/,
  async arrange({ user }) {
    await buyPlan(user);
  },
  open: openMembership,
});

defineAppScreen('membership-child', {
  arrange: async ({ server, user }) => ({ childId: (await createChild(server, user)).id }),
  open: ({ page, data }) => navigateTo(page, 'ChildMembership', { childId: data.childId }),
});

defineAppScreen('membership-purchase-declined', {
  async arrange({ user }) {
    await saveCard(user);
    await topUp(user, 1000);
  },
  async open({ page }) {
    await openMembership({ page });
    await page.getByRole('button', { name: 'Choose 30 days' }).click();
    await enterNewCard(page, 'Declined test card');
    await page.getByRole('button', { name: /^Pay/ }).click();
    await page.getByText('Your card was declined.').waitFor();
  },
});

defineConsoleScreen('payments', {
  path: '/payments',
  hasEmptyState: true,
  dataPath: /^\/operator\/payments$/,
  arrange: createPayments,
});

defineConsoleScreen('payments-refund', {
  path: '/payments',
  arrange: createPayments,
  open: ({ page }) => page.getByRole('button', { name: 'Refund' }).first().click(),
});

defineConsoleScreen('payments-receipt-details', {
  path: '/payments',
  open: ({ page }) => page.getByRole('button', { name: 'Receipt details' }).click(),
});

defineConsoleScreen('memberships', {
  path: '/memberships',
  hasEmptyState: true,
  dataPath: /^\/operator\/memberships$/,
  arrange: createPayments,
});

defineConsoleScreen('memberships-plan', {
  path: '/memberships',
  open: ({ page }) => page.getByRole('button', { name: 'Edit: Season plan' }).click(),
});
