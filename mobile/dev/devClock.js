import axios from 'axios';

const SYNC_INTERVAL_MS = 2000;
// Smaller differences are request latency.
const MIN_ADJUSTMENT_MS = 1500;

/** A clock that follows the adjustable clock of the development server. */
export function createDevClock(apiUrl) {
  const clockUrl = `${apiUrl}/dev/clock`;
  const listeners = new Set();
  let offsetMs = 0;

  function applyServerTime({ data }) {
    const serverOffsetMs = Date.parse(data.now) - Date.now();
    if (Math.abs(serverOffsetMs - offsetMs) < MIN_ADJUSTMENT_MS) return;
    offsetMs = serverOffsetMs;
    listeners.forEach((listener) => listener());
  }

  // While the server is unreachable, the last offset stays in use.
  const syncOffset = () => axios.get(clockUrl).then(applyServerTime, () => {});
  syncOffset();
  setInterval(syncOffset, SYNC_INTERVAL_MS);

  return {
    now: () => new Date(Date.now() + offsetMs),
    set: (now) => axios.post(clockUrl, { now }).then(applyServerTime),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
