import {StyleSheet, View} from 'react-native';
import {SPACING} from '../constants/theme';
import {SkeletonBlock} from './Skeleton';

const TITLE_WIDTHS = ['72%', '55%', '80%', '60%', '68%', '50%'];

/** Placeholders for up to six list rows: an image of `imageSize` beside two lines. It must be inside a `Skeleton`. */
const SkeletonRows = ({
  rowCount = TITLE_WIDTHS.length,
  imageSize,
  imageRadius,
}) =>
  TITLE_WIDTHS.slice(0, rowCount).map(width => (
    <View key={width} style={styles.row}>
      <SkeletonBlock
        width={imageSize}
        height={imageSize}
        radius={imageRadius}
      />
      <View style={styles.lines}>
        <SkeletonBlock width={width} height={14} />
        <SkeletonBlock width="38%" />
      </View>
    </View>
  ));

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  lines: {flex: 1, gap: SPACING.sm},
});

export default SkeletonRows;
