import {useTranslation} from 'react-i18next';
import Notice from '../../../components/Notice';
import {useMember, useMemberFirstNames} from '../../../hooks/useMembers';

/** States who will read what. `kind` is `direct`, `team` or `content`. */
const DisclosureNotice = ({kind, reportedUserId}) => {
  const {t} = useTranslation();
  const reported = useMember(reportedUserId);
  const getMemberFirstName = useMemberFirstNames();
  const name = reportedUserId
    ? getMemberFirstName(reportedUserId)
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
    <Notice
      icon="lock-open-variant-outline"
      title={t(`reports.disclosure.${kind}.title`, {
        context: reported.role === 'admin' ? 'otherAdmins' : undefined,
      })}
      body={sentences.join(' ')}
    />
  );
};

export default DisclosureNotice;
