import {StyleSheet} from 'react-native';
import {
  BRAND_COLORS,
  FLOATING_SHADOW,
  GUTTER,
  RADII,
  SPACING,
} from '../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const SIZE = 56;

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_INSET = SIZE + 2 * GUTTER;

const FloatingButton = ({icon, label, showsLabel = false, onPress, style}) => (
  <Touchable
    aria-label={label}
    onPress={() => onPress()}
    style={[styles.button, style]}>
    <Icon name={icon} size={24} color="onPrimaryFixed" />
    {showsLabel && (
      <Text variant="labelLarge" color="onPrimaryFixed">
        {label}
      </Text>
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    ...FLOATING_SHADOW,
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    minHeight: SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: BRAND_COLORS.apricot,
  },
});

export default FloatingButton;
