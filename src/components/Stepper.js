import {StyleSheet, View} from 'react-native';
import IconButton from './IconButton';
import Text from './Text';

/** `decrement` and `increment` are `{label, isDisabled, onPress}`. `buttonProps` go to both `IconButton`s, and `valueProps` to the `Text`. */
const Stepper = ({
  valueLabel,
  decrement,
  increment,
  color,
  buttonProps,
  valueProps,
  style,
}) => (
  <View style={[styles.stepper, style]}>
    <IconButton icon="minus" color={color} {...buttonProps} {...decrement} />
    <Text
      aria-live="polite"
      variant="titleSmall"
      color={color}
      isCentered
      {...valueProps}>
      {valueLabel}
    </Text>
    <IconButton icon="plus" color={color} {...buttonProps} {...increment} />
  </View>
);

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center'},
});

export default Stepper;
