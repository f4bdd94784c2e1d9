import {Duration} from 'luxon';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../constants/theme';
import MediaImage from './MediaImage';
import Tag from './Tag';
import Touchable from './Touchable';

const formatDuration = durationSec =>
  Duration.fromObject({seconds: Math.max(1, Math.round(durationSec))}).toFormat(
    'm:ss',
  );

/** The thumbnail of a media item, with a video's duration. `style` must give it a size; `children` overlay it. */
const MediaTile = ({item, label, onPress, style, children, ...props}) => {
  const {t} = useTranslation();
  const tileLabel = label ?? t(`media.${item.kind}`);
  const content = (
    <>
      <MediaImage
        item={item}
        label={tileLabel}
        style={StyleSheet.absoluteFill}
      />
      {item.kind === 'video' && (
        <Tag
          tone="overlay"
          icon="play-outline"
          label={formatDuration(item.durationSec ?? 0)}
          style={styles.duration}
        />
      )}
      {children}
    </>
  );

  return onPress ? (
    <Touchable
      feedback="opacity"
      aria-label={tileLabel}
      onPress={() => onPress()}
      style={[styles.tile, style]}
      {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.tile, style]} {...props}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  duration: {position: 'absolute', left: SPACING.sm, bottom: SPACING.sm},
});

export default MediaTile;
