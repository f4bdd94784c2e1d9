import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import Icon from '../../../../components/Icon';
import Tag from '../../../../components/Tag';
import Text from '../../../../components/Text';
import {RADII, SPACING} from '../../../../constants/theme';
import {useIsNarrowScreen} from '../../../../hooks/useIsNarrowScreen';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import {formatScore, getTeamName} from '../../../../i18n/gameFormatters';
import {MAX_FIXED_FONT_SCALE} from '../../fontScale';
import {COUNT_UP_DURATION_MS, useCountUp} from '../../hooks/useGameMotion';
import TeamMascot from '../TeamMascot';
import ScoreBar from './ScoreBar';

const FULL_SIZES = {row: 74, mascot: 46, bar: 12};
const COMPACT_SIZES = {row: 48, mascot: 34, bar: 6};
const RANK_SPRING = {damping: 14, stiffness: 160, mass: 1};

const OWN_ROLES = {
  text: 'onPrimaryFixed',
  points: 'gameSuccessOnWhite',
  gain: 'gameBackground',
  track: 'onGameVariant',
  up: 'gameSuccessOnWhite',
  down: 'gameDangerOnWhite',
};
const OTHER_ROLES = {
  text: 'onGame',
  points: 'onGameVariant',
  gain: 'onGame',
  track: 'gameBackgroundEnd',
  up: 'gameSuccess',
  down: 'gameDanger',
};

/** Starts `indexChange` rows from its position, counts up, then springs into rank. */
const ScoreRow = ({
  team,
  topScore,
  indexChange,
  rankChange,
  isCompact,
  isOwnTeam,
}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isNarrowScreen = useIsNarrowScreen();
  const sizes = isCompact ? COMPACT_SIZES : FULL_SIZES;
  const {rank, score, points} = team;
  const shownScore = useCountUp(score - points, score);
  const offset = useSharedValue(indexChange * (sizes.row + SPACING.sm));
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  const roles = isOwnTeam ? OWN_ROLES : OTHER_ROLES;
  const numberProps = {
    variant: isCompact ? 'titleMedium' : 'titleLarge',
    color: roles.text,
    maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
  };
  const direction = rankChange > 0 ? 'up' : 'down';

  useEffect(() => {
    offset.set(withDelay(COUNT_UP_DURATION_MS, withSpring(0, RANK_SPRING)));
  }, [offset]);

  return (
    <Animated.View
      accessible
      role="listitem"
      aria-label={t('games.standing', {rank, name: getTeamName(team), score})}
      style={offsetStyle}>
      <View
        style={[
          styles.row,
          {minHeight: sizes.row},
          isOwnTeam && styles.ownRow,
        ]}>
        <View style={styles.rank}>
          <Text {...numberProps}>{rank}</Text>
          {rankChange !== 0 && (
            <Icon
              name={`arrow-${direction}-bold`}
              size={16}
              color={roles[direction]}
            />
          )}
        </View>
        <TeamMascot team={team} size={sizes.mascot} />
        <View style={[styles.details, {gap: sizes.bar / 2}]}>
          <View style={styles.titles}>
            <Text
              variant={isCompact ? 'titleSmall' : 'titleMedium'}
              color={roles.text}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              numberOfLines={1}
              style={styles.name}>
              {getTeamName(team)}
            </Text>
            {isOwnTeam && !isNarrowScreen && (
              <Tag tone="overlay" label={t('common.you')} />
            )}
            <Text
              variant="labelMedium"
              color={roles.points}
              maxFontSizeMultiplier={1.2}
              style={styles.points}>
              {points > 0 && `+${formatScore(points)}`}
            </Text>
            <Text {...numberProps}>{formatScore(shownScore)}</Text>
          </View>
          <ScoreBar
            team={team}
            topScore={topScore}
            height={sizes.bar}
            gainColor={roles.gain}
            trackColor={roles.track}
          />
        </View>
      </View>
    </Animated.View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingLeft: SPACING.md,
      paddingRight: SPACING.lg,
      paddingVertical: SPACING.xs,
      borderRadius: RADII.card,
      backgroundColor: colors.gameSurface,
    },
    ownRow: {
      backgroundColor: colors.onGame,
      transform: [{rotate: '-1.2deg'}, {scale: 1.02}],
    },
    rank: {minWidth: 24, alignItems: 'center'},
    details: {flex: 1, paddingBottom: 2},
    titles: {flexDirection: 'row', alignItems: 'center', gap: 6},
    name: {flexShrink: 1},
    points: {marginLeft: 'auto'},
  });

export default ScoreRow;
