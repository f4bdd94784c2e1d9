import {
  RECORD_TYPES,
  deriveRecordId,
  parseRecordData,
} from '../../domain/records';
import {encodeRecordData} from '../../services/crypto/envelope';
import {generateId} from '../../services/crypto/primitives';

/** Turns a screen's change into an outbox entry. */
export const createRecordWriter = ({org, outbox, cache, index}) => {
  const {client, orgId, userId} = org;

  const getExpectedVersion = id => {
    const record = index.getRecord(id);
    // A new write replaces failed ones, so it is based on the committed version.
    return record?.syncState === 'failed'
      ? cache.getVersion(id)
      : (record?.version ?? 0);
  };

  const enqueueWrite = write =>
    outbox.enqueueWrite({
      ...write,
      mutationId: generateId(),
      queuedAt: new Date(client.getServerTimeMs()).toISOString(),
    });

  return {
    /**
     * Creates a record, or updates it when `id` (given or derived) exists. The change shows at once.
     * Resolves to the id when the write is in the outbox. An edit form passes the `expectedVersion`
     * that it opened, so that it cannot overwrite a change that arrived meanwhile.
     */
    saveRecord: async ({type, data, attributes, ...fields}) => {
      const {uniqueBy, hasScopeParent} = RECORD_TYPES[type];
      const id =
        fields.id ??
        (uniqueBy
          ? deriveRecordId(orgId, {
              ...fields,
              type,
              authorId: fields.authorId ?? userId,
            })
          : generateId());
      const existing = index.getRecord(id);
      const parentId = existing?.parentId ?? fields.parentId ?? null;
      const validData = parseRecordData(type, data);
      // Throws for oversized data now, while the form still holds it.
      encodeRecordData(validData);
      await enqueueWrite({
        id,
        type,
        parentId,
        scopeId: hasScopeParent
          ? parentId
          : (fields.scopeId ?? index.getRecord(parentId)?.scopeId ?? orgId),
        authorId: existing?.authorId ?? fields.authorId ?? userId,
        effectiveAt: fields.effectiveAt ?? existing?.effectiveAt ?? null,
        expectedVersion: fields.expectedVersion ?? getExpectedVersion(id),
        attributes,
        data: validData,
      });
      return id;
    },

    deleteRecord: async id => {
      const record = index.getRecord(id);
      if (record) {
        await enqueueWrite({
          id,
          type: record.type,
          parentId: record.parentId,
          expectedVersion: getExpectedVersion(id),
          data: null,
        });
      }
    },
  };
};
