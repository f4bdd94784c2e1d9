import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import Icon from '../../../components/Icon';
import LinkedText from '../../../components/LinkedText';
import Notice from '../../../components/Notice';
import SyncTag from '../../../components/SyncTag';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';
import {isEventInProgress} from '../../../domain/events/schedule';
import {formatEventPeriod} from '../../../i18n/eventFormatters';
import UpgradePrompt from '../../billing/components/UpgradePrompt';
import {useEventQuota} from '../hooks/useEventQuota';

const EventSummary = ({event, nowMs}) => {
  const {t} = useTranslation();
  const quota = useEventQuota(nowMs);
  const {title, location, description, isCancelled} = event.data;

  return (
    <>
      <View style={styles.details}>
        {isEventInProgress(event.data, nowMs) && (
          <Tag
            tone="brand"
            icon="broadcast"
            label={t('events.time.inProgress')}
            style={styles.tag}
          />
        )}
        <View style={styles.titleRow}>
          <Text role="heading" variant="headlineLarge" style={styles.fill}>
            {title}
          </Text>
          {event.syncState === 'pending' && <SyncTag syncState="pending" />}
        </View>
        <View style={styles.row}>
          <Icon name="clock-outline" size={20} color="primary" />
          <Text variant="titleSmall" style={styles.fill}>
            {formatEventPeriod(event.data, nowMs)}
          </Text>
        </View>
        {Boolean(location) && (
          <View style={styles.row}>
            <Icon name="map-marker-outline" size={20} color="primary" />
            <LinkedText variant="titleSmall" style={styles.fill}>
              {location}
            </LinkedText>
          </View>
        )}
        {Boolean(description) && (
          <LinkedText color="onSurfaceVariant" style={styles.description}>
            {description}
          </LinkedText>
        )}
      </View>
      {event.syncState === 'failed' && <FailedWriteNotice record={event} />}
      {event.errorCode === 'event_limit_reached' && quota.isExhausted && (
        <UpgradePrompt limit="events" />
      )}
      {isCancelled && (
        <Notice
          tone="warning"
          icon="calendar-remove-outline"
          title={t('events.detail.cancelledNotice')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  details: {gap: SPACING.xs},
  tag: {alignSelf: 'flex-start'},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  row: {flexDirection: 'row', gap: 6},
  fill: {flex: 1},
  description: {marginTop: 2},
});

export default EventSummary;
