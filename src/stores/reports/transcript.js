import {AppError} from '../../domain/appError';
import {unwrapSharedKeys} from '../../services/crypto/sharedKeys';
import {decryptRecord} from '../../services/sync/decryptRecord';

const openSharedKeyring = async (org, report, sharedKeys) => {
  const reportKey = await org.keyring.getKey(report.id);
  try {
    return await unwrapSharedKeys(
      reportKey.aesKey,
      report.subjectId,
      sharedKeys,
    );
  } catch {
    throw new AppError(
      'transcript_unreadable',
      `sharedKeys of reportId ${report.id} cannot be unwrapped`,
    );
  }
};

/**
 * Resolves to `{items, cursor, hasMore}`. Items are decrypted messages, newest first, each with `reactions` and
 * `isChangedAfterReport`. Neither they nor their keys are stored on the phone.
 */
export const fetchTranscriptPage = async (org, report, before) => {
  const {client, orgId} = org;
  const page = await client.api.getTranscript(orgId, report.id, {before});
  const keyring = await openSharedKeyring(org, report, page.sharedKeys);
  const records = await Promise.all(
    page.records.map(record => decryptRecord({keyring, orgId}, record)),
  );
  const items = records
    .filter(record => record.type === 'message')
    .map(message => ({
      ...message,
      isChangedAfterReport: message.sequence > report.sequence,
      reactions: records.filter(
        ({type, parentId, data}) =>
          type === 'reaction' && parentId === message.id && data,
      ),
    }));
  return {items, cursor: page.cursor, hasMore: page.hasMore};
};
