import { isOutcomeUnknown } from '../apiError';

/**
 * Returns `flush()`, which calls `sendNext` until it resolves to false. A request that may succeed
 * later ends the run, and stays queued for the next one. Concurrent calls share one run.
 */
export function createQueueFlush(sendNext) {
  let currentRun = null;

  async function sendAll() {
    try {
      while (await sendNext());
    } catch (error) {
      if (error.name !== 'ApiError') throw error;
    } finally {
      currentRun = null;
    }
  }

  return () => (currentRun ??= sendAll());
}

/** Resolves to `{ response }`, or to `{ refusal }` when a retry would be refused again. */
export async function catchRefusal(request) {
  try {
    return { response: await request };
  } catch (error) {
    if (isOutcomeUnknown(error) || error.status === 429) throw error;
    return { refusal: error };
  }
}
