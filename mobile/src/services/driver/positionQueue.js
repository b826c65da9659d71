import { sendPosition } from '../driverApi';
import { createPersistedStore } from './persistedStore';
import { catchRefusal, createQueueFlush } from './queueFlush';

// Three hours without coverage.
const MAX_QUEUE_LENGTH = 1080;
// The server's limit for one request.
const MAX_BATCH_SIZE = 200;
// The driver has lost the role or the vehicle.
const ACCESS_REFUSAL_CODES = ['forbidden', 'not_found'];

/** Holds the trip being tracked, as `{ id, vehicleId }`, and its positions until they are sent. */
export function createPositionQueue(client) {
  const store = createPersistedStore('driver.positions', {
    trip: null,
    entries: [],
    lastPosition: null,
    refusalMessage: null,
  });

  // The newest batch goes first, so that riders see the present position before the history.
  async function sendNextBatch() {
    const { entries } = await store.load();
    if (entries.length === 0) return false;
    const { trip, position } = entries.at(-1);
    const batch = entries.filter((entry) => entry.trip.id === trip.id).slice(-MAX_BATCH_SIZE);
    const { response, refusal } = await catchRefusal(
      sendPosition(client, trip.vehicleId, {
        ...position,
        trip_id: trip.id,
        queued_positions: batch.slice(0, -1).map((entry) => entry.position),
      }),
    );
    const hasTripEnded = response
      ? !response.is_tracking_needed
      : ACCESS_REFUSAL_CODES.includes(refusal.code);
    await store.update((state) => ({
      entries: state.entries.filter((entry) => !batch.includes(entry)),
      refusalMessage: refusal?.userMessage ?? null,
      trip: hasTripEnded && state.trip?.id === trip.id ? null : state.trip,
    }));
    return true;
  }

  return {
    store,
    flush: createQueueFlush(sendNextBatch),
    hasTrip: async () => (await store.load()).trip !== null,
    setTrip: (trip) =>
      store.update(({ lastPosition }) => ({
        trip,
        lastPosition: trip && lastPosition,
        refusalMessage: null,
      })),
    /** Ignores `position` when no trip is being tracked. */
    addPosition: (position) =>
      store.update(
        ({ trip, entries }) =>
          trip && {
            entries: [...entries, { trip, position }].slice(-MAX_QUEUE_LENGTH),
            lastPosition: position,
          },
      ),
  };
}
