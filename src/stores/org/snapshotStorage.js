import times from 'lodash/times';

// Removed members and retired keys accumulate, and Android cannot read an AsyncStorage entry over 2 MB.
const ITEMS_PER_PAGE = 500;

const getPageName = pageIndex => `snapshot-pages/${pageIndex}`;

const slicePage = (items, pageIndex) =>
  items.slice(pageIndex * ITEMS_PER_PAGE, (pageIndex + 1) * ITEMS_PER_PAGE);

/** Stores the snapshot in one transaction, with `members` and `keyGrants` in pages. */
export const saveSnapshotState = (storage, {snapshot, refreshedAtMs}) => {
  const {members, keyGrants, ...fields} = snapshot;
  const pageCount = Math.ceil(
    Math.max(members.length, keyGrants.length) / ITEMS_PER_PAGE,
  );
  const pageEntries = times(pageCount, pageIndex => [
    getPageName(pageIndex),
    {
      members: slicePage(members, pageIndex),
      keyGrants: slicePage(keyGrants, pageIndex),
    },
  ]);
  return storage.setMany({
    ...Object.fromEntries(pageEntries),
    snapshot: {snapshot: fields, refreshedAtMs, pageCount},
  });
};

/** Resolves to `{snapshot, refreshedAtMs}`, or to null when none is stored. */
export const loadSnapshotState = async storage => {
  const entry = await storage.getItem('snapshot');
  // An entry without `pageCount` holds the whole snapshot.
  if (entry?.pageCount === undefined) {
    return entry;
  }
  const pages = await Promise.all(
    times(entry.pageCount, pageIndex =>
      storage.getItem(getPageName(pageIndex)),
    ),
  );
  return {
    snapshot: {
      ...entry.snapshot,
      members: pages.flatMap(page => page.members),
      keyGrants: pages.flatMap(page => page.keyGrants),
    },
    refreshedAtMs: entry.refreshedAtMs,
  };
};
