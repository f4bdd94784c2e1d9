import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import MemberRow from '../../../components/MemberRow';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useAdapters} from '../../../hooks/useClient';

/** A member who can help, with a button that opens an email to them. */
const ContactRow = ({member, subtitle}) => {
  const {t} = useTranslation();
  const {links} = useAdapters();
  const [composeEmail] = useAsyncAction(() =>
    links.openUrl(`mailto:${member.email}`),
  );

  return (
    <MemberRow
      member={member}
      subtitle={subtitle}
      subtitleLineCount={2}
      trailing={
        <Button
          isCompact
          variant="secondary"
          icon="email-outline"
          label={t('onboarding.storage.email')}
          onPress={composeEmail}
        />
      }
    />
  );
};

export default ContactRow;
