import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import SectionHeader from '../../../components/SectionHeader';
import {FREE_UPCOMING_EVENT_LIMIT} from '../../../constants/limits';
import {SPACING} from '../../../constants/theme';
import UpgradePrompt from '../../billing/components/UpgradePrompt';
import EmptySection from './EmptySection';

const UpcomingEventsHeader = ({quota, isEmpty}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      {quota.isExhausted && <UpgradePrompt limit="events" />}
      <SectionHeader
        title={t('events.list.upcoming')}
        detail={
          quota.isLimited &&
          t('events.list.quota', {
            count: quota.usedCount,
            limit: FREE_UPCOMING_EVENT_LIMIT,
          })
        }
      />
      {isEmpty && (
        <EmptySection
          icon="calendar-star-outline"
          tone="primary"
          title={t('events.list.noUpcomingTitle')}
          subtitle={t('events.list.noUpcomingBody')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.xs},
});

export default UpcomingEventsHeader;
