import { afterEach, expect, test, vi } from 'vitest';
import { createRefusal, failNetwork, installFakeApi } from '../../test/fakeApi';
import { postIdempotent } from './idempotency';

const BODY = { amount_cents: 2000 };

/** Sends `BODY`, answered by `firstHandler`, then `secondBody`. Returns whether the keys match. */
async function isKeyReused(firstHandler, { secondBody = BODY, delayMs = 0 } = {}) {
  const requests = installFakeApi({ 'POST /pay': vi.fn().mockImplementationOnce(firstHandler) });
  await Promise.allSettled([postIdempotent('/pay', BODY)]);
  vi.setSystemTime(Date.now() + delayMs);
  await postIdempotent('/pay', secondBody);
  const [firstKey, secondKey] = requests.map(({ headers }) => headers['Idempotency-Key']);
  return firstKey === secondKey;
}

afterEach(() => vi.useRealTimers());

test.each([
  ['a lost response', failNetwork],
  ['a server error', createRefusal('internal_error', '', { status: 500 })],
])('the key is reused after %s', async (_, handler) => {
  expect(await isKeyReused(handler)).toBe(true);
});

test.each([
  ['a success', () => ({})],
  ['a refusal', createRefusal('credit_low', '')],
])('the key is new after %s', async (_, handler) => {
  expect(await isKeyReused(handler)).toBe(false);
});

test('another body has its own key', async () => {
  expect(await isKeyReused(failNetwork, { secondBody: { amount_cents: 500 } })).toBe(false);
});

test('the key expires after half an hour', async () => {
  expect(await isKeyReused(failNetwork, { delayMs: 31 * 60_000 })).toBe(false);
});
