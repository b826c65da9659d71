import axios from 'axios';
import i18n from '../i18n';
import { getToken, setToken } from './tokenStore';

const REQUEST_TIMEOUT_MS = 15_000;

/** A refusal by the server, or a request without an answer. `message` is for the operator. */
class ApiError extends Error {
  constructor({ code, message, details = {} }, status) {
    super(message);
    this.code = code;
    this.details = details;
    this.status = status;
  }

  /** Whether the server decided, so that repeating the request would change nothing. */
  get isRefusal() {
    return this.status < 500;
  }
}

async function readErrorBody({ data, headers }) {
  const isJsonBlob = data instanceof Blob && headers['content-type'] === 'application/json';
  return isJsonBlob ? JSON.parse(await data.text()) : data;
}

async function convertToApiError({ code, response }) {
  const body = response && (await readErrorBody(response));
  if (body?.code) return new ApiError(body, response.status);
  // No response, or a proxy's own error page.
  return code === 'ECONNABORTED'
    ? new ApiError({ code: 'timeout', message: i18n.t('common:errors.timeout') })
    : new ApiError({ code: 'unreachable', message: i18n.t('common:errors.unreachable') });
}

/** Resolves to the response body, and rejects with an `ApiError`. */
export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
});

apiClient.interceptors.request.use((config) => {
  const token = getToken();
  if (token) config.headers.Authorization = `Bearer ${token}`;
  config.headers['Accept-Language'] = i18n.language;
  return config;
});

apiClient.interceptors.response.use(
  (response) => response.data,
  async (error) => {
    const apiError = await convertToApiError(error);
    if (apiError.code === 'unauthenticated') setToken(null);
    throw apiError;
  },
);
