const EMPTY_LIST = Object.freeze([]);

const compareByCreation = (first, second) =>
  first.createdSequence - second.createdSequence;

const listIndexKeys = ({type, parentId, data, isDeleted}) => {
  if (isDeleted) {
    return [`deleted:${type}:${parentId}`];
  }
  if (!data) {
    return [`unreadable:${type}`];
  }
  return parentId ? [type, `${type}:${parentId}`] : [type];
};

/**
 * The visible records by id, type and parent. Lists are oldest first, and keep their identity
 * until one of their records changes, so a selector re-renders only what changed.
 */
export const createRecordIndex = () => {
  const recordsById = new Map();
  const idsByKey = new Map();
  const listsByKey = new Map();

  const removeRecord = id => {
    const record = recordsById.get(id);
    if (!record) {
      return;
    }
    recordsById.delete(id);
    for (const key of listIndexKeys(record)) {
      idsByKey.get(key).delete(id);
      listsByKey.delete(key);
    }
  };

  const putRecord = record => {
    removeRecord(record.id);
    recordsById.set(record.id, record);
    for (const key of listIndexKeys(record)) {
      idsByKey.set(key, (idsByKey.get(key) ?? new Set()).add(record.id));
      listsByKey.delete(key);
    }
  };

  const getList = key => {
    if (!idsByKey.get(key)?.size) {
      return EMPTY_LIST;
    }
    if (!listsByKey.has(key)) {
      listsByKey.set(
        key,
        [...idsByKey.get(key)]
          .map(id => recordsById.get(id))
          .sort(compareByCreation),
      );
    }
    return listsByKey.get(key);
  };

  return {
    putRecord,
    removeRecord,
    getRecord: id => {
      const record = recordsById.get(id);
      return record?.isDeleted ? undefined : record;
    },
    listRecords: (type, parentId) =>
      getList(parentId ? `${type}:${parentId}` : type),
    listUnreadableRecords: type => getList(`unreadable:${type}`),
    listTombstones: (type, parentId) => getList(`deleted:${type}:${parentId}`),
    clear: () =>
      [recordsById, idsByKey, listsByKey].forEach(map => map.clear()),
  };
};
