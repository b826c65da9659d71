import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp';

const ROUTE = ['PaymentMethods'];

async function enterCard(user, buttonName) {
  await user.press(await screen.findByRole('button', { name: buttonName }));
  await user.press(screen.getByRole('button', { name: 'Use test card' }));
}

test('adds a card', async () => {
  const { user } = await renderApp({ route: ROUTE, state: { savedCard: null } });

  await enterCard(user, 'Add a card');

  expect(await screen.findByLabelText('Card ending in 4444')).toBeOnTheScreen();
});

test('a rejected card leaves the saved card', async () => {
  const { server, user } = await renderApp({ route: ROUTE });
  server.refuseOnce('PUT /me/card', 402, 'card_rejected', 'This card could not be saved.');

  await enterCard(user, 'Replace card');

  expect(await screen.findByText('This card could not be saved.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Card ending in 4242')).toBeOnTheScreen();
});

test('removes the card after a confirmation', async () => {
  const { server, user } = await renderApp({ route: ROUTE });
  await user.press(await screen.findByRole('button', { name: 'Remove card' }));
  expect(server.state.savedCard).not.toBeNull();

  await user.press(screen.getByRole('button', { name: 'Remove' }));

  expect(await screen.findByText('No saved card')).toBeOnTheScreen();
});

test('offers no card entry when the server has no gateway', async () => {
  await renderApp({ route: ROUTE, state: { savedCard: null, isCardPaymentAvailable: false } });

  expect(await screen.findByText(/Adding a card is not available/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a card' })).toBeNull();
});
