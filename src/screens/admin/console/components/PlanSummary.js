import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../../components/Button';
import Text from '../../../../components/Text';
import {FREE_UPCOMING_EVENT_LIMIT} from '../../../../constants/limits';
import {RADII, SPACING} from '../../../../constants/theme';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {useSnapshot} from '../../../../hooks/useOrg';
import {useServerTime} from '../../../../hooks/useServerTime';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import {useEventQuota} from '../../../events/hooks/useEventQuota';

const PlanSummary = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const plan = useSnapshot(snapshot => snapshot.plan);
  const {usedCount: eventCount} = useEventQuota(useServerTime());
  const isFree = plan === 'free';

  return (
    <View style={[styles.summary, !isLargeText && styles.row]}>
      <View style={[styles.usage, !isLargeText && styles.rowUsage]}>
        <Text variant="bodySmall" color="onSecondaryContainer">
          <Text variant="labelMedium">{t(`admin.plan.${plan}.name`)}</Text>
          {' · '}
          {t(`admin.plan.${plan}.usage`, {
            eventCount,
            limit: FREE_UPCOMING_EVENT_LIMIT,
          })}
        </Text>
        {isFree && (
          <View style={styles.meter}>
            {Array.from({length: FREE_UPCOMING_EVENT_LIMIT}, (_, index) => (
              <View
                key={index}
                style={[
                  styles.segment,
                  index < eventCount && styles.usedSegment,
                ]}
              />
            ))}
          </View>
        )}
      </View>
      <Button
        isCompact
        variant={isFree ? 'primary' : 'outlined'}
        label={t(`admin.plan.${plan}.action`)}
        onPress={() => navigation.navigate('Upgrade')}
      />
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    summary: {gap: SPACING.lg},
    row: {flexDirection: 'row', alignItems: 'center'},
    usage: {gap: 6},
    rowUsage: {flex: 1},
    meter: {flexDirection: 'row', gap: SPACING.xs},
    segment: {
      flex: 1,
      height: 6,
      borderRadius: RADII.pill,
      backgroundColor: colors.background,
    },
    usedSegment: {backgroundColor: colors.primaryFixed},
  });

export default PlanSummary;
