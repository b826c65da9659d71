import { act, screen } from '@testing-library/react-native';
import { buildProfile } from '../test/fixtures/accounts';
import { createInMemoryServer } from '../test/inMemoryServer';
import { advanceTime, renderApp, restartApp } from '../test/renderApp';

const ACCOUNT_ROUTE = ['Tabs', { screen: 'Account' }];

test('a revoked token returns to sign-in', async () => {
  const server = createInMemoryServer();
  server.refuseOnce('GET /me', 401, 'unauthenticated', 'Please sign in again.');

  await renderApp({ server });

  expect(await screen.findByText('Sign in or sign up')).toBeOnTheScreen();
});

test('an unreadable token store does not sign the user out', async () => {
  const tokenStore = { read: () => Promise.reject(new Error('locked')), remove: jest.fn() };

  await renderApp({ adapters: { tokenStore } });

  expect(screen.getByText('Unlock your phone')).toBeOnTheScreen();
  expect(tokenStore.remove).not.toHaveBeenCalled();
});

test('the offline banner shows before sign-in', async () => {
  await renderApp({ token: null, isOnline: false });

  expect(screen.getByText('You are offline.')).toBeOnTheScreen();
});

test('a restart without a connection opens the cached profile', async () => {
  await renderApp();

  await restartApp({ isOnline: false, route: ACCOUNT_ROUTE });

  expect(screen.getByText('Camille Faure')).toBeOnTheScreen();
});

test('a restart reloads data that was cached a moment ago', async () => {
  await renderApp();

  await restartApp({ state: { profile: buildProfile({ name: 'Noah' }) }, route: ACCOUNT_ROUTE });

  expect(await screen.findByText('Noah')).toBeOnTheScreen();
});

test('a live event reloads its domain', async () => {
  const { server } = await renderApp({ route: ACCOUNT_ROUTE });
  server.state.profile.credit_cents = 2000;

  act(() => server.publishEvent({ type: 'profile_changed' }));

  expect(await screen.findByText('20.00 €')).toBeOnTheScreen();
});

test('live events resume after the connection drops', async () => {
  const { server } = await renderApp({ route: ACCOUNT_ROUTE });
  act(() => server.dropSockets());
  await advanceTime(1000);
  server.state.profile.credit_cents = 2000;

  act(() => server.publishEvent({ type: 'resync' }));

  expect(await screen.findByText('20.00 €')).toBeOnTheScreen();
});

test('crash reports identify the user by id', async () => {
  const { adapters, server } = await renderApp();

  expect(adapters.crashReporter.setUserId).toHaveBeenLastCalledWith(server.state.profile.id);
});
