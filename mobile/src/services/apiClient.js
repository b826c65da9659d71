import axios from 'axios';
import { i18n } from '../i18n';
import { convertToApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Returns an axios instance whose calls resolve to the response body and reject with `ApiError`.
 * `getToken` may be asynchronous. `onError(error, token)` sees each failure.
 */
export function createApiClient({ baseUrl, transport, getToken, onError }) {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: transport,
  });
  client.interceptors.request.use(async (config) => {
    const token = await getToken();
    config.headers['Accept-Language'] = i18n.language;
    if (token) config.headers.Authorization = `Bearer ${token}`;
    return { ...config, token, sentAtMs: Date.now() };
  });
  client.interceptors.response.use(
    (response) => response.data,
    (axiosError) => {
      const error = convertToApiError(axiosError);
      if (!axios.isCancel(axiosError)) onError?.(error, axiosError.config?.token);
      throw error;
    },
  );
  return client;
}

let currentClient;

export function setApiClient(client) {
  currentClient = client;
}

/** The client of the running app, for the API modules. Same signatures as axios. */
export const api = {
  get: (...args) => currentClient.get(...args),
  post: (...args) => currentClient.post(...args),
  put: (...args) => currentClient.put(...args),
  patch: (...args) => currentClient.patch(...args),
  delete: (...args) => currentClient.delete(...args),
};
