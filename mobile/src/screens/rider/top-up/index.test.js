import { act, screen } from '@testing-library/react-native';
import { NEW_CARD } from '../../../../test/fixtures/money';
import { renderApp, restartApp } from '../../../../test/renderApp';

const CHILD_ID = '00000000-0000-4000-8000-000000000002';
const ROUTE = ['TopUp'];
const TOP_UP = 'POST /wallet/topups';

const findSubmitButton = () => screen.findByRole('button', { name: /^Top up/ });

test('tops up 20 € from the saved card by default', async () => {
  const { server, user } = await renderApp({ route: ROUTE });

  await user.press(await findSubmitButton());

  expect(await screen.findByText('20.00 € added.')).toBeOnTheScreen();
  expect(server.getRequests(TOP_UP)[0].body).toEqual({
    amount_cents: 2000,
    payer: { method: 'saved_card' },
  });
});

test('names the child whose credit is shown', async () => {
  await renderApp({ route: ['TopUp', { childId: CHILD_ID }] });

  expect(await screen.findByText('Léa’s credit')).toBeOnTheScreen();
});

test('tops up a child', async () => {
  const { server, user } = await renderApp({ route: ['TopUp', { childId: CHILD_ID }] });

  await user.press(await screen.findByRole('radio', { name: /^50/ }));
  await user.press(await findSubmitButton());

  await screen.findByText('50.00 € added.');
  expect(server.state.childWallet.credit_cents).toBe(5000);
});

test('accepts a typed amount with a decimal comma', async () => {
  const { user } = await renderApp({ route: ROUTE });

  await user.type(await screen.findByLabelText('Other amount (€)'), '12,5');

  expect(screen.getByRole('button', { name: /Top up · 12.50/ })).toBeEnabled();
});

test.each(['4.99', '501', '1e3', '12.345'])('refuses the amount %s', async (amount) => {
  const { user } = await renderApp({ route: ROUTE });

  await user.type(await screen.findByLabelText('Other amount (€)'), amount);

  expect(screen.getByText('From 5.00 € to 500.00 €')).toHaveProp('role', 'alert');
  expect(await findSubmitButton()).toBeDisabled();
});

test('cannot be submitted without a card', async () => {
  await renderApp({ route: ROUTE, state: { savedCard: null } });

  expect(await findSubmitButton()).toBeDisabled();
});

test('pays with a new card and saves it', async () => {
  const { server, user } = await renderApp({ route: ROUTE, state: { savedCard: null } });

  await user.press(await screen.findByRole('radio', { name: /New card/ }));
  await user.press(screen.getByRole('button', { name: 'Use test card' }));
  await user.press(await findSubmitButton());

  await screen.findByText('20.00 € added.');
  expect(server.getRequests(TOP_UP)[0].body.payer).toEqual({
    method: 'new_card',
    card_token: NEW_CARD.token,
    should_save_card: true,
  });
});

test('shows a decline', async () => {
  const { server, user } = await renderApp({ route: ROUTE });
  server.refuseOnce(TOP_UP, 402, 'payment_declined', 'Your card was declined.');

  await user.press(await findSubmitButton());

  expect(await screen.findByText('Your card was declined.')).toBeOnTheScreen();
});

test('Retry after a lost response credits once', async () => {
  const { server, user } = await renderApp({ route: ROUTE });
  server.timeOutOnce(TOP_UP);
  await user.press(await findSubmitButton());

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  await screen.findByText('20.00 € added.');
  expect(server.state.profile.credit_cents).toBe(2000);
});

test('an unconfirmed top-up resumes after a restart and credits once', async () => {
  const { server, user } = await renderApp({ route: ROUTE });
  server.timeOutOnce(TOP_UP);
  await user.press(await screen.findByRole('radio', { name: /^50/ }));
  await user.press(await findSubmitButton());
  await screen.findByRole('button', { name: 'Retry' });

  await restartApp({ server, route: ROUTE });
  await screen.findByText(/could not confirm your last top-up of 50.00/);
  await user.press(await findSubmitButton());

  await screen.findByText('50.00 € added.');
  expect(server.state.profile.credit_cents).toBe(5000);
});

test('paying is disabled offline', async () => {
  const { adapters } = await renderApp({ route: ROUTE });
  await screen.findByRole('radio', { name: /Visa/ });

  await act(async () => adapters.connectivity.setOnline(false));

  expect(await findSubmitButton()).toBeDisabled();
});

test('says that adding a card is unavailable without a card form', async () => {
  await renderApp({ route: ROUTE, state: { savedCard: null }, adapters: { CardForm: null } });

  expect(await screen.findByText(/Adding a card is not available/)).toBeOnTheScreen();
});
