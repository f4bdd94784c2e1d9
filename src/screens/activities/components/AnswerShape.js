import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

/** One per choice: triangle, diamond, circle and square, in a 32 unit box. */
export const ANSWER_SHAPES = [
  {hue: 'red', path: 'M16 4L29 27H3Z'},
  {hue: 'blue', path: 'M16 2L30 16L16 30L2 16Z'},
  {hue: 'yellow', path: 'M3 16A13 13 0 1 0 29 16A13 13 0 1 0 3 16Z'},
  {hue: 'teal', path: 'M4.5 4.5H27.5V27.5H4.5Z'},
];

const AnswerShape = ({path, color, size, style}) => (
  <View aria-hidden style={style}>
    <Svg width={size} height={size} viewBox="0 0 32 32">
      <Path
        d={path}
        fill={color}
        stroke={color}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  </View>
);

export default AnswerShape;
