import { api } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @param {Schemas['CodeRequest']} body */
export function sendSignInCode(body) {
  return api.post('/auth/code', body);
}

/**
 * @param {Schemas['VerifyRequest']} body
 * @returns {Promise<Schemas['SessionResponse']>}
 */
export function verifySignInCode(body) {
  return api.post('/auth/verify', body);
}

export function revokeSession() {
  return api.post('/auth/sign-out');
}

/** @returns {Promise<Schemas['ProfileResponse']>} */
export function fetchProfile() {
  return api.get('/me');
}

/**
 * @param {Schemas['ProfileUpdate']} body
 * @returns {Promise<Schemas['ProfileResponse']>}
 */
export function updateProfile(body) {
  return api.patch('/me', body);
}

export function deleteAccount() {
  return api.delete('/me');
}
