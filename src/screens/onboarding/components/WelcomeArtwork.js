import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {Circle, G, Text as SvgText} from 'react-native-svg';
import Illustration from '../../../components/Illustration';
import {BRAND_COLORS, FONT_FAMILIES} from '../../../constants/theme';

const VIEW_BOX = {width: 390, height: 364};
// The height of everything else on the Welcome screen.
const CONTENT_HEIGHT = 480;
const MIN_HEIGHT = 150;

const AVATARS = [
  {initials: 'PN', hue: 'pink', x: 118, y: 90, radius: 20},
  {initials: 'TW', hue: 'blue', x: 291, y: 107, radius: 23},
  {initials: 'SM', hue: 'yellow', x: 253, y: 287, radius: 19},
];

const WelcomeArtwork = () => {
  const {teamColors} = useTheme();
  const screen = useWindowDimensions();
  const height = Math.max(
    MIN_HEIGHT,
    Math.min(
      VIEW_BOX.height,
      screen.height - CONTENT_HEIGHT * screen.fontScale,
    ),
  );

  return (
    <View
      aria-hidden
      style={[
        styles.artwork,
        {width: screen.width, height, marginBottom: -height * 0.13},
      ]}>
      <Illustration name="welcome" />
      <Svg
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}>
        {AVATARS.map(({initials, hue, x, y, radius}) => (
          <G key={initials}>
            <Circle cx={x} cy={y} r={radius} fill={teamColors[hue].base} />
            <SvgText
              x={x}
              y={y + 5}
              textAnchor="middle"
              fontFamily={FONT_FAMILIES.extraBold}
              fontSize={14}
              fill={BRAND_COLORS.navy}>
              {initials}
            </SvgText>
          </G>
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({artwork: {alignSelf: 'center'}});

export default WelcomeArtwork;
