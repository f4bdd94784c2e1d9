import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import MemberRow from '../../../components/MemberRow';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useAdapters} from '../../../hooks/useClient';
import {useIsNarrowScreen} from '../../../hooks/useIsNarrowScreen';

/** A member who can help, with a button that opens an email to them. */
const ContactRow = ({member, subtitle}) => {
  const {t} = useTranslation();
  const {links} = useAdapters();
  const isNarrow = useIsNarrowScreen();
  const [composeEmail] = useAsyncAction(() =>
    links.openUrl(`mailto:${member.email}`),
  );
  const buttonProps = {
    icon: 'email-outline',
    label: t('onboarding.storage.email'),
    onPress: composeEmail,
  };

  return (
    <MemberRow
      member={member}
      subtitle={subtitle}
      subtitleLineCount={2}
      trailing={
        isNarrow ? (
          <IconButton tone="neutral" {...buttonProps} />
        ) : (
          <Button isCompact variant="secondary" {...buttonProps} />
        )
      }
    />
  );
};

export default ContactRow;
