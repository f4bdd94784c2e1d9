import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {hasEventEnded, isEventActive} from '../../../domain/events/schedule';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCanManage} from '../../../hooks/useCanManage';
import {useConfirmedAction} from '../../../hooks/useConfirmedAction';
import {useOrg} from '../../../hooks/useOrg';
import {useOverlays} from '../../../hooks/useOverlays';
import {formatError} from '../../../i18n/formatters';
import {deleteOrDiscardRecord} from '../../../stores/records/actions';
import {useEventQuota} from './useEventQuota';

/** Returns the action sheet rows that manage `event`. There are none for a user who cannot. */
export const useEventActions = (event, nowMs) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const org = useOrg();
  const {showSnackbar} = useOverlays();
  const canManage = useCanManage(event);
  const quota = useEventQuota(nowMs);

  const getDialogText = actionName => ({
    title: t(`events.detail.${actionName}Title`),
    body: t(`events.detail.${actionName}Body`),
    confirmLabel: t(`events.detail.${actionName}`),
    cancelLabel: t('events.detail.keep'),
  });

  const [cancelEvent] = useConfirmedAction(() => ({
    ...getDialogText('cancel'),
    onConfirm: () => org.events.setCancelled(event.id, true),
  }));

  const [restoreEvent] = useAsyncAction(() =>
    quota.isExhausted
      ? showSnackbar(formatError('event_limit_reached'))
      : org.events.setCancelled(event.id, false),
  );

  const [deleteEvent] = useConfirmedAction(() => ({
    ...getDialogText('delete'),
    onConfirm: async () => {
      navigation.goBack();
      await deleteOrDiscardRecord(org, event.id);
    },
    successMessage: t('events.detail.deleted'),
  }));

  if (!canManage) {
    return [];
  }
  const editAction = {
    icon: 'pencil-outline',
    label: t('events.detail.edit'),
    onPress: () => navigation.navigate('EventForm', {eventId: event.id}),
  };
  // Any other write would replace the failed one, and send or drop its content unasked.
  if (event.syncState === 'failed') {
    return [editAction];
  }
  return [
    editAction,
    isEventActive(event.data, nowMs) && {
      icon: 'calendar-remove-outline',
      label: t('events.detail.cancel'),
      onPress: cancelEvent,
    },
    event.data.isCancelled &&
      !hasEventEnded(event.data, nowMs) && {
        icon: 'calendar-refresh-outline',
        label: t('events.detail.restore'),
        onPress: restoreEvent,
      },
    {
      icon: 'trash-can-outline',
      label: t('events.detail.delete'),
      isDestructive: true,
      onPress: deleteEvent,
    },
  ].filter(Boolean);
};
