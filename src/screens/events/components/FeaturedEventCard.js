import {useNavigation} from '@react-navigation/native';
import {DateTime} from 'luxon';
import {StyleSheet, View} from 'react-native';
import AvatarStack from '../../../components/AvatarStack';
import FoldedCorner from '../../../components/FoldedCorner';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {
  LIGHT_THEME,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
} from '../../../constants/theme';
import {getCoverName} from '../../../domain/events/covers';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {
  formatAttendance,
  formatUpcomingTime,
} from '../../../i18n/eventFormatters';
import {useGuests} from '../hooks/useGuests';
import EventCover from './EventCover';
import RsvpShortcut from './RsvpShortcut';

const COVER_HEIGHT = 182;
const COMPACT_COVER_HEIGHT = 116;

// The badge is on the artwork, which is the same in both themes.
const BADGE_COLORS = LIGHT_THEME.colors;

const FeaturedEventCard = ({event, nowMs}) => {
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const coverHeight = useIsShortScreen() ? COMPACT_COVER_HEIGHT : COVER_HEIGHT;
  const guests = useGuests(event.id);
  const start = DateTime.fromISO(event.data.startsAt);
  const goingIds = guests.guestIds.yes;
  const attendance = formatAttendance(event.data, goingIds.length);
  const openEvent = () =>
    navigation.navigate('EventDetail', {eventId: event.id});

  return (
    <View style={styles.card}>
      <Touchable feedback="opacity" onPress={openEvent}>
        <EventCover
          name={getCoverName(event)}
          height={coverHeight}
          style={styles.cover}
        />
        <View aria-hidden style={styles.dateBadge}>
          <Text variant="labelSmall" color={BADGE_COLORS.primary}>
            {start.toFormat('LLL').toUpperCase()}
          </Text>
          <Text variant="headlineSmall" color={BADGE_COLORS.onSurface}>
            {start.day}
          </Text>
        </View>
        <View style={[styles.body, styles.titles]}>
          <Text variant="labelMedium" color="primary">
            {formatUpcomingTime(event.data, nowMs)}
          </Text>
          <Text variant="headlineSmall" numberOfLines={2} style={styles.text}>
            {event.data.title}
          </Text>
        </View>
      </Touchable>
      <View style={[styles.body, styles.footer]}>
        {attendance !== '' && (
          <Touchable
            feedback="opacity"
            onPress={openEvent}
            style={[styles.attendance, isLargeText && styles.wideAttendance]}>
            {goingIds.length > 0 && (
              <AvatarStack userIds={goingIds} borderColor="surface" />
            )}
            <Text
              variant="bodySmall"
              color="onSurfaceVariant"
              numberOfLines={2}
              style={styles.text}>
              {attendance}
            </Text>
          </Touchable>
        )}
        <RsvpShortcut event={event} guests={guests} />
      </View>
      <FoldedCorner />
    </View>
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
      borderWidth: dark ? 0 : 1,
      borderTopWidth: 0,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    titles: {paddingTop: SPACING.md, borderBottomWidth: 0},
    footer: {
      minHeight: MIN_TOUCH_SIZE + SPACING.md,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingBottom: 10,
      borderBottomLeftRadius: RADII.hero,
      borderBottomRightRadius: RADII.hero,
    },
    attendance: {
      flexGrow: 1,
      flexBasis: 0,
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
    },
    wideAttendance: {flexBasis: '100%'},
    text: {flexShrink: 1, textAlign: 'left'},
  });

export default FeaturedEventCard;
