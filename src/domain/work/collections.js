/** For child types with one record per parent. */
export const indexByParentId = records =>
  new Map(records.map(record => [record.parentId, record]));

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
