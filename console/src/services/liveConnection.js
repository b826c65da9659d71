const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 15_000;

const listeners = new Set();

export function subscribeToLiveEvents(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function emitLiveEvent(event) {
  listeners.forEach((listener) => listener(event));
}

/** Keeps a WebSocket open until `close` is called, and emits its events. */
export function openLiveConnection(token) {
  let socket;
  let reconnectTimer;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function connect() {
    socket = new WebSocket(`${location.origin.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(token);
    socket.onmessage = (message) => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      emitLiveEvent(JSON.parse(message.data));
    };
    socket.onclose = () => {
      reconnectTimer = setTimeout(connect, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  connect();
  return {
    isOpen: () => socket.readyState === WebSocket.OPEN,
    close() {
      clearTimeout(reconnectTimer);
      socket.onclose = null;
      socket.close();
    },
  };
}
