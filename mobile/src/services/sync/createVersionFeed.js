/** Returns a WebSocket client that reports each new version of the business to `onVersion`. */
export function createVersionFeed({ services, getAccessToken, onVersion, onClose }) {
  let socket = null;

  /** Connects unless already connected. `onClose` reports the loss of a working connection. */
  function openFeed() {
    if (socket) return;
    const newSocket = services.createWebSocket(
      `${services.apiUrl.replace(/^http/, 'ws')}/sync/events`,
    );
    let hasReceivedVersion = false;

    function handleEnd() {
      if (socket !== newSocket) return;
      socket = null;
      if (hasReceivedVersion) onClose();
    }

    newSocket.onopen = () => newSocket.send(JSON.stringify({ accessToken: getAccessToken() }));
    newSocket.onmessage = (event) => {
      hasReceivedVersion = true;
      onVersion(JSON.parse(event.data));
    };
    newSocket.onerror = handleEnd;
    newSocket.onclose = handleEnd;
    socket = newSocket;
  }

  function closeFeed() {
    const openSocket = socket;
    socket = null;
    openSocket?.close();
  }

  return { openFeed, closeFeed };
}
