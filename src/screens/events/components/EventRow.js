import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import MediaImage from '../../../components/MediaImage';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {RADII, SPACING} from '../../../constants/theme';
import {getCoverName} from '../../../domain/events/covers';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useIsNarrowScreen} from '../../../hooks/useIsNarrowScreen';
import EventCover from './EventCover';

export const useThumbnailSize = () => (useIsNarrowScreen() ? 52 : 72);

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
  const size = useThumbnailSize();
  return (
    <View style={[styles.container, !isLargeText && styles.inlineContainer]}>
      <Touchable
        feedback="opacity"
        onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}
        style={[styles.row, !isLargeText && styles.fill]}>
        <View
          aria-hidden
          style={[styles.thumbnail, {width: size, height: size}]}>
          {media ? (
            <MediaImage item={media} style={styles.fill} />
          ) : (
            <EventCover isThumbnail name={getCoverName(event)} />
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
            style={[
              styles.text,
              event.data.isCancelled && styles.cancelledTitle,
            ]}>
            {event.data.title}
          </Text>
          {Boolean(summary) && (
            <Text
              variant="bodySmall"
              color="onSurfaceVariant"
              numberOfLines={2}
              style={styles.text}>
              {summary}
            </Text>
          )}
        </View>
        {hasChevron && (
          <Icon name="chevron-right" size={20} color="onSurfaceVariant" />
        )}
      </Touchable>
      {children && (
        <View
          style={[
            styles.trailing,
            isLargeText && {marginLeft: size + SPACING.md},
          ]}>
          {children}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: SPACING.sm, paddingVertical: 6},
  inlineContainer: {flexDirection: 'row', alignItems: 'center'},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  fill: {flex: 1},
  text: {textAlign: 'left'},
  trailing: {alignItems: 'flex-start'},
  thumbnail: {overflow: 'hidden', borderRadius: RADII.card},
  cancelledTitle: {textDecorationLine: 'line-through'},
});

export default EventRow;
