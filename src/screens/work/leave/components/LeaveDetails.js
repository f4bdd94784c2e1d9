import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../../components/Button';
import FailedWriteNotice from '../../../../components/FailedWriteNotice';
import OrgAppBar from '../../../../components/OrgAppBar';
import Screen from '../../../../components/Screen';
import Text from '../../../../components/Text';
import TextField from '../../../../components/TextField';
import {SPACING} from '../../../../constants/theme';
import {canCancelLeave} from '../../../../domain/leave';
import {MAX_WORK_NOTE_LENGTH} from '../../../../domain/records/work';
import {useConfirmedAction} from '../../../../hooks/useConfirmedAction';
import {useDiscardGuard} from '../../../../hooks/useDiscardGuard';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import {useMember} from '../../../../hooks/useMembers';
import {useCanWrite, useIsAdmin, useOrg} from '../../../../hooks/useOrg';
import {joinDetails} from '../../../../i18n/formatters';
import {formatPeriod} from '../../../../i18n/workFormatters';
import AppBarAction from '../../components/AppBarAction';
import {useToday} from '../../hooks/useToday';
import {useDayCountLabel} from '../hooks/useDayCountLabel';
import DecisionButtons from './DecisionButtons';
import LeaveImpactGroup from './LeaveImpactGroup';
import LeaveStatusTag from './LeaveStatusTag';
import LeaveTimeline from './LeaveTimeline';
import LeaveTypeIcon from './LeaveTypeIcon';

const LeaveDetails = ({request, focusesNote = false}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {userId, work} = useOrg();
  const isAdmin = useIsAdmin();
  const canWrite = useCanWrite();
  const {today} = useToday();
  const member = useMember(request.userId);
  const isShortScreen = useIsShortScreen();
  const dayCountLabel = useDayCountLabel(request);
  const [note, setNote] = useState('');
  const isPending = request.status === 'pending';
  const canDecide = isPending && isAdmin && !request.unsyncedRecord;
  const canEdit = isPending && canWrite && request.userId === userId;
  const hasFailedWrite = request.unsyncedRecord?.syncState === 'failed';
  const canCancel =
    canWrite &&
    !hasFailedWrite &&
    canCancelLeave(request, {userId, isAdmin, today});
  useDiscardGuard(canDecide && note.trim() !== '');

  const [cancelLeave] = useConfirmedAction(() => ({
    title: t('work.leave.cancelTitle'),
    body: t('work.leave.cancelBody'),
    confirmLabel: t('work.leave.cancel'),
    cancelLabel: t('common.keep'),
    onConfirm: () => work.cancelLeave(request),
  }));

  return (
    <Screen
      isScrollable
      header={
        <OrgAppBar
          title={t('work.leave.detailTitle')}
          subtitle={request.userId !== userId && member.name}>
          {canEdit && (
            <AppBarAction
              variant="secondary"
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() => navigation.navigate('LeaveRequest', {request})}
            />
          )}
        </OrgAppBar>
      }
      footer={canDecide && <DecisionButtons request={request} note={note} />}>
      <View style={styles.summary}>
        {!isShortScreen && <LeaveTypeIcon type={request.type} size={64} />}
        <View>
          <Text isCentered role="heading" variant="headlineSmall">
            {formatPeriod(request)}
          </Text>
          <Text isCentered color="onSurfaceVariant">
            {joinDetails(t(`work.leave.types.${request.type}`), dayCountLabel)}
          </Text>
        </View>
        <LeaveStatusTag request={request} />
      </View>
      {hasFailedWrite && <FailedWriteNotice record={request.unsyncedRecord} />}
      <LeaveTimeline request={request} />
      {canDecide && (
        <>
          <LeaveImpactGroup request={request} />
          <TextField
            multiline
            autoFocus={focusesNote}
            label={t('work.decision.note')}
            maxLength={MAX_WORK_NOTE_LENGTH}
            value={note}
            onChangeText={setNote}
          />
        </>
      )}
      {canCancel && (
        <Button
          variant="outlined"
          label={t('work.leave.cancel')}
          onPress={cancelLeave}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm},
});

export default LeaveDetails;
