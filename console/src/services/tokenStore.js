const TOKEN_STORAGE_KEY = 'reinette.token';

export function getToken() {
  return localStorage.getItem(TOKEN_STORAGE_KEY);
}

/** `null` signs the operator out, in every tab. */
export function setToken(token) {
  if (token === null) localStorage.removeItem(TOKEN_STORAGE_KEY);
  else localStorage.setItem(TOKEN_STORAGE_KEY, token);
  // The browser sends this event to the other tabs only.
  window.dispatchEvent(new Event('storage'));
}

export function subscribeToToken(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
