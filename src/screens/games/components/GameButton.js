import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {RADII, SPACING} from '../../../constants/theme';
import {MAX_FIXED_FONT_SCALE} from '../fontScale';

/** Values are theme roles, all of which are the same in both themes. */
const VARIANTS = {
  raised: {
    background: 'primaryFixed',
    foreground: 'onPrimaryFixed',
    border: 'gameShade',
  },
  outlined: {foreground: 'onGame', border: 'onGameVariant'},
  pill: {background: 'gameSurface', foreground: 'onGame'},
};
const DISABLED_ROLES = {
  background: 'gameSurface',
  foreground: 'onGameVariant',
  border: 'gameSurface',
};

const GameButton = ({
  label,
  icon,
  variant = 'raised',
  isDisabled = false,
  onPress,
  style,
  ...props
}) => {
  const {colors} = useTheme();
  const {background, foreground, border} = isDisabled
    ? DISABLED_ROLES
    : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        {backgroundColor: colors[background], borderColor: colors[border]},
        style,
      ]}
      {...props}>
      {icon && <Icon name={icon} color={foreground} />}
      <Text
        variant={variant === 'raised' ? 'titleMedium' : 'titleSmall'}
        color={foreground}
        isCentered
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  raised: {borderBottomWidth: 5},
  outlined: {borderWidth: 2},
  pill: {minHeight: 48, borderRadius: RADII.hero},
  label: {flexShrink: 1},
});

export default GameButton;
