import { act, screen } from '@testing-library/react-native';
import { buildProfile } from '../../../../test/fixtures/accounts';
import { buildCreditEntry } from '../../../../test/fixtures/money';
import { renderApp } from '../../../../test/renderApp';

const ROUTE = ['Wallet'];

test('shows the balance and the signed amount of each entry', async () => {
  const rideEntry = buildCreditEntry({
    id: '00000000-0000-4000-8000-0000000000c2',
    kind: 'ride',
    amount_cents: -1400,
    dropoff_label: 'Briançon station',
  });
  const state = {
    profile: buildProfile({ credit_cents: 600 }),
    creditEntries: [rideEntry, buildCreditEntry()],
  };

  await renderApp({ route: ROUTE, state });

  expect(await screen.findByText('To Briançon station')).toBeOnTheScreen();
  ['6.00 €', '−14.00 €', '+20.00 €'].forEach((amount) =>
    expect(screen.getByText(amount)).toBeOnTheScreen(),
  );
});

test('a live event replaces the empty state with the new entry', async () => {
  const { server } = await renderApp({ route: ROUTE });
  await screen.findByText('Nothing here yet');

  server.state.creditEntries = [buildCreditEntry({ kind: 'adjustment', reason: 'Cash' })];
  await act(async () => server.publishEvent({ type: 'wallet_changed' }));

  expect(await screen.findByText('Cash')).toBeOnTheScreen();
});

test('shows the new balance after a top-up', async () => {
  const { user } = await renderApp({ route: ROUTE });

  await user.press(screen.getByRole('button', { name: 'Top up' }));
  await user.press(await screen.findByRole('button', { name: /Top up · 20.00/ }));
  await screen.findByText('20.00 € added.');

  expect(await screen.findByText('20.00 €')).toBeOnTheScreen();
});

test('a child cannot top up', async () => {
  await renderApp({ route: ROUTE, state: { profile: buildProfile({ role: 'child' }) } });

  expect(screen.getByText('Ask your parent when you need more.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Top up' })).toBeNull();
});
