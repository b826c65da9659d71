import { ApiError } from './apiError';
import { sendIdempotently } from './idempotency';

const TIMEOUT = new ApiError({ code: 'timeout' });
const REFUSAL = new ApiError({ code: 'payment_declined', status: 402 });

/** Sends `payload`, failing with `error` if it is given, and returns the key that was used. */
async function sendAndGetKey(payload, error) {
  const send = jest.fn(() => (error ? Promise.reject(error) : Promise.resolve()));
  await Promise.allSettled([sendIdempotently('topUp', payload, send)]);
  return send.mock.calls[0][0].headers['Idempotency-Key'];
}

test('a retry after a timeout reuses the key', async () => {
  const firstKey = await sendAndGetKey({ amount: 20 }, TIMEOUT);

  expect(await sendAndGetKey({ amount: 20 })).toBe(firstKey);
});

test('a different payload after a timeout gets a new key', async () => {
  const firstKey = await sendAndGetKey({ amount: 20 }, TIMEOUT);

  expect(await sendAndGetKey({ amount: 50 })).not.toBe(firstKey);
});

test.each([
  ['a success', undefined],
  ['a refusal', REFUSAL],
])('the same payload after %s gets a new key', async (outcome, error) => {
  const firstKey = await sendAndGetKey({ amount: 20 }, error);

  expect(await sendAndGetKey({ amount: 20 })).not.toBe(firstKey);
});
