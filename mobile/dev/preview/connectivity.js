import axios from 'axios';

const PROBE_INTERVAL_MS = 3000;

/** Like the phone's adapter: online means that the server's health check answers. */
export function createPreviewConnectivity(apiUrl) {
  const listeners = new Set();
  const reportState = (isOnline) => listeners.forEach((listener) => listener(isOnline));
  const refresh = () =>
    axios.get(`${apiUrl}/health`).then(
      () => reportState(true),
      () => reportState(false),
    );
  window.addEventListener('online', refresh);
  window.addEventListener('offline', () => reportState(false));
  setInterval(refresh, PROBE_INTERVAL_MS);
  return {
    refresh,
    subscribe(listener) {
      listeners.add(listener);
      refresh();
      return () => listeners.delete(listener);
    },
  };
}
