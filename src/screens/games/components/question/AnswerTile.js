import {Pressable, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import {RADII, SPACING} from '../../../../constants/theme';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import AnswerShape, {
  ANSWER_SHAPES,
} from '../../../activities/components/AnswerShape';

const AnswerTile = ({
  index,
  label,
  labelVariant,
  height,
  isCompact,
  isSelected,
  isDimmed,
  isDisabled,
  onPress,
}) => {
  const {colors, teamColors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const {hue, path} = ANSWER_SHAPES[index];
  const {base} = teamColors[hue];

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={({pressed}) => [
        styles.tile,
        isCompact && styles.compactTile,
        isLargeText && styles.wideTile,
        {
          minHeight: height,
          backgroundColor: isDimmed ? colors.gameSurface : base,
        },
        pressed && styles.pressedTile,
      ]}>
      {!isDimmed && (
        <AnswerShape
          path={path}
          color={colors.onGame}
          size={height * 0.95}
          style={styles.watermark}
        />
      )}
      <View style={styles.symbols}>
        <AnswerShape
          path={path}
          color={isDimmed ? base : colors.onPrimaryFixed}
          size={isCompact ? 22 : 36}
        />
        {isSelected && (
          <Icon
            name="check-circle"
            size={isCompact ? 22 : 32}
            color="onPrimaryFixed"
          />
        )}
      </View>
      <Text
        variant={labelVariant}
        color={isDimmed ? 'onGameVariant' : 'onPrimaryFixed'}
        style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      flexBasis: '45%',
      justifyContent: 'space-between',
      gap: SPACING.xs,
      overflow: 'hidden',
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.lg,
      borderBottomWidth: 6,
      borderColor: colors.gameShade,
      borderRadius: RADII.hero,
    },
    compactTile: {
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.card,
    },
    wideTile: {
      flexBasis: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-start',
      gap: SPACING.md,
    },
    label: {flexShrink: 1},
    pressedTile: {transform: [{translateY: 4}]},
    watermark: {
      position: 'absolute',
      top: -22,
      right: -20,
      opacity: 0.22,
      transform: [{rotate: '14deg'}],
    },
    symbols: {flexDirection: 'row', justifyContent: 'space-between'},
  });

export default AnswerTile;
