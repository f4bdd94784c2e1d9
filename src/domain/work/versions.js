/** A record holds the values of its current version and, in `data.previous`, of the one before. */
export const findDataAtVersion = (record, version) =>
  record?.data && [record.data, record.data.previous][record.version - version];
