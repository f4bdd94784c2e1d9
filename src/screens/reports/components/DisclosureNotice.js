import {useTranslation} from 'react-i18next';
import Notice from '../../../components/Notice';
import {getFirstName} from '../../../domain/names';
import {useMember} from '../../../hooks/useMembers';

/** States who will read what. `kind` is `direct`, `team` or `content`. */
const DisclosureNotice = ({kind, reportedUserId, hasReviewers}) => {
  const {t} = useTranslation();
  const reported = useMember(reportedUserId);
  const name = reportedUserId
    ? getFirstName(reported.name)
    : t('reports.disclosure.unchosenMember');
  const sentences = [
    t(`reports.disclosure.${kind}.body`, {name}),
    t(
      reported.role === 'admin'
        ? 'reports.disclosure.adminNotTold'
        : 'reports.disclosure.notTold',
      {name},
    ),
  ];

  return (
    <>
      {!hasReviewers && (
        <Notice
          tone="warning"
          title={t('reports.disclosure.onlyAdmin.title', {name})}
          body={t('reports.disclosure.onlyAdmin.body')}
        />
      )}
      <Notice
        icon="lock-open-variant-outline"
        title={t(`reports.disclosure.${kind}.title`, {
          context: reported.role === 'admin' ? 'otherAdmins' : undefined,
        })}
        body={sentences.join(' ')}
      />
    </>
  );
};

export default DisclosureNotice;
