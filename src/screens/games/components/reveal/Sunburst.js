import {StyleSheet, View} from 'react-native';
import Svg, {
  ClipPath,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import {BRAND_COLORS} from '../../../../constants/theme';

const RAY_COUNT = 14;
const OUTLINE_PATH = 'M0 0H390V254Q195 306 0 254Z';

const getRayPoint = edgeIndex => {
  const angle = (Math.PI * edgeIndex) / RAY_COUNT;
  return `${195 + 400 * Math.cos(angle)} ${100 + 400 * Math.sin(angle)}`;
};

const RAYS_PATH = Array.from(
  {length: RAY_COUNT},
  (_, index) =>
    `M195 100L${getRayPoint(2 * index)}L${getRayPoint(2 * index + 1)}Z`,
).join('');

/** Fills its parent with rays on `color`, above a curved edge. The rays fade out towards the status bar. */
const Sunburst = ({color}) => (
  <View aria-hidden style={StyleSheet.absoluteFill}>
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 280"
      preserveAspectRatio="none">
      <Defs>
        <ClipPath id="sunburstOutline">
          <Path d={OUTLINE_PATH} />
        </ClipPath>
        <LinearGradient
          id="sunburstRays"
          gradientUnits="userSpaceOnUse"
          x1="0"
          y1="0"
          x2="0"
          y2="70">
          <Stop offset={0} stopColor={BRAND_COLORS.white} stopOpacity={0} />
          <Stop offset={1} stopColor={BRAND_COLORS.white} stopOpacity={0.2} />
        </LinearGradient>
      </Defs>
      <Path d={OUTLINE_PATH} fill={color} />
      <Path
        d={RAYS_PATH}
        fill="url(#sunburstRays)"
        clipPath="url(#sunburstOutline)"
      />
    </Svg>
  </View>
);

export default Sunburst;
