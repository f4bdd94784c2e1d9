import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../../../domain/appError';
import {listReviewers} from '../../../domain/chat/reports';
import {MAX_REPORT_NOTE_LENGTH} from '../../../domain/records/chat';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useDraft} from '../../../hooks/useDraft';
import {useMembers} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {useOverlays} from '../../../hooks/useOverlays';
import {generateId} from '../../../services/crypto/primitives';

const EMPTY_DRAFT = {reason: null, body: ''};

/** `subject` is as for `submitReport`; its `reportedUserId` is null until the user has chosen one. */
export const useReportForm = (subject, onSubmitted) => {
  const {t} = useTranslation();
  const {reports} = useOrg();
  const {showSnackbar} = useOverlays();
  const [id] = useState(generateId);
  const [errorCode, setErrorCode] = useState(null);
  const [draft, setDraft] = useDraft(
    `report:${subject.conversationId ?? subject.recordId}`,
    EMPTY_DRAFT,
  );

  const [submitForm, isSubmitting] = useAsyncAction(
    async () => {
      setErrorCode(null);
      await reports.submitReport({...draft, id, subject});
      setDraft(undefined);
      showSnackbar(t('reports.form.sent'));
      onSubmitted();
    },
    {onError: error => setErrorCode(getErrorCode(error))},
  );

  return {
    ...draft,
    reportedUserId: subject.reportedUserId,
    errorCode,
    isSubmitting,
    hasReviewers:
      listReviewers(useMembers(), subject.reportedUserId).length > 0,
    canSubmit:
      draft.reason !== null &&
      subject.reportedUserId !== null &&
      draft.body.trim().length <= MAX_REPORT_NOTE_LENGTH,
    setFields: fields => setDraft(current => ({...current, ...fields})),
    submitForm,
  };
};
