import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../../test/fixtures/accounts';
import {
  PAYMENT_ID,
  buildMembership,
  buildMembershipStatus,
} from '../../../../test/fixtures/money';
import { renderApp } from '../../../../test/renderApp';

const CHILD_ID = '00000000-0000-4000-8000-000000000002';
const ROUTE = ['Tabs', { screen: 'Membership' }];
const PLAN_PAYMENT = 'POST /memberships/payments';

async function buyMonthPlan(user) {
  await user.press(await screen.findByRole('button', { name: 'Choose 30 days' }));
  await screen.findByRole('radio', { name: /Visa/ });
  await user.press(screen.getByRole('button', { name: /Pay · 12.00/ }));
}

test('shows the active plan, its end date, the savings and the gift folder', async () => {
  const membershipStatus = buildMembershipStatus({
    active: buildMembership(),
    gift_status: 'pending',
    saved_cents: 1860,
  });

  await renderApp({ route: ROUTE, state: { membershipStatus } });

  expect(await screen.findByText('Valid until 13 February 2027')).toBeOnTheScreen();
  expect(screen.getByText('18.60 €')).toBeOnTheScreen();
  expect(screen.getByText('Being prepared')).toBeOnTheScreen();
});

test('shares the receipt of the plan', async () => {
  const membershipStatus = buildMembershipStatus({ active: buildMembership() });
  const { adapters, user } = await renderApp({ route: ROUTE, state: { membershipStatus } });

  await user.press(await screen.findByRole('button', { name: 'Receipt' }));

  expect(adapters.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'reinette-2027-01-14.pdf', mimeType: 'application/pdf' }),
  );
});

test('a member cannot choose an overlapping plan', async () => {
  const membershipStatus = buildMembershipStatus({ active: buildMembership() });

  await renderApp({ route: ROUTE, state: { membershipStatus } });

  expect(await screen.findByText('Season plan')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Choose/ })).toBeNull();
});

test('buys the 30-day plan', async () => {
  const { user } = await renderApp({ route: ROUTE });

  await buyMonthPlan(user);

  expect(await screen.findByText('Valid until 13 February 2027')).toBeOnTheScreen();
});

test('prefers credit that covers the price', async () => {
  const state = { profile: buildProfile({ credit_cents: 1200 }) };
  const { server, user } = await renderApp({ route: ROUTE, state });

  await buyMonthPlan(user);

  await screen.findByText('Membership confirmed.');
  expect(server.getRequests(PLAN_PAYMENT)[0].body.payer).toEqual({ method: 'credit' });
});

test('credit that is too low shows the shortfall and cannot be chosen', async () => {
  const state = { profile: buildProfile({ credit_cents: 1000 }) };
  const { user } = await renderApp({ route: ROUTE, state });

  await user.press(await screen.findByRole('button', { name: 'Choose 30 days' }));

  expect(await screen.findByRole('radio', { name: /2.00.€ short/ })).toBeDisabled();
});

test('buys a plan for a child', async () => {
  const { server, user } = await renderApp({ route: ['ChildMembership', { childId: CHILD_ID }] });

  await buyMonthPlan(user);

  await screen.findByText('Membership confirmed.');
  expect(server.getRequests('POST /memberships')[0].body.child_id).toBe(CHILD_ID);
});

test('a decline creates no membership', async () => {
  const { server, user } = await renderApp({ route: ROUTE });
  server.refuseOnce(PLAN_PAYMENT, 402, 'payment_declined', 'Your card was declined.');

  await buyMonthPlan(user);

  expect(await screen.findByText('Your card was declined.')).toBeOnTheScreen();
  expect(server.getRequests('POST /memberships')).toEqual([]);
});

test('Retry after a lost response redeems the first payment', async () => {
  const { server, user } = await renderApp({ route: ROUTE });
  server.timeOutOnce(PLAN_PAYMENT);
  await buyMonthPlan(user);

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Valid until 13 February 2027')).toBeOnTheScreen();
  expect(server.getRequests(PLAN_PAYMENT)).toHaveLength(1);
});

test('restores a paid purchase', async () => {
  const unredeemedPayment = {
    payment_id: PAYMENT_ID,
    plan: 'season',
    starts: '2027-01-14',
    ends: '2027-04-30',
  };
  const { user } = await renderApp({ route: ROUTE, state: { unredeemedPayment } });

  await user.press(await screen.findByRole('button', { name: 'Restore a purchase' }));

  expect(await screen.findByText('Valid until 30 April 2027')).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  const { user } = await renderApp({ route: ROUTE });

  await user.press(await screen.findByRole('button', { name: 'Restore a purchase' }));

  expect(await screen.findByText('There is no unfinished purchase.')).toBeOnTheScreen();
});
