import { act, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../src/App';
import { navigationRef } from '../src/navigation/navigationRef';
import { addDriverSync } from '../src/services/driver/driverSync';
import { SESSION_TOKEN } from './fixtures/accounts';
import { createInMemoryServer } from './inMemoryServer';
import { createTestAdapters } from './testAdapters';

// A Thursday in school term, 10:00 in the valley.
export const NOW = new Date('2027-01-14T09:00:00Z');

/** Advances the fake timers, and the app's clock with them, flushing the resulting renders. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function flushUpdates() {
  for (let round = 0; round < 3; round += 1) await advanceTime(10);
}

export async function navigateTo(name, params) {
  await act(async () => navigationRef.navigate(name, params));
  await flushUpdates();
}

/**
 * Renders the whole app against an in-memory server, signed in unless `token` is null.
 * `state` overrides the server's state. `route` is `[name, params]` of the screen to open.
 */
export async function renderApp({
  state,
  server = createInMemoryServer(state),
  token = SESSION_TOKEN,
  isOnline = true,
  initialUrl = null,
  now = NOW,
  route,
  adapters: adapterOverrides,
} = {}) {
  jest.setSystemTime(now);
  const adapters = addDriverSync({
    ...createTestAdapters({ server, token, isOnline, initialUrl }),
    ...adapterOverrides,
  });
  render(<App adapters={adapters} />);
  await flushUpdates();
  if (route) await navigateTo(...route);
  return { server, adapters, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}

/** Unmounts the app and renders it again, keeping only what is in AsyncStorage. */
export async function restartApp(options) {
  await advanceTime(1000);
  screen.unmount();
  return renderApp({ now: new Date(), ...options });
}
