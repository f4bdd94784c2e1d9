import {createSerialQueue, runInBackground} from '../../services/concurrency';
import {decryptRecord} from '../../services/sync/decryptRecord';
import {createExpiringStore} from './expiringStore';

// Covers a server instance that stops between the relay and the commit, and so sends no retraction.
const COMMIT_TIMEOUT_MS = 30_000;

/** Incoming messages that the server has relayed but not yet committed. They are never cached. */
export const createRelayStore = org => {
  const relayed = createExpiringStore(org, COMMIT_TIMEOUT_MS);
  // Decryption is asynchronous, and a removal must not overtake the message that it removes.
  const enqueueTask = createSerialQueue();

  const addMessage = async ({orgId, recordId, conversationId, ...fields}) => {
    const message = await decryptRecord(org, {
      ...fields,
      id: recordId,
      type: 'message',
      parentId: conversationId,
      scopeId: conversationId,
    });
    if (message.data && !org.records.getRecord(recordId)) {
      relayed.addItem(message);
    }
  };

  const removeMessage = id =>
    runInBackground(enqueueTask(() => relayed.removeItem(id)));

  org.subscribeToPush('message.send', payload =>
    runInBackground(enqueueTask(() => addMessage(payload))),
  );
  org.subscribeToPush('message.retracted', ({recordId}) =>
    removeMessage(recordId),
  );
  org.records.subscribeToCommits(changes =>
    changes
      .filter(({record}) => record.type === 'message')
      .forEach(({record}) => removeMessage(record.id)),
  );
  // Commits set the order, so an answer waits for the commits of the messages that its author has seen.
  org.records.setSendBarrier(({parentId}) =>
    Promise.all(
      relayed.store
        .getState()
        .items.filter(message => message.parentId === parentId)
        .map(message => relayed.waitUntilRemoved(message.id)),
    ),
  );

  return {store: relayed.store, waitUntilSettled: relayed.waitUntilRemoved};
};
