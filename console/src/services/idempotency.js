import { apiClient } from './apiClient';

// After this delay an identical request is a new operation, such as a second 20 € at the desk.
const KEY_LIFETIME_MS = 30 * 60_000;

function getOrCreateKey(storageKey) {
  const stored = JSON.parse(sessionStorage.getItem(storageKey));
  if (stored?.expiresAt > Date.now()) return stored.key;
  const key = crypto.randomUUID();
  sessionStorage.setItem(
    storageKey,
    JSON.stringify({ key, expiresAt: Date.now() + KEY_LIFETIME_MS }),
  );
  return key;
}

/**
 * Sends a request that moves money. While its outcome is unknown, the same `url` and `body` reuse
 * the same idempotency key, also after a reload.
 */
export async function postIdempotent(url, body) {
  const storageKey = `reinette.idempotency:${url}:${JSON.stringify(body)}`;
  const headers = { 'Idempotency-Key': getOrCreateKey(storageKey) };
  try {
    const result = await apiClient.post(url, body, { headers });
    sessionStorage.removeItem(storageKey);
    return result;
  } catch (error) {
    if (error.isRefusal) sessionStorage.removeItem(storageKey);
    throw error;
  }
}
