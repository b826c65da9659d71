// Steps through the booking screens, shared by their tests.
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from './buttons';
import { buildPastRide } from './fixtures/rides';
import { advanceTime, renderApp } from './renderApp';

export async function pressMap(point) {
  fireEvent.press(screen.getByTestId('map'), point);
  await advanceTime(50);
}

/** Opens Ride options for Chantemerle to Briançon station, by repeating a past ride from Home. */
export async function renderRideOptions({ state, ...options } = {}) {
  const app = await renderApp({ state: { rides: [buildPastRide()], ...state }, ...options });
  await pressButton(app.user, /^Book again/);
  return app;
}

export async function renderPaymentConfirm(options) {
  const app = await renderRideOptions(options);
  await pressButton(app.user, /^Continue ·/);
  return app;
}

export const getLastBody = (server, route) => server.getRequests(route).at(-1).body;
