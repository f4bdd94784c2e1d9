import {useNavigation} from '@react-navigation/native';
import {DateTime} from 'luxon';
import {StyleSheet, View} from 'react-native';
import AvatarStack from '../../../components/AvatarStack';
import FoldedCorner from '../../../components/FoldedCorner';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {LIGHT_THEME, RADII, SPACING} from '../../../constants/theme';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {
  formatAttendance,
  formatUpcomingTime,
} from '../../../i18n/eventFormatters';
import {useGuests} from '../hooks/useGuests';
import EventCover from './EventCover';
import EventStatusTag, {getEventStatus} from './EventStatusTag';

const COVER_HEIGHT = 182;

// The badge is on the artwork, which is the same in both themes.
const BADGE_COLORS = LIGHT_THEME.colors;

const FeaturedEventCard = ({event, nowMs}) => {
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const {guestIds, ownRsvp} = useGuests(event.id);
  const start = DateTime.fromISO(event.data.startsAt);
  const goingCount = guestIds.yes.length;

  return (
    <Touchable
      onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}
      style={styles.card}>
      <EventCover
        eventId={event.id}
        height={COVER_HEIGHT}
        style={styles.cover}
      />
      <FoldedCorner />
      <View aria-hidden style={styles.dateBadge}>
        <Text variant="labelSmall" color={BADGE_COLORS.primary}>
          {start.toFormat('LLL').toUpperCase()}
        </Text>
        <Text variant="headlineSmall" color={BADGE_COLORS.onSurface}>
          {start.day}
        </Text>
      </View>
      <View style={styles.body}>
        <Text variant="labelMedium" color="primary">
          {formatUpcomingTime(event.data, nowMs)}
        </Text>
        <Text variant="headlineSmall" numberOfLines={2}>
          {event.data.title}
        </Text>
        <View style={styles.footer}>
          {goingCount > 0 && (
            <AvatarStack userIds={guestIds.yes} borderColor="surface" />
          )}
          <Text
            variant="bodySmall"
            color="onSurfaceVariant"
            numberOfLines={1}
            style={styles.summary}>
            {formatAttendance(event.data, goingCount)}
          </Text>
          <EventStatusTag status={getEventStatus(event, ownRsvp)} />
        </View>
      </View>
    </Touchable>
  );
};

const createStyles = ({colors, dark}) =>
  StyleSheet.create({
    card: {marginTop: 6, marginBottom: SPACING.sm},
    cover: {
      overflow: 'hidden',
      borderTopLeftRadius: RADII.hero,
      borderTopRightRadius: RADII.hero,
    },
    dateBadge: {
      position: 'absolute',
      top: SPACING.lg,
      left: SPACING.lg,
      minWidth: 52,
      alignItems: 'center',
      paddingHorizontal: SPACING.sm,
      paddingTop: SPACING.sm,
      paddingBottom: SPACING.xs,
      borderRadius: RADII.control,
      backgroundColor: BADGE_COLORS.surface,
    },
    body: {
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderWidth: dark ? 0 : 1,
      borderTopWidth: 0,
      borderColor: colors.outlineVariant,
      borderBottomLeftRadius: RADII.hero,
      borderBottomRightRadius: RADII.hero,
      backgroundColor: colors.surface,
    },
    footer: {
      minHeight: 28,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      marginTop: SPACING.sm,
    },
    summary: {flex: 1},
  });

export default FeaturedEventCard;
