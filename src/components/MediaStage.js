import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {scheduleOnRN} from 'react-native-worklets';
import {Gallery, fitContainer} from 'react-native-zoom-toolkit';
import {SPACING} from '../constants/theme';
import MediaPage from './MediaPage';
import MediaPlayback from './MediaPlayback';

const DISMISS_DISTANCE = 120;
const MOUNTED_PAGE_COUNT = 3;

/** The gesture area of `MediaPager`: swipe, pinch, double tap and pull to dismiss. */
const MediaStage = ({
  galleryRef,
  items,
  index,
  shouldAutoplay,
  onIndexChange,
  onDismiss,
}) => {
  const isFocused = useIsFocused();
  const [stageSize, setStageSize] = useState(null);
  const currentItem = items[index];
  const getSize = item => fitContainer(item.width / item.height, stageSize);

  const handleVerticalPull = ({translateY, released}) => {
    'worklet';
    if (released && Math.abs(translateY) > DISMISS_DISTANCE) {
      scheduleOnRN(onDismiss);
    }
  };

  return (
    <View
      onLayout={event => setStageSize(event.nativeEvent.layout)}
      style={styles.stage}>
      {stageSize && (
        <Gallery
          ref={galleryRef}
          data={items}
          gap={SPACING.lg}
          initialIndex={index}
          keyExtractor={item => item.file.ref}
          renderItem={(item, itemIndex) => (
            <MediaPage
              item={item}
              isCurrent={itemIndex === index}
              size={getSize(item)}
            />
          )}
          tapOnEdgeToItem={false}
          windowSize={MOUNTED_PAGE_COUNT}
          onIndexChange={onIndexChange}
          onVerticalPull={handleVerticalPull}
        />
      )}
      {/* The gallery takes every touch on its pages, so the player's controls lie above it. */}
      {stageSize && isFocused && currentItem.kind === 'video' && (
        <MediaPlayback
          key={currentItem.file.ref}
          item={currentItem}
          size={getSize(currentItem)}
          startsPlaying={shouldAutoplay}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({stage: {flex: 1, overflow: 'hidden'}});

export default MediaStage;
