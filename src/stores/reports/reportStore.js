import {createStore} from 'zustand/vanilla';
import {canModifyMessage} from '../../domain/chat/messages';
import {buildExcerpts, listReviewers} from '../../domain/chat/reports';
import {
  KEY_BYTES,
  generateId,
  generateRandomBytes,
} from '../../services/crypto/primitives';
import {wrapSharedKeys} from '../../services/crypto/sharedKeys';
import {fetchTranscriptPage} from './transcript';

/** Reports need a connection. `revision` changes when any may have changed, and screens then fetch them again. */
export const createReportStore = org => {
  const {client, orgId, userId, keyring, records} = org;
  const {api} = client;
  const store = createStore(() => ({openCount: 0, revision: 0}));

  const invalidateReports = () =>
    store.setState(({revision}) => ({revision: revision + 1}));

  const saveNote = (reportId, data) =>
    records.saveRecord({type: 'report_note', parentId: reportId, data});

  const listModifiableRecords = ({recordId, conversationId, reportedUserId}) =>
    recordId
      ? [records.getRecord(recordId)]
      : records
          .listRecords('message', conversationId)
          .filter(message =>
            canModifyMessage(message, reportedUserId, client.getServerTimeMs()),
          );

  const createReport = async (id, subject) => {
    const {conversationId, reportedUserId} = subject;
    const keyBytes = generateRandomBytes(KEY_BYTES);
    const reviewerIds = listReviewers(
      org.members.store.getState().members,
      reportedUserId,
    ).map(reviewer => reviewer.userId);
    const {grants} = await keyring.wrapKeyForMembers(
      {keyId: id, scopeId: id, keyBytes},
      [...new Set([userId, ...reviewerIds])],
    );
    const sharedKeys =
      conversationId &&
      (await wrapSharedKeys(
        keyBytes,
        conversationId,
        await keyring.listScopeKeys(conversationId),
      ));
    const report = await api.createReport(orgId, {
      ...subject,
      id,
      grants,
      sharedKeys,
    });
    // The snapshot holds the grant for the key that encrypts the note.
    await org.snapshot.refreshSnapshot();
    return report;
  };

  const shareReportKey = async ({reportId, userIds}) => {
    const key = await keyring.getKey(reportId);
    const wrapped = key && (await keyring.wrapKeyForMembers(key, userIds));
    if (wrapped?.grants.length > 0) {
      await api.addReportGrants(orgId, reportId, wrapped.grants);
    }
  };

  return {
    store,

    /**
     * `subject` is `{reportedUserId}` plus `conversationId` or `recordId`. A form passes the same `id` on every
     * attempt, so that a lost acknowledgement makes one report. Resolves to the report.
     */
    submitReport: async ({id = generateId(), subject, reason, body = ''}) => {
      const excerptsByRecordId = buildExcerpts(listModifiableRecords(subject));
      const report = await createReport(id, subject);
      await saveNote(id, {kind: 'reason', reason, body, excerptsByRecordId});
      return report;
    },

    startReview: async reportId => {
      await api.setReportStatus(orgId, reportId, 'reviewing');
      invalidateReports();
    },

    closeReport: async (reportId, outcome) => {
      await api.setReportStatus(orgId, reportId, 'closed');
      await saveNote(reportId, {kind: 'outcome', body: outcome});
      invalidateReports();
    },

    /** `filters` is `{role?, status?, id?}`. Resolves to `{items, cursor, hasMore}`; the notes enter `org.records`. */
    fetchReportPage: async (filters, before) => {
      const page = await api.listReports(orgId, {...filters, before});
      await records.applyRecords(page.notes, 'page');
      return {
        items: page.reports,
        cursor: page.reports.at(-1)?.sequence,
        hasMore: page.hasMore,
      };
    },

    fetchTranscriptPage: (report, before) =>
      fetchTranscriptPage(org, report, before),

    synchronize: async () => {
      const {openCount, missingGrants} = await api.getReportSummary(orgId);
      store.setState({openCount});
      invalidateReports();
      await Promise.all(missingGrants.map(shareReportKey));
    },
  };
};
