import {Pressable, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import {RADII, SPACING} from '../../../../constants/theme';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import AnswerShape, {
  ANSWER_SHAPES,
} from '../../../activities/components/AnswerShape';

/** `isInline` puts the shape beside the label, and `isWide` also gives the tile a row of its own. */
const AnswerTile = ({
  index,
  label,
  labelVariant,
  height,
  isCompact,
  isInline,
  isWide,
  isSelected,
  isDimmed,
  isDisabled,
  onPress,
}) => {
  const {colors, teamColors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {hue, path} = ANSWER_SHAPES[index];
  const {base} = teamColors[hue];
  const symbolSize = isCompact || isInline ? 22 : 34;
  const checkIcon = isSelected && (
    <Icon name="check-circle" size={symbolSize} color="onPrimaryFixed" />
  );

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
        isInline && styles.inlineTile,
        isWide && styles.wideTile,
        {
          minHeight: height,
          backgroundColor: isDimmed ? colors.gameSurface : base,
        },
        pressed && styles.pressedTile,
      ]}>
      {!isDimmed && !isInline && (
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
          size={symbolSize}
        />
        {!isInline && checkIcon}
      </View>
      <Text
        variant={labelVariant}
        color={isDimmed ? 'onGameVariant' : 'onPrimaryFixed'}
        style={[styles.label, isInline && styles.inlineLabel]}>
        {label}
      </Text>
      {isWide && checkIcon}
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
    inlineTile: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingVertical: SPACING.xs,
      borderRadius: RADII.card,
    },
    wideTile: {flexBasis: '100%', gap: SPACING.md},
    label: {textAlign: 'left'},
    inlineLabel: {flex: 1, minWidth: 0},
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
