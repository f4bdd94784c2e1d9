import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import {DRIVE_TRASH_URL} from '../../../config/driveLinks';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useClient} from '../../../hooks/useClient';
import {useIsOwner, useOrg, useSnapshot} from '../../../hooks/useOrg';
import {useOverlays} from '../../../hooks/useOverlays';
import {useRecreateOrg} from '../../account/hooks/useOrgCommands';

/** The two buttons of a disconnected organisation. The owner's depend on the cause. */
const StorageActions = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {adapters, session} = useClient();
  const {showSnackbar} = useOverlays();
  const org = useOrg();
  const {disconnectReason} = useSnapshot();
  const isOwner = useIsOwner();

  const [recreateOrg, isRecreating] = useRecreateOrg();
  const [openTrash] = useAsyncAction(() =>
    adapters.links.openUrl(DRIVE_TRASH_URL),
  );
  const [reconnectStorage, isReconnecting] = useAsyncAction(async () => {
    if (isOwner && disconnectReason === 'access_revoked') {
      await session.connectDrive();
    }
    await org.snapshot.checkStorage();
    if (org.snapshot.getSnapshot().status === 'disconnected') {
      showSnackbar(t('onboarding.storage.stillUnavailable'));
    }
  });

  const retry = {
    icon: 'refresh',
    label: t('common.tryAgain'),
    isLoading: isReconnecting,
    onPress: reconnectStorage,
  };
  const reconnect = {
    ...retry,
    icon: 'google-drive',
    label: t('admin.storage.reconnect'),
  };
  const switchOrg = {
    label: t('common.org.switch'),
    onPress: () => navigation.navigate('OrgPicker'),
  };
  const ownerButtonsByReason = {
    access_revoked: [reconnect, switchOrg],
    folder_trashed: [
      reconnect,
      {
        icon: 'open-in-new',
        label: t('admin.storage.openTrash'),
        onPress: openTrash,
      },
    ],
    folder_missing: [
      {
        icon: 'folder-plus-outline',
        label: t('account.recreateOrg.action'),
        isLoading: isRecreating,
        onPress: recreateOrg,
      },
      retry,
    ],
  };
  const [primaryProps, secondaryProps] = isOwner
    ? ownerButtonsByReason[disconnectReason]
    : [retry, switchOrg];

  return (
    <>
      <Button {...primaryProps} />
      <Button variant="text" {...secondaryProps} />
    </>
  );
};

export default StorageActions;
