import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useClient, useUser} from '../../../hooks/useClient';
import {useConfirmedAction} from '../../../hooks/useConfirmedAction';
import {useSnapshot} from '../../../hooks/useOrg';
import {joinParagraphs} from '../../../i18n/formatters';
import {generateId} from '../../../services/crypto/primitives';

/** `summary` is the organisation's snapshot or list entry. An owner is told what to do instead. */
export const useLeaveOrg = summary => {
  const {t} = useTranslation();
  const {orgList} = useClient();
  const user = useUser();

  return useConfirmedAction(() =>
    summary.ownerId === user.id
      ? {
          title: t('account.leave.ownerTitle', {name: summary.name}),
          body: t('errors.owner_required'),
          confirmLabel: t('account.acknowledge'),
          cancelLabel: null,
          isDestructive: false,
        }
      : {
          title: t('account.leave.title', {name: summary.name}),
          body: t('account.leave.body'),
          confirmLabel: t('account.leave.confirm'),
          onConfirm: () => orgList.leaveOrg(summary.id),
        },
  );
};

export const useDeleteOrg = () => {
  const {t} = useTranslation();
  const {orgList} = useClient();
  const {id, name, plan, disconnectReason} = useSnapshot();

  return useConfirmedAction(() => ({
    title: t('account.deleteOrg.title', {name}),
    body: joinParagraphs(
      t('account.deleteOrg.body'),
      disconnectReason === 'access_revoked' && t('account.folderRemains'),
      plan === 'pro' && t('account.cancelPro'),
    ),
    confirmLabel: t('account.deleteOrg.confirm'),
    onConfirm: () => orgList.deleteOrg(id),
  }));
};

export const useRecreateOrg = () => {
  const {t} = useTranslation();
  const {orgList} = useClient();
  const {id, name, plan} = useSnapshot();
  const [newOrgId] = useState(generateId);

  return useConfirmedAction(() => ({
    title: t('account.recreateOrg.title', {name}),
    body: joinParagraphs(
      t('account.recreateOrg.body'),
      plan === 'pro' && t('account.recreateOrg.keepsPro'),
    ),
    confirmLabel: t('account.recreateOrg.confirm'),
    onConfirm: () =>
      orgList.createOrg({name, orgId: newOrgId, replacedOrgId: id}),
  }));
};
