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
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import {formatScore, getTeamName} from '../../../../i18n/gameFormatters';
import {COUNT_UP_DURATION_MS, useCountUp} from '../../hooks/useGameMotion';
import TeamMascot from '../TeamMascot';
import ScoreBar from './ScoreBar';

const ROW_HEIGHT = 74;
const RANK_SPRING = {damping: 14, stiffness: 160, mass: 1};

const OWN_ROLES = {
  text: 'onPrimaryFixed',
  points: 'gameSuccessOnWhite',
  gain: 'gameBackground',
  up: 'gameSuccessOnWhite',
  down: 'gameDangerOnWhite',
};
const OTHER_ROLES = {
  text: 'onGame',
  points: 'onGameVariant',
  gain: 'onGame',
  up: 'gameSuccess',
  down: 'gameDanger',
};

/** Starts `indexChange` rows from its position, counts up, then springs into rank. */
const ScoreRow = ({team, topScore, indexChange, rankChange, isOwnTeam}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isShortScreen = useIsShortScreen();
  const {rank, score, points} = team;
  const shownScore = useCountUp(score - points, score);
  const offset = useSharedValue(indexChange * (ROW_HEIGHT + SPACING.sm));
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  const roles = isOwnTeam ? OWN_ROLES : OTHER_ROLES;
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
      <View style={[styles.row, isOwnTeam && styles.ownRow]}>
        <View style={styles.rank}>
          <Text variant="titleLarge" color={roles.text}>
            {rank}
          </Text>
          {rankChange !== 0 && (
            <Icon
              name={`arrow-${direction}-bold`}
              size={16}
              color={roles[direction]}
            />
          )}
        </View>
        <TeamMascot team={team} size={isShortScreen ? 36 : 46} />
        <View style={styles.details}>
          <View style={styles.titles}>
            <Text
              variant="titleMedium"
              color={roles.text}
              numberOfLines={1}
              style={styles.name}>
              {getTeamName(team)}
            </Text>
            {isOwnTeam && !isShortScreen && (
              <Tag tone="overlay" label={t('common.you')} />
            )}
            <Text
              variant="labelMedium"
              color={roles.points}
              maxFontSizeMultiplier={1.2}
              style={styles.points}>
              {points > 0 && `+${formatScore(points)}`}
            </Text>
            <Text variant="titleLarge" color={roles.text}>
              {formatScore(shownScore)}
            </Text>
          </View>
          <ScoreBar team={team} topScore={topScore} gainColor={roles.gain} />
        </View>
      </View>
    </Animated.View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    row: {
      minHeight: ROW_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingLeft: SPACING.md,
      paddingRight: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.card,
      backgroundColor: colors.gameSurface,
    },
    ownRow: {
      backgroundColor: colors.onGame,
      transform: [{rotate: '-1.2deg'}, {scale: 1.02}],
    },
    rank: {minWidth: 24, alignItems: 'center'},
    details: {flex: 1, gap: 6},
    titles: {flexDirection: 'row', alignItems: 'center', gap: 6},
    name: {flexShrink: 1},
    points: {marginLeft: 'auto'},
  });

export default ScoreRow;
