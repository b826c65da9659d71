import { AxiosError } from 'axios';
import { createApiClient, setApiClient } from './apiClient';
import { fetchDocument } from './documentsApi';

test('a refused download keeps the code and the message of the server', async () => {
  const refusal = { code: 'rate_limited', message: 'Réessayez plus tard.' };
  const response = {
    status: 429,
    headers: { 'content-type': 'application/json' },
    data: Uint8Array.from(Buffer.from(JSON.stringify(refusal))).buffer,
  };
  const transport = (config) => Promise.reject(new AxiosError('', '', config, null, response));
  setApiClient(createApiClient({ transport, getToken: () => 'token' }));

  await expect(fetchDocument('/me/export')).rejects.toMatchObject({
    code: 'rate_limited',
    userMessage: 'Réessayez plus tard.',
  });
});
