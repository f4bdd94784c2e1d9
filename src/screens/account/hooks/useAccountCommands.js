import {useTranslation} from 'react-i18next';
import {DELETION_DELAY_DAYS} from '../../../domain/accountDeletion';
import {useClient, useUser} from '../../../hooks/useClient';
import {useConfirmedAction} from '../../../hooks/useConfirmedAction';
import {joinParagraphs} from '../../../i18n/formatters';

const formatOrgList = orgs => ({
  count: orgs.length,
  names: orgs.map(org => org.name).join(', '),
});

export const useEndOtherSessions = () => {
  const {t} = useTranslation();
  const {session} = useClient();

  return useConfirmedAction(() => ({
    title: t('account.otherPhones.title'),
    body: t('account.otherPhones.body'),
    confirmLabel: t('account.otherPhones.confirm'),
    isDestructive: false,
    onConfirm: session.endOtherSessions,
    successMessage: t('account.otherPhones.done'),
  }));
};

export const useRevokeDriveAccess = () => {
  const {t} = useTranslation();
  const {session, orgList} = useClient();
  const user = useUser();

  return useConfirmedAction(async () => {
    const ownedOrgs = await orgList.loadOwnedOrgs();
    return {
      title: t('account.revoke.title'),
      body: joinParagraphs(
        t('account.revoke.body', formatOrgList(ownedOrgs)),
        ownedOrgs.length > 0 &&
          user.deletionRequestedAt &&
          t('account.folderRemains'),
      ),
      confirmLabel: t('account.revoke.confirm'),
      onConfirm: session.revokeDriveAccess,
      successMessage: t('account.revoke.done'),
    };
  });
};

export const useRequestDeletion = () => {
  const {t} = useTranslation();
  const {session, orgList} = useClient();
  const user = useUser();

  return useConfirmedAction(async () => {
    const ownedOrgs = await orgList.loadOwnedOrgs();
    const isOwner = ownedOrgs.length > 0;
    // A grant that was revoked at Google still counts as `hasDriveAccess`.
    const isAccessRevoked =
      !user.hasDriveAccess ||
      ownedOrgs.some(org => org.disconnectReason === 'access_revoked');
    return {
      title: t('account.deletion.title'),
      body: joinParagraphs(
        isOwner && t('account.deletion.ownedOrgs', formatOrgList(ownedOrgs)),
        t('account.deletion.body', {dayCount: DELETION_DELAY_DAYS}),
        isOwner && isAccessRevoked && t('account.folderRemains'),
        ownedOrgs.some(org => org.plan === 'pro') && t('account.cancelPro'),
      ),
      confirmLabel: t('account.deletion.confirm'),
      onConfirm: () => session.requestDeletion(ownedOrgs.map(org => org.id)),
    };
  });
};
