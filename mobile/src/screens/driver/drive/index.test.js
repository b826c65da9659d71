import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { findButton } from '../../../../test/buttons';
import { createFakeBackgroundLocation } from '../../../../test/fakes/fakeBackgroundLocation';
import { buildProfile } from '../../../../test/fixtures/accounts';
import { CHANTEMERLE } from '../../../../test/fixtures/area';
import {
  buildCancelledRide,
  buildDriverRide,
  buildPartnerRide,
  buildTrip,
} from '../../../../test/fixtures/driver';
import { buildNotification } from '../../../../test/fixtures/messages';
import { advanceTime, renderApp, restartApp } from '../../../../test/renderApp';
import { ACTION_GUARD_MS } from './hooks/useGuardedAction';

const profile = buildProfile({ role: 'driver', name: 'Julien Blanc', first_name: 'Julien' });

function renderDrive(rides, { permission, ...options } = {}) {
  return renderApp({
    state: { profile, trips: rides.length > 0 ? [buildTrip(...rides)] : [] },
    adapters: { backgroundLocation: createFakeBackgroundLocation(permission) },
    ...options,
  });
}

const listActionKinds = (server) => server.state.receivedActions.map(({ kind }) => kind);

async function pressButtons(user, ...names) {
  for (const name of names) {
    await user.press(await findButton(name));
    await advanceTime(ACTION_GUARD_MS);
    await advanceTime(10);
  }
}

async function setCoverage({ server, adapters }, hasCoverage) {
  server.state.hasCoverage = hasCoverage;
  await act(async () => adapters.connectivity.setOnline(hasCoverage));
  await advanceTime(100);
}

test('a driver without rides sees the empty state', async () => {
  await renderDrive([]);

  expect(await screen.findByText('No ride assigned')).toBeOnTheScreen();
});

test('a rider has no Drive tab', async () => {
  await renderApp();

  expect(screen.queryByRole('tab', { name: 'Drive' })).toBeNull();
});

test('a ride goes from offer to drop-off', async () => {
  const { server, user } = await renderDrive([buildDriverRide({ accepted_at: null })]);

  await pressButtons(user, 'Accept', 'Start ride', 'Arrived', 'Picked up', 'Dropped off');

  expect(listActionKinds(server)).toEqual(['accept', 'start', 'arrive', 'pick_up', 'drop_off']);
  expect(screen.getByText('No ride assigned')).toBeOnTheScreen();
});

test('a double tap completes one step', async () => {
  const { server, user } = await renderDrive([buildDriverRide({ state: 'en_route' })]);

  await user.press(await findButton('Arrived'));
  await user.press(await findButton('Picked up'));

  expect(listActionKinds(server)).toEqual(['arrive']);
});

test('declining asks first', async () => {
  const { server, user } = await renderDrive([buildDriverRide({ accepted_at: null })]);

  await pressButtons(user, 'Decline');
  expect(listActionKinds(server)).toEqual([]);
  await pressButtons(user, 'Decline the ride');

  expect(listActionKinds(server)).toEqual(['decline']);
});

test('starting a day early asks first', async () => {
  const { user } = await renderDrive([buildDriverRide({ scheduled_at: '2027-01-15T09:30:00Z' })]);

  await pressButtons(user, 'Start ride');

  expect(screen.getByText('Start already?')).toBeOnTheScreen();
});

