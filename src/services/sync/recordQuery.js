/** Identifies a query by its filters. The page size is not part of its identity. */
export const getQueryKey = ({
  type,
  id,
  parentId,
  authorId,
  from,
  to,
  includeChildren = true,
  isChildless,
}) =>
  [type, id, parentId, authorId, from, to, includeChildren, isChildless].join(
    '|',
  );

/** A record older than the loaded pages is excluded, because it would appear after a gap. */
export const matchesQuery = (record, {id, authorId, from, to}, progress) =>
  (!progress?.hasMore || record.createdSequence >= progress.cursor) &&
  (!id || record.id === id) &&
  (!authorId || record.authorId === authorId) &&
  (!from || Date.parse(record.effectiveAt) >= Date.parse(from)) &&
  (!to || Date.parse(record.effectiveAt) < Date.parse(to));
