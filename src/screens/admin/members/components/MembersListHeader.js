import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import CommandRow from '../../../../components/CommandRow';
import ListGroup from '../../../../components/ListGroup';
import ListRow from '../../../../components/ListRow';
import Skeleton, {SkeletonBlock} from '../../../../components/Skeleton';
import Text from '../../../../components/Text';
import {SPACING} from '../../../../constants/theme';
import {formatInviteCode} from '../../../../domain/inviteCode';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';
import {useOrg} from '../../../../hooks/useOrg';
import {formatDate} from '../../../../i18n/formatters';

/** The open invites, then the heading of the member list. `invitesRequest` is a result of `useFocusRequest`. */
const MembersListHeader = ({invitesRequest, memberCount}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {invites} = useOrg();
  const {response: openInvites, errorCode, repeatRequest} = invitesRequest;

  const openInvite = invite =>
    navigation.navigate('Invite', {inviteId: invite.id});
  const [createInvite, isCreating] = useAsyncAction(async () =>
    openInvite(await invites.createInvite()),
  );

  return (
    <>
      <ListGroup title={t('admin.invites.title')}>
        {!openInvites && !errorCode && (
          <Skeleton style={styles.skeleton}>
            <SkeletonBlock width={36} height={36} />
            <SkeletonBlock width="50%" />
          </Skeleton>
        )}
        {!openInvites && errorCode && (
          <CommandRow
            tone="warning"
            icon="refresh"
            title={t('admin.invites.loadFailed')}
            subtitle={t('common.tryAgain')}
            onPress={repeatRequest}
          />
        )}
        {openInvites?.map(invite => (
          <ListRow
            key={invite.id}
            tone="blue"
            icon="ticket-confirmation-outline"
            title={formatInviteCode(invite.code)}
            subtitle={t('admin.invites.limits', {
              count: invite.usesLeft,
              date: formatDate(invite.expiresAt),
            })}
            onPress={() => openInvite(invite)}
          />
        ))}
        <CommandRow
          tone="blue"
          icon="plus"
          title={t('onboarding.invite.create')}
          isRunning={isCreating}
          onPress={createInvite}
        />
      </ListGroup>
      <Text
        role="heading"
        variant="labelMedium"
        color="onSurfaceVariant"
        style={styles.heading}>
        {t('common.memberCount', {count: memberCount})}
      </Text>
    </>
  );
};

const styles = StyleSheet.create({
  skeleton: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
  },
  heading: {
    marginTop: SPACING.lg,
    marginBottom: SPACING.sm,
    marginLeft: SPACING.xs,
  },
});

export default MembersListHeader;
