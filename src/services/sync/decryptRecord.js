import {RECORD_TYPES, parseRecordData} from '../../domain/records';
import {decryptEnvelope} from '../crypto/envelope';

/**
 * Replaces the `envelope` of an API record with validated `data`. When that is impossible, `data` is null
 * and `unreadableReason` is `damaged` (the drive file), `no_key` or `invalid`.
 */
export const decryptRecord = async ({keyring, orgId}, apiRecord) => {
  const {envelope, ...metadata} = apiRecord;
  const markUnreadable = unreadableReason => ({
    ...metadata,
    data: null,
    unreadableReason,
  });
  if (metadata.isDeleted) {
    return {...metadata, data: null};
  }
  if (!envelope) {
    return markUnreadable('damaged');
  }
  const key = await keyring.getKey(metadata.keyId);
  if (!key) {
    return markUnreadable('no_key');
  }
  const isScopeValid =
    key.scopeId === metadata.scopeId &&
    (!RECORD_TYPES[metadata.type]?.hasScopeParent ||
      key.scopeId === metadata.parentId);
  if (!isScopeValid) {
    return markUnreadable('invalid');
  }
  try {
    return {
      ...metadata,
      data: parseRecordData(
        metadata.type,
        await decryptEnvelope(key.aesKey, orgId, apiRecord),
      ),
    };
  } catch {
    return markUnreadable('invalid');
  }
};
