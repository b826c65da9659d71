import { api } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ChildResponse'][]>} */
export function fetchChildren() {
  return api.get('/family/children');
}

/**
 * @param {Schemas['ChildCreate']} body
 * @returns {Promise<Schemas['ChildResponse']>}
 */
export function addChild(body) {
  return api.post('/family/children', body);
}

/**
 * @param {string} childId
 * @param {Schemas['ChildUpdate']} body
 * @returns {Promise<Schemas['ChildResponse']>}
 */
export function updateChild(childId, body) {
  return api.patch(`/family/children/${childId}`, body);
}

export function removeChild(childId) {
  return api.delete(`/family/children/${childId}`);
}

/** @returns {Promise<Schemas['PairingCodeResponse']>} */
export function issuePairingCode(childId) {
  return api.post(`/family/children/${childId}/pairing-code`);
}

export function unpairDevice(childId) {
  return api.delete(`/family/children/${childId}/device`);
}

/** @returns {Promise<Schemas['SessionResponse']>} */
export function pairDevice(code) {
  return api.post('/auth/pair', { code });
}
