import {useTranslation} from 'react-i18next';
import CommandRow from '../../components/CommandRow';
import ListGroup from '../../components/ListGroup';
import {useUser} from '../../hooks/useClient';
import {useOrgSummary} from '../../hooks/useOrgSummary';
import {useSignOut} from '../../hooks/useSignOut';
import DeletionNotice from './components/DeletionNotice';
import {
  useEndOtherSessions,
  useRequestDeletion,
  useRevokeDriveAccess,
} from './hooks/useAccountCommands';
import {useLeaveOrg} from './hooks/useOrgCommands';

/** The last group of Profile. It needs a signed-in user, but no open organisation. */
const AccountActions = () => {
  const {t} = useTranslation();
  const user = useUser();
  const summary = useOrgSummary();
  const signOut = useSignOut();
  const [endOtherSessions, isEndingSessions] = useEndOtherSessions();
  const [leaveOrg, isLeaving] = useLeaveOrg(summary);
  const [revokeDriveAccess, isRevoking] = useRevokeDriveAccess();
  const [requestDeletion, isRequesting] = useRequestDeletion();

  return (
    <>
      <ListGroup>
        <CommandRow
          icon="logout"
          title={t('profile.signOut')}
          onPress={signOut}
        />
        <CommandRow
          icon="cellphone-remove"
          title={t('account.otherPhones.action')}
          isRunning={isEndingSessions}
          onPress={endOtherSessions}
        />
        {summary && (
          <CommandRow
            isDestructive
            icon="door-open"
            title={t('account.leave.action')}
            isRunning={isLeaving}
            onPress={leaveOrg}
          />
        )}
        {user.hasDriveAccess && (
          <CommandRow
            isDestructive
            icon="folder-remove-outline"
            title={t('account.revoke.action')}
            isRunning={isRevoking}
            onPress={revokeDriveAccess}
          />
        )}
        {!user.deletionRequestedAt && (
          <CommandRow
            isDestructive
            icon="trash-can-outline"
            title={t('account.deletion.action')}
            isRunning={isRequesting}
            onPress={requestDeletion}
          />
        )}
      </ListGroup>
      <DeletionNotice />
    </>
  );
};

export default AccountActions;
