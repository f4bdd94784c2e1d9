import {useTranslation} from 'react-i18next';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import {buildInviteLink} from '../../../domain/inviteCode';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useConfirmedAction} from '../../../hooks/useConfirmedAction';
import {useCopyText} from '../../../hooks/useCopyText';
import {useOrg} from '../../../hooks/useOrg';
import {useOverlays} from '../../../hooks/useOverlays';
import {formatDate} from '../../../i18n/formatters';

const EXPIRY_DAY_COUNTS = [1, 7, 30];
const USE_COUNTS = [1, 10, 50, 250, 1000];

const InviteSettings = ({invite}) => {
  const {t} = useTranslation();
  const {invites} = useOrg();
  const {showActionSheet} = useOverlays();
  const copyText = useCopyText();
  const [updateInvite] = useAsyncAction(limits =>
    invites.updateInvite(invite.id, limits),
  );

  const [revokeInvite] = useConfirmedAction(() => ({
    title: t('onboarding.invite.revokeTitle'),
    body: t('onboarding.invite.revokeBody'),
    confirmLabel: t('onboarding.invite.revoke'),
    onConfirm: () => invites.revokeInvite(invite.id),
  }));

  const chooseExpiry = () =>
    showActionSheet({
      title: t('onboarding.invite.expires'),
      actions: EXPIRY_DAY_COUNTS.map(count => ({
        label: t('onboarding.invite.expiresIn', {count}),
        onPress: () => updateInvite({expiresInDays: count}),
      })),
    });

  const chooseUseCount = () =>
    showActionSheet({
      title: t('onboarding.invite.usesLeft'),
      actions: USE_COUNTS.map(count => ({
        label: t('onboarding.invite.useCount', {count}),
        isSelected: count === invite.usesLeft,
        onPress: () => updateInvite({usesLeft: count}),
      })),
    });

  return (
    <ListGroup>
      <ListRow
        tone="indigo"
        icon="clock-outline"
        title={t('onboarding.invite.expires')}
        value={formatDate(invite.expiresAt)}
        onPress={chooseExpiry}
      />
      <ListRow
        tone="teal"
        icon="account-multiple-outline"
        title={t('onboarding.invite.usesLeft')}
        value={t('onboarding.invite.useCount', {count: invite.usesLeft})}
        onPress={chooseUseCount}
      />
      <ListRow
        tone="blue"
        icon="link-variant"
        title={t('onboarding.invite.copyLink')}
        hasChevron={false}
        onPress={() => copyText(buildInviteLink(invite.code))}
      />
      <ListRow
        isDestructive
        icon="link-variant-off"
        title={t('onboarding.invite.revoke')}
        onPress={revokeInvite}
      />
    </ListGroup>
  );
};

export default InviteSettings;
