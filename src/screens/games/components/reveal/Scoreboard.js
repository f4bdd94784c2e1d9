import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '../../../../components/Text';
import {SPACING} from '../../../../constants/theme';
import {rankTeams} from '../../../../domain/scoring';
import {useLiveGame} from '../../hooks/useLiveGame';
import ScoreRow from './ScoreRow';

const Scoreboard = () => {
  const {t} = useTranslation();
  const {game, view, player} = useLiveGame();
  const teams = rankTeams(view.teams);
  const previousTeams = rankTeams(
    view.teams.map(({id, score, points}) => ({id, score: score - points})),
  );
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
  rows: {gap: SPACING.sm},
});

export default Scoreboard;
