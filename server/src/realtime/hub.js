const MAX_BUFFERED_BYTES = 2 * 1024 * 1024;

export const CLOSE_CODE_SESSION_ENDED = 4401;

/** `text` is a string or its UTF-8 bytes. A slow consumer is dropped; it catches up over REST after it reconnects. */
export const sendText = (socket, text) => {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
    return;
  }
  socket.send(text, {binary: false});
};

/** Routes frames to users' connections on every instance. */
export const createHub = async ({pubSub}) => {
  const connectionsByUserId = new Map();
  const listConnections = userId => connectionsByUserId.get(userId) ?? [];

  await pubSub.subscribe('frames', ({userIds, text}) => {
    const bytes = Buffer.from(text);
    for (const userId of userIds) {
      listConnections(userId).forEach(({socket}) => sendText(socket, bytes));
    }
  });

  await pubSub.subscribe('ended_sessions', ({userId, sessionIds}) => {
    listConnections(userId)
      .filter(({session}) => sessionIds.includes(session.id))
      .forEach(({socket}) => socket.close(CLOSE_CODE_SESSION_ENDED));
  });

  // Frames may have been lost, and a phone catches up when it reconnects.
  await pubSub.subscribe('interrupted', () =>
    [...connectionsByUserId.values()]
      .flat()
      .forEach(({socket}) => socket.terminate()),
  );

  return {
    addConnection: connection => {
      connectionsByUserId.set(connection.userId, [
        ...listConnections(connection.userId),
        connection,
      ]);
    },
    removeConnection: connection => {
      const remaining = listConnections(connection.userId).filter(
        other => other !== connection,
      );
      if (remaining.length > 0) {
        connectionsByUserId.set(connection.userId, remaining);
      } else {
        connectionsByUserId.delete(connection.userId);
      }
    },
    sendToUsers: (userIds, type, payload) => {
      if (userIds.length > 0) {
        const text = JSON.stringify({type, payload});
        pubSub.publish('frames', {userIds, text});
      }
    },
    closeSessions: (userId, sessionIds) =>
      pubSub.publish('ended_sessions', {userId, sessionIds}),
  };
};
