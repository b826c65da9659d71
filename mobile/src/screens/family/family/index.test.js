import { act, screen } from '@testing-library/react-native';
import { buildChild, buildChildRide } from '../../../../test/fixtures/family';
import { renderApp, restartApp } from '../../../../test/renderApp';

const route = ['Family'];
const renderFamily = (...children) => renderApp({ state: { children }, route });

test('a rider without children is invited to add one', async () => {
  await renderFamily();

  expect(await screen.findByText('Let your children ride on their own')).toBeOnTheScreen();
});

test('a child is listed with the balance', async () => {
  await renderFamily(buildChild());

  expect(await screen.findByText('13.40 €')).toBeOnTheScreen();
});

test('a ride in progress shows its arrival time and driver', async () => {
  await renderFamily(buildChild({ last_ride: buildChildRide() }));

  expect(await screen.findByText('Arrives at 10:07 · with Julien')).toBeOnTheScreen();
});

test('the arrival time follows the live estimate of the vehicle', async () => {
  const children = [buildChild({ last_ride: buildChildRide() })];
  const ridePosition = { position_age_s: 5, eta_s: 20 * 60 };

  await renderApp({ state: { children, ridePosition }, route });

  expect(await screen.findByText('Arrives at 10:20 · with Julien')).toBeOnTheScreen();
});

test('an arrival appears without a refresh', async () => {
  const { server } = await renderFamily(buildChild({ last_ride: buildChildRide() }));
  const ride = buildChildRide({ state: 'completed', ended_at: '2027-01-14T09:00:00Z' });
  server.state.children = [buildChild({ last_ride: ride })];

  await act(async () => server.publishEvent({ type: 'family_changed' }));

  expect(await screen.findByText('Arrived at Chantemerle')).toBeOnTheScreen();
});

test('offline, cached children are shown and cannot be topped up', async () => {
  await renderFamily(buildChild());

  await restartApp({ isOnline: false, route });

  expect(screen.getByRole('button', { name: 'Top up for Léa' })).toBeDisabled();
});
