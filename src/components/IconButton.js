import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {MIN_TOUCH_SIZE, RADII} from '../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** Without `tone` the button has no background. */
const IconButton = ({
  icon,
  label,
  tone,
  color = 'onSurface',
  size = MIN_TOUCH_SIZE,
  isDisabled = false,
  onPress,
  style,
  children,
  ...props
}) => {
  const {tones} = useTheme();
  const toneColors = tones[isDisabled && tone ? 'neutral' : tone];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      feedback={tone ? 'scale' : 'opacity'}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - size) / 2)}
      onPress={() => onPress()}
      style={[
        styles.button,
        {width: size, height: size, backgroundColor: toneColors?.container},
        style,
      ]}
      {...props}>
      <Icon
        name={icon}
        size={Math.min(24, size * 0.6)}
        color={isDisabled ? 'outline' : (toneColors?.onContainer ?? color)}
      />
      {children}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});

export default IconButton;
