import { isOutcomeUnknown } from '../apiError';

// An expired session and a rate limit: the same request succeeds later.
const TEMPORARY_REFUSAL_STATUSES = [401, 429];

/**
 * Returns `flush()`, which calls `sendNext` until it resolves to false. A request that may succeed
 * later ends the run, and stays queued for the next one. Concurrent calls share one run,
 * which resolves to the `ApiError` that ended it, or to null.
 */
export function createQueueFlush(sendNext) {
  let currentRun = null;

  async function sendAll() {
    try {
      while (await sendNext());
      return null;
    } catch (error) {
      if (error.name !== 'ApiError') throw error;
      return error;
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
    if (isOutcomeUnknown(error) || TEMPORARY_REFUSAL_STATUSES.includes(error.status)) throw error;
    return { refusal: error };
  }
}
