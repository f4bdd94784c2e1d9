import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import IconCircle from '../../../components/IconCircle';
import {getFrameAspectRatio} from '../../../components/MediaMosaic';
import MediaTile from '../../../components/MediaTile';
import Tag from '../../../components/Tag';
import {GUTTER, SPACING} from '../../../constants/theme';

/** A post's media at full width, one item a page. `onPressItem` receives an index. */
const MediaCarousel = ({items, onPressItem}) => {
  const {t} = useTranslation();
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const [pageIndex, setPageIndex] = useState(0);

  return (
    <View
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={{aspectRatio: getFrameAspectRatio(items)}}>
      {width > 0 && (
        <ScrollView
          horizontal
          pagingEnabled
          bounces={false}
          scrollEventThrottle={50}
          showsHorizontalScrollIndicator={false}
          onScroll={event =>
            setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))
          }
          style={StyleSheet.absoluteFill}>
          {items.map((item, index) => (
            <MediaTile
              key={item.file.ref}
              item={item}
              label={t(`media.${item.kind}Position`, {
                position: index + 1,
                count: items.length,
              })}
              onPress={() => onPressItem(index)}
              style={{width, height}}>
              {item.kind === 'video' && (
                <IconCircle icon="play" tone="overlay" size={56} />
              )}
            </MediaTile>
          ))}
        </ScrollView>
      )}
      {items.length > 1 && (
        <Tag
          tone="overlay"
          label={t('media.position', {
            position: pageIndex + 1,
            count: items.length,
          })}
          style={styles.position}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    top: SPACING.md,
    right: GUTTER,
    pointerEvents: 'none',
  },
});

export default MediaCarousel;
