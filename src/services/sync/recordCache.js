// 16 records of the maximum size stay below AsyncStorage's 2 MB entry limit.
const RECORDS_PER_PAGE = 16;

const createEmptyProgress = () => ({
  cursor: null,
  accessVersion: null,
  queries: {},
});

/**
 * The committed records on this phone, in memory and in storage pages, with the sync `progress` that
 * describes them. Tombstones stay in memory only, where they stop a late response from restoring a record.
 */
export const createRecordCache = storage => {
  const recordsById = new Map();
  const pageIndexById = new Map();
  const dirtyPageIndexes = new Set();
  let pages = [];
  let progress = createEmptyProgress();

  const assignToPage = (id, pageIndex) => {
    pages[pageIndex] ??= [];
    pages[pageIndex].push(id);
    pageIndexById.set(id, pageIndex);
  };

  const putRecord = record => {
    recordsById.set(record.id, record);
    if (!pageIndexById.has(record.id)) {
      if (record.isDeleted) {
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
          .filter(record => !record.isDeleted),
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
    getRecord: id => recordsById.get(id),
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
          recordsById.set(record.id, record);
          assignToPage(record.id, pageIndex);
        }
      }
    },
    clear: () => {
      recordsById.clear();
      pageIndexById.clear();
      dirtyPageIndexes.clear();
      pages = [];
      progress = createEmptyProgress();
      return storage.clear();
    },
  };
};
