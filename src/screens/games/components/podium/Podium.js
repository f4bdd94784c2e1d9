import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Icon from '../../../../components/Icon';
import MemberAvatar from '../../../../components/MemberAvatar';
import Text from '../../../../components/Text';
import {SPACING} from '../../../../constants/theme';
import {rankTeams} from '../../../../domain/scoring';
import {PODIUM_RANK_COUNT} from '../../../../domain/games/season';
import {useAdapters} from '../../../../hooks/useClient';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import {useMemberNames} from '../../../../hooks/useMembers';
import {
  formatMargin,
  formatWinners,
  getTeamName,
  listTeamsOfRank,
} from '../../../../i18n/gameFormatters';
import {useEntranceProgress} from '../../hooks/useGameMotion';
import Confetti from '../Confetti';
import TeamMascot from '../TeamMascot';
import PodiumBlock from './PodiumBlock';
import StandingRow from './StandingRow';

const RISE_INTERVAL_MS = 400;
// More tied teams than this do not fit side by side; the others are listed below with the same rank.
const MAX_BLOCK_COUNT = 4;
const MAX_LARGE_HEADLINE_LENGTH = 11;
const MAX_MEDIUM_HEADLINE_LENGTH = 16;

const selectHeadlineVariant = ({length}, isShortScreen) => {
  if (length > MAX_MEDIUM_HEADLINE_LENGTH) {
    return 'headlineSmall';
  }
  return isShortScreen || length > MAX_LARGE_HEADLINE_LENGTH
    ? 'displaySmall'
    : 'displayLarge';
};

const Podium = ({result: {teams, topPlayer}, ownTeamId}) => {
  const {t} = useTranslation();
  const {haptics} = useAdapters();
  const getMemberName = useMemberNames();
  const isShortScreen = useIsShortScreen();
  const rankedTeams = rankTeams(teams);
  const blockTeams = rankedTeams
    .filter(team => team.rank <= PODIUM_RANK_COUNT)
    .slice(0, MAX_BLOCK_COUNT);
  const [first, second, ...others] = blockTeams;
  const ranksInRiseOrder = [
    ...new Set(blockTeams.map(team => team.rank)),
  ].reverse();
  const getDelayMs = rank => ranksInRiseOrder.indexOf(rank) * RISE_INTERVAL_MS;
  const winnerDelayMs = getDelayMs(1) + RISE_INTERVAL_MS;
  const headline = formatWinners(teams, 'present');

  const progress = useEntranceProgress({
    durationMs: 300,
    delayMs: winnerDelayMs,
  });
  const headlineStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{scale: 0.8 + 0.2 * progress.get()}],
  }));

  useEffect(() => {
    const timer = setTimeout(
      () => haptics.playFeedback('heavy'),
      winnerDelayMs,
    );
    return () => clearTimeout(timer);
  }, [haptics, winnerDelayMs]);

  return (
    <>
      <Animated.View style={[styles.headline, headlineStyle]}>
        <Text
          role="heading"
          variant={selectHeadlineVariant(headline, isShortScreen)}
          color="onGame"
          isCentered>
          {headline}
        </Text>
        <Text variant="titleSmall" color="onGame" isCentered>
          {formatMargin(teams)}
        </Text>
      </Animated.View>
      <View role="list" style={styles.standings}>
        <View style={styles.blocks}>
          <Confetti
            count={isShortScreen ? 18 : 28}
            bandPercent={32}
            delayMs={winnerDelayMs}
            style={styles.confetti}
          />
          {[second, first, ...others].map(team => (
            <PodiumBlock
              key={team.id}
              team={team}
              isShared={listTeamsOfRank(rankedTeams, team.rank).length > 1}
              isOwnTeam={team.id === ownTeamId}
              isNarrow={blockTeams.length === MAX_BLOCK_COUNT}
              delayMs={getDelayMs(team.rank)}
            />
          ))}
        </View>
        {rankedTeams.slice(blockTeams.length).map(team => (
          <StandingRow
            key={team.id}
            title={getTeamName(team)}
            score={team.score}
            isOwn={team.id === ownTeamId}>
            <Text
              variant="titleLarge"
              color="onGame"
              isCentered
              style={styles.rank}>
              {team.rank}
            </Text>
            <TeamMascot team={team} size={38} />
          </StandingRow>
        ))}
        {topPlayer && (
          <StandingRow
            title={getMemberName(topPlayer.userId)}
            subtitle={t('games.podium.topPlayer')}
            score={topPlayer.score}>
            <Icon name="star" size={20} color="gameAccent" />
            <MemberAvatar userId={topPlayer.userId} size={38} />
          </StandingRow>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  headline: {flexGrow: 1, justifyContent: 'center', gap: 2},
  standings: {flexGrow: 1, gap: SPACING.sm},
  blocks: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  confetti: {top: 0, bottom: '72%'},
  rank: {minWidth: 20},
});

export default Podium;
