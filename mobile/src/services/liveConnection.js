const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 10_000;

/**
 * Keeps a WebSocket to /live open until the returned function is called. `onDisconnect` runs after
 * each lost or failed connection.
 */
export function openLiveConnection({ server, token, onEvent, onDisconnect }) {
  let socket;
  let reconnectTimer;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function connect() {
    socket = server.openSocket(`${server.baseUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(token);
    socket.onmessage = ({ data }) => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      onEvent(JSON.parse(data));
    };
    socket.onclose = () => {
      // The jitter spreads the reconnections that follow a server restart.
      reconnectTimer = setTimeout(connect, reconnectDelayMs * (0.5 + Math.random() / 2));
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
      onDisconnect();
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
