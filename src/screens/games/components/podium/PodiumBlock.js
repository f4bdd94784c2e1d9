import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import Illustration from '../../../../components/Illustration';
import Tag from '../../../../components/Tag';
import Text from '../../../../components/Text';
import {BRAND_COLORS, RADII, SPACING} from '../../../../constants/theme';
import {MASCOTS} from '../../../../domain/games/mascots';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import {
  formatRank,
  formatScore,
  getTeamName,
} from '../../../../i18n/gameFormatters';
import {useEntranceProgress} from '../../hooks/useGameMotion';
import TeamMascot from '../TeamMascot';

const RISE_DURATION_MS = 500;
const RISE_DISTANCE = 440;
const FOLD_SIZE = 28;
const COMPACT_SCALE = 0.7;
const SIZES_BY_RANK = {
  1: {height: 226, mascot: 96, numeral: 88},
  2: {height: 166, mascot: 72, numeral: 56},
  3: {height: 130, mascot: 64, numeral: 44},
};

/** The top edge of a block. The background is not a flat colour, so the folded corner is cut out instead of covered. */
const FoldedEdge = ({color}) => (
  <View style={styles.edge}>
    <View style={[styles.edgeFill, {backgroundColor: color}]} />
    <Svg width={FOLD_SIZE} height={FOLD_SIZE} viewBox="0 0 28 28">
      <Path d="M0 0L28 28H0Z" fill={color} />
      <Path d="M0 0L28 28H11A11 11 0 0 1 0 17Z" fill={BRAND_COLORS.cream} />
    </Svg>
  </View>
);

const PodiumBlock = ({team, isShared, isOwnTeam, isNarrow, delayMs}) => {
  const {t} = useTranslation();
  const {base} = useTheme().teamColors[MASCOTS[team.id].hue];
  const {rank, score} = team;
  const sizes = SIZES_BY_RANK[rank];
  const heightScale = useIsShortScreen() ? COMPACT_SCALE : 1;
  const scale = isNarrow ? COMPACT_SCALE : heightScale;
  const nameVariant = scale === 1 ? 'titleMedium' : 'labelMedium';
  const progress = useEntranceProgress({durationMs: RISE_DURATION_MS, delayMs});
  const riseStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * RISE_DISTANCE}],
  }));

  return (
    <View
      accessible
      role="listitem"
      aria-label={t('games.standing', {rank, name: getTeamName(team), score})}
      style={styles.column}>
      <Animated.View style={riseStyle}>
        <View style={styles.team}>
          {rank === 1 && (
            <Illustration
              name="podium-crown"
              width={56 * scale}
              height={40 * scale}
              style={styles.crown}
            />
          )}
          <TeamMascot team={team} size={sizes.mascot * scale} />
          {isOwnTeam && (
            <Tag
              tone="brand"
              label={t('common.you')}
              maxFontSizeMultiplier={1.2}
              style={styles.ownTag}
            />
          )}
          <Text
            variant={isNarrow ? 'labelSmall' : nameVariant}
            color="onGame"
            isCentered
            maxFontSizeMultiplier={1.3}
            numberOfLines={2}>
            {getTeamName(team)}
          </Text>
        </View>
        <FoldedEdge color={base} />
        <View
          style={[
            styles.block,
            {
              minHeight: sizes.height * heightScale - FOLD_SIZE,
              backgroundColor: base,
            },
          ]}>
          <Text
            variant="displayLarge"
            color="onPrimaryFixed"
            allowFontScaling={false}
            style={[
              styles.numeral,
              {
                fontSize: sizes.numeral * scale,
                lineHeight: sizes.numeral * scale * 1.15,
              },
            ]}>
            {rank}
          </Text>
          <Text
            variant="titleMedium"
            color="onPrimaryFixed"
            maxFontSizeMultiplier={1.3}>
            {formatScore(score)}
          </Text>
          {(isShared || rank === 1) && (
            <Tag
              tone="overlay"
              maxFontSizeMultiplier={1.2}
              label={
                isShared
                  ? t('games.podium.joint', {rank: formatRank(rank)})
                  : t('games.podium.winners')
              }
              style={[styles.tag, isNarrow && styles.narrowTag]}
            />
          )}
        </View>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  column: {
    flex: 1,
    maxWidth: 150,
    overflow: 'hidden',
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  team: {alignItems: 'center', gap: SPACING.xs, paddingVertical: 6},
  crown: {
    marginBottom: -6,
    marginLeft: SPACING.md,
    transform: [{rotate: '8deg'}],
  },
  // The negative margins hide antialiasing seams between the parts.
  edge: {flexDirection: 'row', marginBottom: -1},
  edgeFill: {flex: 1, marginRight: -1, borderTopLeftRadius: RADII.card},
  block: {alignItems: 'center', paddingBottom: SPACING.sm},
  numeral: {marginTop: -SPACING.sm},
  ownTag: {minHeight: 20, marginTop: -18, marginBottom: -6},
  tag: {marginTop: 6},
  narrowTag: {paddingHorizontal: 6},
});

export default PodiumBlock;
