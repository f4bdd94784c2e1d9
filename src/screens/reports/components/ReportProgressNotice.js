import {useTranslation} from 'react-i18next';
import Notice from '../../../components/Notice';
import {listReviewers} from '../../../domain/chat/reports';
import {useMembers} from '../../../hooks/useMembers';

const TONE_BY_STAGE = {
  noReviewer: 'warning',
  open: 'info',
  reviewing: 'info',
  closed: 'success',
};

/** Tells a member who cannot act on the report what happens next. */
const ReportProgressNotice = ({report}) => {
  const {t} = useTranslation();
  const reviewers = listReviewers(useMembers(), report.reportedUserId);
  const stage =
    report.status !== 'closed' && reviewers.length === 0
      ? 'noReviewer'
      : report.status;

  return (
    <Notice
      tone={TONE_BY_STAGE[stage]}
      title={t(`reports.progress.${stage}.title`)}
      body={t(`reports.progress.${stage}.body`, {context: report.subjectType})}
    />
  );
};

export default ReportProgressNotice;
