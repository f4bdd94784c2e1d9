import {keepsTombstones} from '../../domain/records';

// 16 records of the maximum size stay below AsyncStorage's 2 MB entry limit.
const RECORDS_PER_PAGE = 16;

const createEmptyProgress = () => ({
  cursor: null,
  accessVersion: null,
  queries: {},
});

// A message's `parentId` names its key scope, not a record.
const hasParentRecord = ({parentId, scopeId}) =>
  Boolean(parentId) && parentId !== scopeId;

const isStorable = ({isDeleted, type}) => !isDeleted || keepsTombstones(type);

/**
 * The committed records on this phone, in memory and in storage pages, with the sync `progress` that
 * describes them. Tombstones stop a late response from restoring a record, and stay in memory only unless
 * their type keeps them.
 */
export const createRecordCache = storage => {
  const recordsById = new Map();
  const pageIndexById = new Map();
  const childIdsByParentId = new Map();
  const dirtyPageIndexes = new Set();
  let pages = [];
  let progress = createEmptyProgress();

  const assignToPage = (id, pageIndex) => {
    pages[pageIndex] ??= [];
    pages[pageIndex].push(id);
    pageIndexById.set(id, pageIndex);
  };

  const indexRecord = record => {
    recordsById.set(record.id, record);
    if (hasParentRecord(record)) {
      const childIds = childIdsByParentId.get(record.parentId) ?? new Set();
      childIdsByParentId.set(record.parentId, childIds.add(record.id));
    }
  };

  const isDeletedWithParent = record => {
    const parent = hasParentRecord(record) && recordsById.get(record.parentId);
    return Boolean(parent?.isDeleted) && record.sequence < parent.sequence;
  };

  const putRecord = record => {
    indexRecord(record);
    if (!pageIndexById.has(record.id)) {
      if (!isStorable(record)) {
        return;
      }
      assignToPage(
        record.id,
        pages.at(-1)?.length < RECORDS_PER_PAGE
          ? pages.length - 1
          : pages.length,
      );
    }
    dirtyPageIndexes.add(pageIndexById.get(record.id));
  };

  /**
   * Deletes the descendants of a cached tombstone and returns their ids. They keep their version,
   * so that their own tombstones, which only the change feed delivers, still count as changes.
   */
  const deleteDescendants = ({id, sequence}) =>
    [...(childIdsByParentId.get(id) ?? [])]
      .map(childId => recordsById.get(childId))
      .filter(child => !child.isDeleted && isDeletedWithParent(child))
      .flatMap(child => {
        const tombstone = {...child, isDeleted: true, sequence};
        putRecord(tombstone);
        return [child.id, ...deleteDescendants(tombstone)];
      });

  /** Stores the changed pages and the progress in one transaction. */
  const saveChanges = async () => {
    const pageIndexes = [...dirtyPageIndexes];
    dirtyPageIndexes.clear();
    const pageEntries = pageIndexes.map(pageIndex => [
      `pages/${pageIndex}`,
      {
        pageIndex,
        records: pages[pageIndex]
          .map(id => recordsById.get(id))
          .filter(isStorable),
      },
    ]);
    try {
      await storage.setMany({...Object.fromEntries(pageEntries), progress});
    } catch (error) {
      pageIndexes
        .filter(pageIndex => pages[pageIndex])
        .forEach(pageIndex => dirtyPageIndexes.add(pageIndex));
      throw error;
    }
  };

  return {
    putRecord,
    saveChanges,
    deleteDescendants,
    isDeletedWithParent,
    getRecord: id => recordsById.get(id),
    /** The `expectedVersion` of a write to the record: 0 when it is deleted or not cached. */
    getVersion: id => {
      const record = recordsById.get(id);
      return record && !record.isDeleted ? record.version : 0;
    },
    listIds: () => [...recordsById.keys()],
    countStoredRecords: () => pageIndexById.size,
    getProgress: () => progress,
    updateProgress: changes => {
      progress = {...progress, ...changes};
    },
    load: async () => {
      progress = (await storage.getItem('progress')) ?? progress;
      for (const {pageIndex, records} of await storage
        .getNamespace('pages')
        .getAllValues()) {
        for (const record of records) {
          indexRecord(record);
          assignToPage(record.id, pageIndex);
        }
      }
    },
    clear: () => {
      recordsById.clear();
      pageIndexById.clear();
      childIdsByParentId.clear();
      dirtyPageIndexes.clear();
      pages = [];
      progress = createEmptyProgress();
      return storage.clear();
    },
  };
};
