import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Illustration from '../../../components/Illustration';
import {GUTTER} from '../../../constants/theme';

const COVER_HEIGHT = 92;

const Artwork = ({style}) => (
  <Illustration
    name="cover-aurora"
    width="auto"
    height={COVER_HEIGHT + useSafeAreaInsets().top}
    viewBox="0 0 390 190"
    preserveAspectRatio="none"
    style={style}
  />
);

/** The part of the cover that stays behind the status bar, so that its light icons remain legible on scroll. */
export const StatusBarCover = () => (
  <View style={[styles.clipped, {height: useSafeAreaInsets().top}]}>
    <Artwork />
  </View>
);

/** The part of the cover that scrolls. */
const CoverArtwork = () => (
  <Artwork style={[styles.fullWidth, {marginTop: -useSafeAreaInsets().top}]} />
);

const styles = StyleSheet.create({
  clipped: {overflow: 'hidden'},
  fullWidth: {marginHorizontal: -GUTTER},
});

export default CoverArtwork;
