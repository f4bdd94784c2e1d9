import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../../constants/theme';
import {useCanWrite} from '../../../../hooks/useOrg';
import {useRecordQuery} from '../../../../hooks/useRecordQuery';
import {useLiveGame, useRunningGames} from '../../hooks/useLiveGame';
import GameButton from '../GameButton';
import GameFrame from '../GameFrame';
import GameMessage from '../GameMessage';
import PodiumFrame from './PodiumFrame';
import ShareResultButton from './ShareResultButton';

const FinalStage = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const {game, view, player} = useLiveGame();
  const {activityId} = game;
  const rematch = useRunningGames().find(
    other => other.activityId === activityId && other.id !== game.id,
  );
  const record = useRecordQuery({
    type: 'game_result',
    parentId: game.eventId,
    includeChildren: false,
  }).records.find(({data}) => data.gameId === game.id);
  // A phone that was offline for the last frame reads the saved result instead.
  const result = view ?? record?.data;

  if (!result) {
    return (
      <GameFrame>
        <GameMessage
          emoji="🏆"
          title={t('games.status.awaitingResult')}
          isLoading
        />
      </GameFrame>
    );
  }
  return (
    <PodiumFrame
      result={result}
      record={record}
      ownTeamId={player?.team.id}
      footer={
        canWrite && (
          <View style={styles.buttons}>
            <GameButton
              variant={rematch ? 'raised' : 'outlined'}
              isDisabled={!rematch && !record}
              label={t(
                rematch ? 'games.podium.joinRematch' : 'games.podium.playAgain',
              )}
              onPress={() =>
                navigation.replaceParams(
                  rematch
                    ? {gameId: rematch.id}
                    : {activityId, previousResultId: record.id},
                )
              }
              style={styles.button}
            />
            <ShareResultButton
              result={result}
              {...(rematch && {variant: 'outlined', icon: undefined})}
              style={styles.button}
            />
          </View>
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: SPACING.sm},
  button: {flexGrow: 1, flexShrink: 1},
});

export default FinalStage;
