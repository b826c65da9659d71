import { createApiClient } from '../apiClient';
import { createActionQueue } from './actionQueue';
import { createPersistedStore } from './persistedStore';
import { createPositionQueue } from './positionQueue';

export const POSITION_INTERVAL_MS = 10_000;
// Android delivers slightly early at times, which must not skip a position.
const MIN_POSITION_INTERVAL_MS = POSITION_INTERVAL_MS - 500;

/**
 * Sends a driver's positions and actions. It uses no React state, because the system also runs it
 * as a background task, on a locked phone or after the app was closed. Create it at load time.
 */
export function createDriverSync({ backgroundLocation, clock, server, tokenStore }) {
  const client = createApiClient({ ...server, getToken: tokenStore.read });
  const actionQueue = createActionQueue(client);
  const positionQueue = createPositionQueue(client);
  const noticeStore = createPersistedStore('driver.notices', { dismissedIds: [] });
  let lastTimestampMs = -Infinity;

  // Location updates are the only wake-up of a locked phone. They therefore continue, unrecorded,
  // until the last action of a trip has reached the server.
  async function stopUpdatesIfIdle() {
    const isBusy = (await actionQueue.hasPendingAction()) || (await positionQueue.hasTrip());
    if (!isBusy) await backgroundLocation.stop();
  }

  /** Stops the location updates and keeps both queues, which need a session to be sent. */
  async function suspend() {
    await positionQueue.setTrip(null);
    await backgroundLocation.stop();
  }

  async function flush() {
    const errors = await Promise.all([actionQueue.flush(), positionQueue.flush()]);
    if (errors.some((error) => error?.status === 401)) await suspend();
    else await stopUpdatesIfIdle();
  }

  async function handlePositions(positions) {
    const duePositions = [];
    for (const position of positions) {
      // The absolute value keeps positions flowing after the phone's clock is set back.
      if (Math.abs(position.timestampMs - lastTimestampMs) >= MIN_POSITION_INTERVAL_MS) {
        lastTimestampMs = position.timestampMs;
        duePositions.push(position);
      }
    }
    if (duePositions.length === 0) return;
    for (const { timestampMs, ...coordinates } of duePositions) {
      const ageMs = Date.now() - timestampMs;
      const recordedAt = new Date(clock.now() - ageMs).toISOString();
      await positionQueue.addPosition({ ...coordinates, recorded_at: recordedAt });
    }
    await flush();
  }

  backgroundLocation.setListener(handlePositions);

  return {
    actionQueue,
    positionQueue,
    noticeStore,
    flush,
    suspend,
    /** Discards everything that belongs to the driver, in memory and in storage. */
    reset: () =>
      Promise.all([actionQueue.store.reset(), positionQueue.store.reset(), noticeStore.reset()]),

    async submitActions(actions) {
      await actionQueue.addActions(actions);
      await flush();
    },

    /** `trip` is `{ id, vehicleId }`. `notification` is Android's `{ title, body }`. */
    async startTracking(trip, notification) {
      await positionQueue.setTrip(trip);
      await backgroundLocation.start({ intervalMs: POSITION_INTERVAL_MS, notification });
    },

    async stopTracking() {
      await positionQueue.setTrip(null);
      await stopUpdatesIfIdle();
    },
  };
}

/** Returns `adapters` with `driverSync`, for an entry point to pass to `App`. */
export function addDriverSync(adapters) {
  return { ...adapters, driverSync: createDriverSync(adapters) };
}
