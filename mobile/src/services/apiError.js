import { i18n } from '../i18n';

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** A failed request. `code` is the server's refusal code, or timeout, network or unexpected. */
export class ApiError extends Error {
  constructor({ code, status, userMessage, details = {} }) {
    super(`API request failed with code ${code}`);
    Object.assign(this, { name: 'ApiError', code, status, userMessage, details });
  }
}

/** React Native on Android reports an elapsed timeout as a network error, so the time decides. */
function hasTimedOut({ code, config }) {
  if (TIMEOUT_CODES.includes(code)) return true;
  return Boolean(config) && Date.now() - config.sentAtMs >= config.timeout;
}

export function convertToApiError(axiosError) {
  const { response } = axiosError;
  if (!response) return new ApiError({ code: hasTimedOut(axiosError) ? 'timeout' : 'network' });
  // A proxy's error page has none of these fields.
  const { code: refusalCode = 'unexpected', message, details } = response.data ?? {};
  return new ApiError({
    code: refusalCode,
    status: response.status,
    userMessage: message,
    details,
  });
}

/** True unless the server refused the request: it may have been applied, and a retry may work. */
export function isOutcomeUnknown(error) {
  return error.status === undefined || error.status >= 500;
}

export function getErrorMessage(error) {
  if (error.userMessage) return error.userMessage;
  const isConnectionError = ['timeout', 'network'].includes(error.code);
  return i18n.t(`common.errors.${isConnectionError ? error.code : 'unexpected'}`);
}