test('the pickup shows the load, the note and the pickup code', async () => {
  await renderDrive([buildDriverRide({ note: '<b>Blue</b> door', pickup_code: '0427' })]);

  for (const text of ['Camille · 2 passengers', '2 skis', '<b>Blue</b> door', '0427']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('Navigate opens the maps app at the next stop', async () => {
  const { adapters, user } = await renderDrive([buildDriverRide({ state: 'en_route' })]);

  await pressButtons(user, 'Navigate');

  expect(adapters.links.openUrl).toHaveBeenCalledWith(
    expect.stringContaining(`daddr=${CHANTEMERLE.lat},${CHANTEMERLE.lng}`),
  );
});

test('the driver can call the rider', async () => {
  const { adapters, user } = await renderDrive([buildDriverRide()]);

  await user.press((await screen.findAllByRole('button', { name: 'Call Camille' }))[0]);

  expect(adapters.links.openUrl).toHaveBeenCalledWith('tel:+33639980001');
});

test('No-show unlocks 10 minutes after the booked time', async () => {
  const ride = buildDriverRide({ state: 'en_route', arrived_at: '2027-01-14T09:20:00Z' });
  const { server, user } = await renderDrive([ride], { now: new Date('2027-01-14T09:39:50Z') });
  expect(await findButton('No-show possible from 10:40')).toBeDisabled();

  await advanceTime(15_000);
  await pressButtons(user, 'No-show', 'Confirm the no-show');

  expect(listActionKinds(server)).toEqual(['no_show']);
});

describe('a shared trip', () => {
  test('lists its later stops in order', async () => {
    await renderDrive([buildDriverRide(), buildPartnerRide()]);

    const stops = await screen.findAllByText(/^(Pick up|Drop off) /);

    expect(stops.map((stop) => stop.props.children)).toEqual([
      'Pick up Noah',
      'Drop off Camille and Noah',
    ]);
  });

  test('drops off both riders with one tap', async () => {
    const onBoard = { state: 'picked_up' };
    const { server, user } = await renderDrive([
      buildDriverRide(onBoard),
      buildPartnerRide(onBoard),
    ]);

    await pressButtons(user, 'Dropped off');

    expect(listActionKinds(server)).toEqual(['drop_off', 'drop_off']);
  });
});

describe('location', () => {
  test('a denied permission blocks the start and leads to the settings', async () => {
    const { adapters, user } = await renderDrive([buildDriverRide()], { permission: 'denied' });

    await pressButtons(user, 'Open settings');

    expect(await findButton('Start ride')).toBeDisabled();
    expect(adapters.links.openSettings).toHaveBeenCalled();
  });

  test('granting the permission in the app unblocks the start', async () => {
    const { user } = await renderDrive([buildDriverRide()], { permission: 'undetermined' });

    await pressButtons(user, 'Allow location');

    expect(await findButton('Start ride')).toBeEnabled();
  });

  test('granting the permission in the settings unblocks the start', async () => {
    const { adapters } = await renderDrive([buildDriverRide()], { permission: 'denied' });

    await act(async () => focusManager.setFocused(false));
    adapters.backgroundLocation.permission = 'granted';
    await act(async () => focusManager.setFocused(true));
    await advanceTime(100);

    expect(await findButton('Start ride')).toBeEnabled();
  });

  test('updates run only from the start to the drop-off', async () => {
    const { adapters, user } = await renderDrive([buildDriverRide()]);
    const startedStates = [adapters.backgroundLocation.isStarted];

    await pressButtons(user, 'Start ride');
    startedStates.push(adapters.backgroundLocation.isStarted);
    await pressButtons(user, 'Arrived', 'Picked up', 'Dropped off');
    startedStates.push(adapters.backgroundLocation.isStarted);

    expect(startedStates).toEqual([false, true, false]);
  });

  test('the ride and its tracking resume after a restart during picked_up', async () => {
    const { server, user } = await renderDrive([buildDriverRide()]);
    await pressButtons(user, 'Start ride', 'Arrived', 'Picked up');

    const { adapters } = await restartApp({ server });
    await findButton('Dropped off');
    await act(() => adapters.backgroundLocation.emitPosition());

    expect(server.state.receivedPositions).toHaveLength(1);
    expect(screen.getByText('Sharing position')).toBeOnTheScreen();
  });
});

describe('without coverage', () => {
  test('the trip advances and survives a restart', async () => {
    const app = await renderDrive([buildDriverRide({ state: 'en_route' })]);
    await setCoverage(app, false);
    await pressButtons(app.user, 'Arrived', 'Picked up');

    await restartApp({ server: app.server, isOnline: false });

    expect(await findButton('Dropped off')).toBeOnTheScreen();
    expect(screen.getByText('2 updates to send')).toBeOnTheScreen();
  });

  test('queued actions are sent once on reconnection', async () => {
    const app = await renderDrive([buildDriverRide({ state: 'en_route' })]);
    await setCoverage(app, false);
    await pressButtons(app.user, 'Arrived', 'Picked up');

    await setCoverage(app, true);
    await advanceTime(30_000);

    expect(listActionKinds(app.server)).toEqual(['arrive', 'pick_up']);
  });

  async function cancelPartnerWhileOffline() {
    const app = await renderDrive([buildDriverRide(), buildPartnerRide()]);
    await setCoverage(app, false);
    app.server.state.trips = [buildTrip(buildDriverRide())];
    app.server.state.endedDriverRides = [buildCancelledRide(buildPartnerRide())];
    await setCoverage(app, true);
    await act(async () => app.server.publishEvent({ type: 'resync' }));
    await screen.findByText('Noah’s ride was cancelled');
    return app;
  }

  test('a cancelled stop disappears on reconnection, with a notice', async () => {
    await cancelPartnerWhileOffline();

    expect(screen.queryByText('Pick up Noah')).toBeNull();
  });

  test('a dismissed notice stays dismissed after a restart', async () => {
    const { server, user } = await cancelPartnerWhileOffline();

    await pressButtons(user, 'Dismiss');
    await restartApp({ server });

    await findButton('Start ride');
    expect(screen.queryByText('Noah’s ride was cancelled')).toBeNull();
  });

  test('an action that conflicts with a cancellation is explained', async () => {
    const app = await renderDrive([buildDriverRide({ state: 'en_route' })]);
    await setCoverage(app, false);
    await pressButtons(app.user, 'Arrived');
    app.server.state.trips = [];

    await setCoverage(app, true);

    expect(await screen.findByText(/The team has been told/)).toBeOnTheScreen();
  });
});

test('one press of Arrived covers every pickup at that location', async () => {
  const { server, user } = await renderDrive([
    buildDriverRide({ state: 'en_route' }),
    buildPartnerRide({ state: 'en_route' }),
  ]);

  await pressButtons(user, 'Arrived', 'Picked up', 'Picked up');

  expect(listActionKinds(server)).toEqual(['arrive', 'arrive', 'pick_up', 'pick_up']);
});

test('the last drop-off is confirmed', async () => {
  const { user } = await renderDrive([buildDriverRide({ state: 'picked_up' })]);

  await pressButtons(user, 'Dropped off');

  expect(screen.getByText('Drop-off recorded. Thank you!')).toBeOnTheScreen();
});

describe('notifications', () => {
  const reassignment = {
    kind: 'trip_unassigned',
    title: 'Ride reassigned',
    ride_id: buildDriverRide().id,
  };

  async function receiveNotification(server, fields) {
    server.state.notifications = [buildNotification(fields)];
    await act(async () => server.publishEvent({ type: 'inbox_changed' }));
    await advanceTime(100);
    await advanceTime(100);
  }

  test('a reassigned ride leaves a notice', async () => {
    const { server } = await renderDrive([]);

    await receiveNotification(server, reassignment);

    expect(await screen.findByText('Ride reassigned')).toBeOnTheScreen();
  });

  test('a reassignment notice can be dismissed', async () => {
    const { server, user } = await renderDrive([]);
    await receiveNotification(server, reassignment);

    await pressButtons(user, 'Dismiss');

    expect(screen.queryByText('Ride reassigned')).toBeNull();
  });

  test('a ride that is assigned again has no reassignment notice', async () => {
    const { server } = await renderDrive([buildDriverRide()]);

    await receiveNotification(server, reassignment);

    expect(screen.queryByText('Ride reassigned')).toBeNull();
  });

  test('an assignment is marked as read on the Drive tab', async () => {
    const { server } = await renderDrive([buildDriverRide()]);

    await receiveNotification(server, { kind: 'trip_assigned' });

    expect(server.state.notifications[0].read_at).not.toBeNull();
  });
});
