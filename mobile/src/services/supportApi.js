import { api } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_SupportMessageResponse_']>} */
export function fetchSupportMessages(cursor) {
  return api.get('/support/messages', { params: { cursor } });
}

/**
 * @param {Schemas['SupportMessageCreate']} body
 * @returns {Promise<Schemas['SupportMessageResponse']>}
 */
export function sendSupportMessage(body) {
  return api.post('/support/messages', body);
}
