import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import FailedWriteNotice from '../../../../components/FailedWriteNotice';
import IconButton from '../../../../components/IconButton';
import MemberAvatar from '../../../../components/MemberAvatar';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import {RADII, SPACING} from '../../../../constants/theme';
import {useIsNarrowScreen} from '../../../../hooks/useIsNarrowScreen';
import {useMember} from '../../../../hooks/useMembers';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import {formatPeriod} from '../../../../i18n/workFormatters';
import {useDayCountLabel} from '../hooks/useDayCountLabel';
import DecisionButtons from './DecisionButtons';
import LeaveImpact from './LeaveImpact';
import LeaveStatusTag from './LeaveStatusTag';

const FADE_IN = FadeIn.duration(200);

const ApprovalCard = ({request, onDecide}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const member = useMember(request.userId);
  const dayCountLabel = useDayCountLabel(request);
  const isNarrowScreen = useIsNarrowScreen();
  const isSettled = request.status !== 'pending' && !request.unsyncedRecord;
  const openRequest = params =>
    navigation.navigate('LeaveDetail', {requestId: request.id, ...params});

  return (
    <View role="article" style={styles.card}>
      <Touchable
        feedback="opacity"
        onPress={() => openRequest()}
        style={styles.summary}>
        <View style={styles.header}>
          <MemberAvatar userId={request.userId} />
          <View style={styles.member}>
            <Text variant="titleSmall" numberOfLines={2}>
              {member.name}
            </Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t(`work.leave.types.${request.type}`)}
            </Text>
          </View>
          <View style={isNarrowScreen ? styles.dateRow : styles.dateColumn}>
            <Text variant="titleSmall" style={styles.dateText}>
              {formatPeriod(request)}
            </Text>
            <Text
              variant="bodySmall"
              color="onSurfaceVariant"
              style={styles.dateText}>
              {dayCountLabel}
            </Text>
          </View>
        </View>
        {request.reason !== '' && (
          <Text numberOfLines={3}>
            {t('work.quote', {text: request.reason})}
          </Text>
        )}
      </Touchable>
      <LeaveImpact request={request} />
      {request.unsyncedRecord?.syncState === 'failed' && (
        <FailedWriteNotice record={request.unsyncedRecord} />
      )}
      {isSettled ? (
        <Animated.View entering={FADE_IN}>
          <LeaveStatusTag
            request={request}
            variant="labelMedium"
            style={styles.outcome}
          />
        </Animated.View>
      ) : (
        <DecisionButtons isCompact request={request} onDecide={onDecide}>
          <IconButton
            tone="neutral"
            size={40}
            icon="comment-edit-outline"
            label={t('work.decision.addNote')}
            onPress={() => openRequest({focusesNote: true})}
            style={styles.noteButton}
          />
        </DecisionButtons>
      )}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    card: {
      gap: SPACING.md,
      marginVertical: SPACING.xs,
      padding: SPACING.lg,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: RADII.card,
      backgroundColor: colors.surface,
    },
    summary: {gap: SPACING.sm},
    header: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
    member: {flex: 1, alignItems: 'flex-start'},
    dateColumn: {maxWidth: '42%'},
    dateRow: {
      width: '100%',
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: SPACING.sm,
    },
    dateText: {textAlign: 'right'},
    outcome: {
      minHeight: 40,
      justifyContent: 'center',
      borderRadius: RADII.control,
    },
    noteButton: {borderRadius: RADII.control},
  });

export default ApprovalCard;
