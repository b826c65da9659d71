import { api } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_NotificationResponse_']>} */
export function fetchNotifications(cursor) {
  return api.get('/inbox', { params: { cursor } });
}

/** @returns {Promise<Schemas['UnreadCounts']>} */
export function fetchUnreadCounts() {
  return api.get('/inbox/unread');
}

/** @param {Schemas['MarkReadRequest']} body */
export function markNotificationsRead(body) {
  return api.post('/inbox/read', body);
}

/** @param {Schemas['PushTokenUpdate']} body */
export function registerPushToken(body) {
  return api.put('/me/push-token', body);
}

export function unregisterPushToken() {
  return api.delete('/me/push-token');
}
