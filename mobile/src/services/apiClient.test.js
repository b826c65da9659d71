import { AxiosError } from 'axios';
import { createApiClient } from './apiClient';
import { getErrorMessage } from './apiError';

const createClient = (transport) => createApiClient({ transport, getToken: async () => 'token' });

test('a request carries the token, the language and a timeout of 15 s', async () => {
  const config = await createClient(async (config) => ({ data: config })).get('/me');

  expect(config).toMatchObject({
    timeout: 15_000,
    headers: { Authorization: 'Bearer token', 'Accept-Language': 'en' },
  });
});

test('the error page of a proxy is not shown to the user', async () => {
  const response = { status: 502, data: '<html>Bad Gateway</html>' };
  const client = createClient(() => Promise.reject(new AxiosError('', '', {}, null, response)));

  const message = await client.get('/me').catch(getErrorMessage);

  expect(message).toBe('Something went wrong. Please try again.');
});

test.each([
  [15_000, 'timeout'],
  [200, 'network'],
])('a network error after %i ms has the code %s', async (durationMs, expectedCode) => {
  const client = createClient(async (config) => {
    jest.advanceTimersByTime(durationMs);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });

  await expect(client.get('/me')).rejects.toMatchObject({ code: expectedCode });
});
