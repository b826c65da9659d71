// Idempotency keys that survive retries and restarts, so that a retry never moves money twice.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import { isOutcomeUnknown } from './apiError';

// After this long, an identical request is a new purchase rather than a retry.
const PENDING_REQUEST_LIFETIME_MS = 24 * 60 * 60 * 1000;

const getStorageKey = (scope) => `pendingRequest:${scope}`;

/** Returns `{ key, payload }` of the last request in `scope` whose outcome is unknown, or null. */
export async function readPendingRequest(scope) {
  const request = JSON.parse(await AsyncStorage.getItem(getStorageKey(scope)));
  return request && Date.now() - request.createdAt < PENDING_REQUEST_LIFETIME_MS ? request : null;
}

export function clearPendingRequest(scope) {
  return AsyncStorage.removeItem(getStorageKey(scope));
}

/**
 * Calls `send(axiosConfig)` with an Idempotency-Key header. The same `scope` and `payload` reuse
 * the key until the server has accepted or refused the request.
 */
export async function sendIdempotently(scope, payload, send) {
  const pendingRequest = await readPendingRequest(scope);
  const isRetry = JSON.stringify(pendingRequest?.payload) === JSON.stringify(payload);
  const request = isRetry ? pendingRequest : { key: nanoid(), payload, createdAt: Date.now() };
  await AsyncStorage.setItem(getStorageKey(scope), JSON.stringify(request));
  try {
    const result = await send({ headers: { 'Idempotency-Key': request.key } });
    await clearPendingRequest(scope);
    return result;
  } catch (error) {
    if (!isOutcomeUnknown(error)) await clearPendingRequest(scope);
    throw error;
  }
}
