import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../constants/theme';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {DialogOpenContext} from '../hooks/useOverlays';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

const COMPACT_HEIGHT = 40;

/** Values are theme roles. */
const VARIANTS = {
  primary: {background: 'primaryFixed', foreground: 'onPrimaryFixed'},
  secondary: {background: 'surfaceVariant', foreground: 'onSurface'},
  outlined: {border: 'outline', foreground: 'onSurface'},
  text: {foreground: 'primary'},
  plain: {foreground: 'onSurface'},
  danger: {background: 'error', foreground: 'onError'},
  white: {background: 'onGame', foreground: 'onPrimaryFixed'},
  navy: {background: 'onPrimaryFixed', foreground: 'onGame'},
};

const selectRoles = (variant, isDisabled) =>
  isDisabled
    ? {
        background: VARIANTS[variant].background && 'surfaceVariant',
        foreground: 'onSurfaceVariant',
      }
    : VARIANTS[variant];

/** Large text omits `icon`, so that the label has the full width. */
const Button = ({
  label,
  icon,
  leading,
  variant = 'primary',
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  onPress,
  style,
  ...props
}) => {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const {background, border, foreground} = selectRoles(variant, isDisabled);
  // An action that waits for its confirmation has not started yet.
  const isDialogOpen = useContext(DialogOpenContext);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isCompact ? (MIN_TOUCH_SIZE - COMPACT_HEIGHT) / 2 : 0}
      onPress={() => onPress()}
      style={[
        styles.button,
        !VARIANTS[variant].background &&
          !VARIANTS[variant].border &&
          styles.borderless,
        isCompact && styles.compact,
        border && styles.bordered,
        {backgroundColor: colors[background], borderColor: colors[border]},
        style,
      ]}
      {...props}>
      {isLoading && !isDialogOpen ? (
        <Spinner color={foreground} />
      ) : (
        (leading ??
        (icon && !isLargeText && (
          <Icon name={icon} size={isCompact ? 18 : 22} color={foreground} />
        )))
      )}
      <Text
        variant={isCompact ? 'labelMedium' : 'labelLarge'}
        color={foreground}
        isCentered
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  borderless: {minHeight: MIN_TOUCH_SIZE},
  compact: {
    minHeight: COMPACT_HEIGHT,
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
  },
  bordered: {borderWidth: 1},
  label: {flexShrink: 1},
});

export default Button;
