import {createStore} from 'zustand/vanilla';

/**
 * An in-memory list of items that only an open socket keeps true. An item has an `id`, and is removed
 * after `timeoutMs` or when the socket closes.
 */
export const createExpiringStore = (org, timeoutMs) => {
  const store = createStore(() => ({items: []}));
  const timersById = new Map();

  const removeItem = id => {
    clearTimeout(timersById.get(id));
    if (timersById.delete(id)) {
      store.setState(({items}) => ({
        items: items.filter(item => item.id !== id),
      }));
    }
  };

  /** An item that is already listed only has its timeout restarted. */
  const addItem = item => {
    const isListed = timersById.has(item.id);
    clearTimeout(timersById.get(item.id));
    timersById.set(
      item.id,
      setTimeout(() => removeItem(item.id), timeoutMs),
    );
    if (!isListed) {
      store.setState(({items}) => ({items: [...items, item]}));
    }
  };

  const removeAllItems = () => [...timersById.keys()].forEach(removeItem);

  org.onClose(org.client.realtime.subscribe('close', removeAllItems));
  org.onClose(removeAllItems);

  return {
    store,
    addItem,
    removeItem,
    waitUntilRemoved: id =>
      new Promise(resolve => {
        const checkItem = () => {
          if (!timersById.has(id)) {
            unsubscribe();
            resolve();
          }
        };
        const unsubscribe = store.subscribe(checkItem);
        checkItem();
      }),
  };
};
