import {StyleSheet, View} from 'react-native';
import MediaTile from '../../../components/MediaTile';
import Tag from '../../../components/Tag';
import {RADII, SPACING} from '../../../constants/theme';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import CollapsibleText from './CollapsibleText';

/** The text and first thumbnail of a media post that the server has not accepted yet. */
const QueuedPostContent = ({post, onPressItem}) => {
  const isLargeText = useIsLargeText();
  const {body, media} = post.data;
  return (
    <View style={[styles.content, !isLargeText && styles.row]}>
      {body !== '' && (
        <View style={!isLargeText && styles.body}>
          <CollapsibleText record={post} />
        </View>
      )}
      <MediaTile
        item={media[0]}
        onPress={() => onPressItem(0)}
        style={styles.thumbnail}>
        {media.length > 1 && (
          <Tag
            tone="overlay"
            label={`+${media.length - 1}`}
            style={styles.overflowTag}
          />
        )}
      </MediaTile>
    </View>
  );
};

const styles = StyleSheet.create({
  content: {gap: SPACING.md},
  row: {flexDirection: 'row'},
  body: {flex: 1},
  thumbnail: {width: 112, height: 84, borderRadius: RADII.control},
  overflowTag: {position: 'absolute', top: SPACING.sm, right: SPACING.sm},
});

export default QueuedPostContent;
