import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getFrameAspectRatio} from '../../../components/MediaMosaic';
import MediaTile from '../../../components/MediaTile';
import Tag from '../../../components/Tag';
import {SPACING} from '../../../constants/theme';
import {useUploadProgress} from '../../../hooks/useUploadProgress';

const FRAME_WIDTH = 3;

export const PHOTO_FRAME_STYLE = {
  flexDirection: 'row',
  overflow: 'hidden',
  margin: FRAME_WIDTH,
  marginBottom: -2,
  borderRadius: 15,
  borderBottomLeftRadius: SPACING.xs,
  borderBottomRightRadius: SPACING.xs,
};

/** Tiles are square and two to a row. One that is alone in its row fills it. */
const getTileStyle = (items, index) => {
  if (items.length === 1) {
    return {width: '100%', aspectRatio: getFrameAspectRatio(items)};
  }
  const isAlone = index === items.length - 1 && index % 2 === 0;
  return isAlone ? styles.wideTile : styles.squareTile;
};

const MessagePhotos = ({message, onLongPress}) => {
  const items = message.data.media;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const progress = useUploadProgress(message.id);

  return (
    <View style={styles.grid}>
      {items.map((item, index) => (
        <MediaTile
          key={index}
          item={item}
          onPress={() =>
            navigation.navigate('MediaViewer', {items, initialIndex: index})
          }
          onLongPress={onLongPress}
          style={getTileStyle(items, index)}
        />
      ))}
      {progress !== null && (
        <Tag
          tone="overlay"
          icon="arrow-up"
          label={t('chat.uploadProgress', {progress})}
          style={styles.progress}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {
    ...PHOTO_FRAME_STYLE,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: FRAME_WIDTH,
  },
  squareTile: {width: '49.4%', aspectRatio: 1},
  wideTile: {width: '100%', aspectRatio: 2},
  progress: {position: 'absolute', top: SPACING.sm, left: SPACING.sm},
});

export default MessagePhotos;
