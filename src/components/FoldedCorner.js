import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {Path} from 'react-native-svg';

/** Folds the top right corner of its parent, which sits on the screen's background. */
const FoldedCorner = ({size = 44, flapColor = 'flap'}) => {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Path d="M0 0H40V40Z" fill={colors.background} />
        <Path
          d="M1 1L39 39H16A15 15 0 0 1 1 24Z"
          fill={colors[flapColor] ?? flapColor}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  corner: {position: 'absolute', top: -1, right: -1, pointerEvents: 'none'},
});

export default FoldedCorner;
