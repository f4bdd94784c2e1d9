import {RECORD_TYPES, listRecordFiles} from '../../domain/records';
import {encryptEnvelope} from '../crypto/envelope';

const MAX_ATTEMPT_COUNT = 4;

/** Returns `sendEntry(entry)`, which performs one outbox entry and resolves to the committed API record. */
export const createEntrySender = ({
  api,
  realtime,
  orgId,
  keyring,
  uploadQueue,
  refreshSnapshot,
  onUploadProgress,
}) => {
  const sendDeletion = async entry => {
    try {
      return await api.deleteRecord(orgId, entry.id, entry.mutationId);
    } catch (error) {
      if (error.code === 'not_found') {
        return null;
      }
      throw error;
    }
  };

  // Encryption happens at send time, so a write queued before a key rotation uses the new key.
  const sendWrite = async entry => {
    const files = listRecordFiles(entry);
    await uploadQueue.uploadFiles(files, fraction =>
      onUploadProgress(entry.id, fraction),
    );
    const {keyId, aesKey} = await keyring.getCurrentKey(entry.scopeId);
    const write = {
      type: entry.type,
      parentId: entry.parentId,
      authorId: entry.authorId,
      effectiveAt: entry.effectiveAt,
      expectedVersion: entry.expectedVersion,
      mutationId: entry.mutationId,
      attributes: entry.attributes,
      mediaRefs: files.map(file => file.ref),
      keyId,
      envelope: await encryptEnvelope(aesKey, orgId, entry),
    };
    const {realtimeEvent} = RECORD_TYPES[entry.type];
    return realtimeEvent && realtime.isOpen()
      ? realtime.sendRequest(realtimeEvent, {orgId, recordId: entry.id, write})
      : api.putRecord(orgId, entry.id, write);
  };

  const RECOVERY_BY_ERROR_CODE = {
    stale_key: refreshSnapshot,
    media_missing: entry => uploadQueue.markNotUploaded(listRecordFiles(entry)),
  };

  const sendWriteWithRecovery = async (entry, attemptCount = 1) => {
    try {
      return await sendWrite(entry);
    } catch (error) {
      if (
        !RECOVERY_BY_ERROR_CODE[error.code] ||
        attemptCount === MAX_ATTEMPT_COUNT
      ) {
        throw error;
      }
      await RECOVERY_BY_ERROR_CODE[error.code](entry);
      return sendWriteWithRecovery(entry, attemptCount + 1);
    }
  };

  return entry =>
    entry.data ? sendWriteWithRecovery(entry) : sendDeletion(entry);
};
