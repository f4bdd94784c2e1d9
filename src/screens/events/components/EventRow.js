import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import MediaImage from '../../../components/MediaImage';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {RADII, SPACING} from '../../../constants/theme';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import EventCover from './EventCover';

export const THUMBNAIL_SIZE = 72;

/** `media` replaces the cover. `children` are beside the row's button, so they may include another. */
const EventRow = ({
  event,
  time,
  summary,
  media,
  isActive = false,
  hasChevron = false,
  children,
}) => {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, styles.container]}>
      <Touchable
        feedback="opacity"
        onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}
        style={[styles.row, isLargeText ? styles.fullWidth : styles.fill]}>
        <View aria-hidden style={styles.thumbnail}>
          {media ? (
            <MediaImage item={media} style={styles.fill} />
          ) : (
            <EventCover isThumbnail eventId={event.id} />
          )}
        </View>
        <View style={styles.fill}>
          <Text
            variant="labelMedium"
            color={isActive ? 'primary' : 'onSurfaceVariant'}>
            {time}
          </Text>
          <Text
            variant="titleMedium"
            numberOfLines={2}
            style={event.data.isCancelled && styles.cancelledTitle}>
            {event.data.title}
          </Text>
          {Boolean(summary) && (
            <Text
              variant="bodySmall"
              color="onSurfaceVariant"
              numberOfLines={1}>
              {summary}
            </Text>
          )}
        </View>
        {hasChevron && (
          <Icon name="chevron-right" size={20} color="onSurfaceVariant" />
        )}
      </Touchable>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flexWrap: 'wrap', justifyContent: 'flex-end', paddingVertical: 6},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  fill: {flex: 1},
  fullWidth: {width: '100%'},
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: RADII.card,
  },
  cancelledTitle: {textDecorationLine: 'line-through'},
});

export default EventRow;
