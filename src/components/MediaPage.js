import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';
import {useMediaUri} from '../hooks/useMediaUri';
import MediaImage from './MediaImage';

/** One page of `MediaPager`: the thumbnail, covered by the full-size photo once that has loaded. */
const MediaPage = ({item, isCurrent, size}) => {
  const {uri} = useMediaUri(item.kind === 'photo' ? item.file : null);
  return (
    <View aria-hidden={!isCurrent} style={size}>
      <MediaImage item={item} style={StyleSheet.absoluteFill} />
      {uri && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image
            source={{uri}}
            allowDownscaling={false}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </View>
  );
};

export default MediaPage;
