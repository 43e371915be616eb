// The server sends a heartbeat every 10 seconds. Android never reports a half-open socket.
const SILENCE_TIMEOUT_MS = 25_000;

/**
 * Keeps a socket open and subscribed to one location between `openSocket` and `closeSocket`.
 * `onClose(code)` reports each unrequested close; `code` is undefined after a timeout.
 */
export function createRealtimeClient({
  url,
  token,
  createSocket,
  getRetryDelay,
  onMessage,
  onClose,
}) {
  let socket = null;
  let isOpen = false;
  let locationId = null;
  let failureCount = 0;
  // The silence timeout while there is a socket, and the reconnect delay while there is none.
  let timer = null;

  function sendMessage(message) {
    socket.send(JSON.stringify(message));
  }

  function restartTimer(callback, delay) {
    clearTimeout(timer);
    timer = setTimeout(callback, delay);
  }

  function closeSocket() {
    clearTimeout(timer);
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
    }
    socket = null;
    isOpen = false;
  }

  function handleClose(event) {
    closeSocket();
    restartTimer(openSocket, getRetryDelay(failureCount));
    failureCount += 1;
    onClose(event?.code);
  }

  function handleOpen() {
    isOpen = true;
    sendMessage({ type: 'authenticate', token });
    sendMessage({ type: 'subscribe', locationId });
  }

  function handleMessage({ data }) {
    failureCount = 0;
    restartTimer(handleClose, SILENCE_TIMEOUT_MS);
    onMessage(JSON.parse(data));
  }

  /** Skips a pending reconnect delay. Does nothing while there is a socket. */
  function openSocket() {
    if (socket) {
      return;
    }
    socket = createSocket(url);
    socket.onopen = handleOpen;
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    // A close event follows every error event.
    socket.onerror = () => {};
    restartTimer(handleClose, SILENCE_TIMEOUT_MS);
  }

  function subscribeToLocation(nextLocationId) {
    locationId = nextLocationId;
    if (isOpen) {
      sendMessage({ type: 'subscribe', locationId });
    }
  }

  return { openSocket, closeSocket, subscribeToLocation };
}
