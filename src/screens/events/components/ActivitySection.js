import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import DamagedRecordsNotice from '../../../components/DamagedRecordsNotice';
import PagingFooter from '../../../components/PagingFooter';
import SectionHeader from '../../../components/SectionHeader';
import Text from '../../../components/Text';
import {FREE_ACTIVITY_LIMIT} from '../../../constants/limits';
import {RADII, SPACING} from '../../../constants/theme';
import {sortActivities} from '../../../domain/events/activityOrder';
import {useCanWrite} from '../../../hooks/useOrg';
import {useEventActivities} from '../../activities/hooks/useEventActivities';
import UpgradePrompt from '../../billing/components/UpgradePrompt';
import ActivityList from './ActivityList';
import {TEMPLATE_ICON_SIZE} from './ActivityRow';
import EmptySection from './EmptySection';
import {RowsSkeleton} from './EventSkeletons';

const ActivitySection = ({event}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isEditable = useCanWrite() && !event.data.isCancelled;
  const {query, quota} = useEventActivities(event.id);
  const activities = useMemo(
    () => sortActivities(query.records, event.data.activityIds),
    [event.data.activityIds, query.records],
  );
  const openBuilder = () =>
    navigation.navigate('ActivityBuilder', {eventId: event.id});

  const renderEmptyState = () => {
    if (query.isLoading) {
      return (
        <RowsSkeleton
          imageSize={TEMPLATE_ICON_SIZE}
          imageRadius={RADII.control}
        />
      );
    }
    return query.errorCode ? (
      <PagingFooter query={query} />
    ) : (
      <EmptySection
        icon="gamepad-variant-outline"
        tone="purple"
        title={t('events.activities.emptyTitle')}
        subtitle={isEditable && t('events.activities.emptyBody')}
        onPress={isEditable ? openBuilder : undefined}
      />
    );
  };

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('events.activities.title')}
        action={
          isEditable &&
          !quota.isExhausted && {
            icon: 'plus',
            label: t('events.activities.add'),
            'aria-label': t('events.activities.addLabel'),
            onPress: openBuilder,
          }
        }>
        {quota.isLimited && quota.usedCount > 0 && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {t('events.activities.quota', {
              count: quota.usedCount,
              limit: FREE_ACTIVITY_LIMIT,
            })}
          </Text>
        )}
      </SectionHeader>
      <DamagedRecordsNotice query={{type: 'activity', parentId: event.id}} />
      {activities.length > 0 ? (
        <ActivityList
          event={event}
          activities={activities}
          canHost={isEditable}
        />
      ) : (
        renderEmptyState()
      )}
      {isEditable && quota.isExhausted && <UpgradePrompt limit="activities" />}
    </View>
  );
};

const styles = StyleSheet.create({section: {gap: SPACING.md}});

export default ActivitySection;
