function addCallback(callbacks, callback) {
  callbacks.add(callback);
  return () => {
    callbacks.delete(callback);
  };
}

/**
 * Returns a PushGateway that tests and developers drive. A notification is
 * { id, title, body, refType, refId }.
 */
export function createFakePush() {
  const receiveCallbacks = new Set();
  const openCallbacks = new Set();
  const presentedNotifications = [];
  let launchNotification = null;

  function emitReceive(notification) {
    for (const callback of receiveCallbacks) callback(notification);
  }

  /** Simulates a tap. With no subscriber it is a cold start: the next subscriber receives it. */
  function emitOpen(notification) {
    launchNotification = openCallbacks.size === 0 ? notification : null;
    for (const callback of openCallbacks) callback(notification);
  }

  function onOpen(callback) {
    const unsubscribe = addCallback(openCallbacks, callback);
    if (launchNotification) emitOpen(launchNotification);
    return unsubscribe;
  }

  return {
    register: async () => 'fake-push-token',
    onReceive: (callback) => addCallback(receiveCallbacks, callback),
    onOpen,
    async presentNotification(notification) {
      presentedNotifications.push(notification);
    },
    emitReceive,
    emitOpen,
    presentedNotifications,
  };
}
