import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '../../../../components/Text';
import {SPACING} from '../../../../constants/theme';
import {rankTeams} from '../../../../domain/scoring';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import {formatOwnStanding} from '../../../../i18n/gameFormatters';
import {useLiveGame} from '../../hooks/useLiveGame';
import ScoreRow from './ScoreRow';

const MAX_FULL_SIZE_ROW_COUNT = 4;

/** In the compact layout the player's row may be out of view, so a sentence also gives its position. */
const Scoreboard = () => {
  const {t} = useTranslation();
  const {game, view, player} = useLiveGame();
  const teams = rankTeams(view.teams);
  const previousTeams = rankTeams(
    view.teams.map(({id, score, points}) => ({id, score: score - points})),
  );
  const isCompact =
    useIsShortScreen() || teams.length > MAX_FULL_SIZE_ROW_COUNT;
  const hadScores = previousTeams[0].score > 0;

  return (
    <View style={styles.board}>
      <View style={styles.header}>
        <Text role="heading" variant="headlineSmall" color="onGame">
          {t('games.reveal.scoreboard')}
        </Text>
        <Text variant="labelMedium" color="onGameVariant">
          {t('games.reveal.position', {
            position: game.questionIndex + 1,
            total: view.questionCount,
          })}
        </Text>
        {isCompact && player && (
          <Text
            variant="labelMedium"
            color="gameAccent"
            style={styles.standing}>
            {formatOwnStanding(teams, player.team.id)}
          </Text>
        )}
      </View>
      <View role="list" style={styles.rows}>
        {teams.map((team, index) => {
          const previousIndex = previousTeams.findIndex(
            ({id}) => id === team.id,
          );
          return (
            <ScoreRow
              key={team.id}
              team={team}
              topScore={teams[0].score}
              indexChange={previousIndex - index}
              rankChange={
                hadScores ? previousTeams[previousIndex].rank - team.rank : 0
              }
              isCompact={isCompact}
              isOwnTeam={team.id === player?.team.id}
            />
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  board: {gap: SPACING.md},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  standing: {width: '100%'},
  rows: {gap: SPACING.sm},
});

export default Scoreboard;
