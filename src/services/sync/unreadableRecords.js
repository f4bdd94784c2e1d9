import {RECORD_TYPES} from '../../domain/records';

const MAX_RELOAD_COUNT = 20;

/**
 * Returns `reloadUnreadableRecords()`. The cache keeps no ciphertext, so a record is fetched again when its
 * key has arrived. A damaged one is fetched once more per launch, because Drive's refusal may have been temporary.
 */
export const createUnreadableRecordReloader = ({
  index,
  keyring,
  reloadRecord,
}) => {
  const reloadedMutationIds = new Set();

  const isRecoverable = ({unreadableReason, keyId, mutationId}) =>
    !reloadedMutationIds.has(mutationId) &&
    (unreadableReason === 'damaged' ||
      (unreadableReason === 'no_key' && keyring.hasGrant(keyId)));

  return () =>
    Promise.all(
      Object.keys(RECORD_TYPES)
        .flatMap(index.listUnreadableRecords)
        .filter(isRecoverable)
        .slice(0, MAX_RELOAD_COUNT)
        .map(async record => {
          await reloadRecord(record);
          reloadedMutationIds.add(record.mutationId);
        }),
    );
};
