import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import Icon from '../../../components/Icon';
import LinkedText from '../../../components/LinkedText';
import MemberAvatar from '../../../components/MemberAvatar';
import Notice from '../../../components/Notice';
import SyncTag from '../../../components/SyncTag';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import {SPACING, TYPOGRAPHY} from '../../../constants/theme';
import {
  hasEventEnded,
  isEventInProgress,
} from '../../../domain/events/schedule';
import {useBodyFontScale} from '../../../hooks/useBodyFontScale';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import {useMember} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {formatEventPeriod} from '../../../i18n/eventFormatters';
import UpgradePrompt from '../../billing/components/UpgradePrompt';
import {useEventQuota} from '../hooks/useEventQuota';

const MAX_LARGE_TITLE_LENGTH = 40;
const ICON_SIZE = 20;

/** `leading` is centred on the first line of `text`. */
const FactRow = ({leading, text}) => {
  const fontScale = useBodyFontScale();
  return (
    <View style={styles.row}>
      <View
        style={[
          styles.leading,
          {height: TYPOGRAPHY.titleSmall.lineHeight * fontScale},
        ]}>
        {leading}
      </View>
      <LinkedText variant="titleSmall" style={styles.text}>
        {text}
      </LinkedText>
    </View>
  );
};

const EventSummary = ({event, nowMs, showsDescription}) => {
  const {t} = useTranslation();
  const quota = useEventQuota(nowMs);
  const organiser = useMember(event.authorId);
  const isOrganiser = useOrg().userId === event.authorId;
  const {title, location, description, isCancelled} = event.data;
  const hasLargeTitle =
    !useIsShortScreen() && title.length <= MAX_LARGE_TITLE_LENGTH;

  return (
    <>
      <View style={styles.details}>
        <View style={styles.tags}>
          {isEventInProgress(event.data, nowMs) && (
            <Tag
              tone="brand"
              icon="broadcast"
              label={t('events.time.inProgress')}
            />
          )}
          {hasEventEnded(event.data, nowMs) && (
            <Tag label={t('events.time.ended')} />
          )}
          {event.syncState === 'pending' && <SyncTag syncState="pending" />}
        </View>
        <Text
          role="heading"
          variant={hasLargeTitle ? 'headlineLarge' : 'headlineSmall'}
          style={styles.text}>
          {title}
        </Text>
        <FactRow
          leading={
            <Icon name="clock-outline" size={ICON_SIZE} color="primary" />
          }
          text={formatEventPeriod(event.data, nowMs)}
        />
        {Boolean(location) && (
          <FactRow
            leading={
              <Icon
                name="map-marker-outline"
                size={ICON_SIZE}
                color="primary"
              />
            }
            text={location}
          />
        )}
        <FactRow
          leading={<MemberAvatar userId={event.authorId} size={ICON_SIZE} />}
          text={t(
            isOrganiser
              ? 'events.detail.organisedByYou'
              : 'events.detail.organisedBy',
            {name: organiser.name},
          )}
        />
        {showsDescription && Boolean(description) && (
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
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  row: {flexDirection: 'row', gap: 6},
  leading: {justifyContent: 'center'},
  text: {flexShrink: 1, minWidth: 0, textAlign: 'left'},
  description: {marginTop: 2},
});

export default EventSummary;
