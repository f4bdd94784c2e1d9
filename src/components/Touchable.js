import {Pressable, StyleSheet} from 'react-native';

const LONG_PRESS_DELAY_MS = 350;

/** A button that shows it is pressed: by scaling, or with `feedback="opacity"` for full-width rows. */
const Touchable = ({feedback = 'scale', style, ...props}) => (
  <Pressable
    role="button"
    delayLongPress={LONG_PRESS_DELAY_MS}
    style={({pressed}) => [style, pressed && styles[feedback]]}
    {...props}
  />
);

const styles = StyleSheet.create({
  scale: {opacity: 0.9, transform: [{scale: 0.97}]},
  opacity: {opacity: 0.6},
});

export default Touchable;
