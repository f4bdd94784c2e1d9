/**
 * Every write that a phone accepted, by record id. A value is a record's body or emoji, or null for a deletion.
 * Only its author writes a record, so its last write decides what it must hold.
 */
export const createLedger = () => {
  const recordsById = new Map();

  /** Marks the writes in `outboxEntries` as ones that may or may not have been committed. */
  const abandonWrites = outboxEntries => {
    for (const {id} of outboxEntries) {
      const count = outboxEntries.filter(entry => entry.id === id).length;
      for (const write of recordsById.get(id).writes.slice(-count)) {
        write.isAbandoned = true;
      }
    }
  };

  return {
    abandonWrites,
    getRecord: id => recordsById.get(id),
    listRecords: () => [...recordsById.values()],
    /** `readerIds` is undefined when every member may read the record. */
    addWrite: ({id, type, parentId, readerIds}, value) => {
      if (!recordsById.has(id)) {
        recordsById.set(id, {id, type, parentId, readerIds, writes: []});
      }
      recordsById.get(id).writes.push({value, isAbandoned: false});
    },
  };
};

/** The value of the record's last required write, and those of the abandoned writes after it. */
export const listAllowedValues = ({writes}) => {
  const states = [{value: null, isAbandoned: false}, ...writes];
  return states
    .slice(states.findLastIndex(state => !state.isAbandoned))
    .map(state => state.value);
};
