/** For child types with one record per parent. */
export const indexByParentId = records =>
  new Map(records.map(record => [record.parentId, record]));

/** Returns the first of `records` that is pending or failed. Undefined items are skipped. */
export const findUnsyncedRecord = records =>
  records.find(record => record && record.syncState !== 'synced');

/** Undefined for an unsent write, whose version is only a prediction. */
export const getCommittedVersion = ({syncState, version}) =>
  syncState === 'synced' ? version : undefined;

export const groupByUserId = items => {
  const itemsByUserId = new Map();
  for (const item of items) {
    if (!itemsByUserId.has(item.userId)) {
      itemsByUserId.set(item.userId, []);
    }
    itemsByUserId.get(item.userId).push(item);
  }
  return itemsByUserId;
};

export const toggleItem = (items, item) =>
  items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
