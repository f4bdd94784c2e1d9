import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Screen from '../../../../components/Screen';
import {useAdapters} from '../../../../hooks/useClient';
import {useLiveGame} from '../../hooks/useLiveGame';
import ConnectionNotice from '../ConnectionNotice';
import GameBackground from '../GameBackground';
import GameButton from '../GameButton';
import WaitingForHost from '../WaitingForHost';
import ChoiceCounts from './ChoiceCounts';
import RevealHero from './RevealHero';
import RoundSummary from './RoundSummary';
import Scoreboard from './Scoreboard';

const OUTCOME_STYLES = {
  correct: {hue: 'teal', icon: 'check-circle', feedback: 'success'},
  wrong: {hue: 'red', icon: 'close-circle', feedback: 'error'},
  unanswered: {hue: 'yellow', icon: 'clock-alert', feedback: 'error'},
  joined: {hue: 'blue', icon: 'hand-wave', feedback: 'light'},
  hosting: {hue: 'indigo', icon: 'lightbulb-on', feedback: 'light'},
  watching: {hue: 'indigo', icon: 'lightbulb-on', feedback: 'light'},
};

const getOutcome = ({player, hostSession, hasJustJoined}) => {
  if (!player) {
    return hostSession ? 'hosting' : 'watching';
  }
  if (player.points === null) {
    return hasJustJoined ? 'joined' : 'unanswered';
  }
  return player.points > 0 ? 'correct' : 'wrong';
};

/** `hasJustJoined` is true when the user opened the game during this reveal. */
const RevealStage = ({hasJustJoined}) => {
  const {t} = useTranslation();
  const {haptics} = useAdapters();
  const insets = useSafeAreaInsets();
  const {game, view, player, hostSession} = useLiveGame();
  const outcome = getOutcome({player, hostSession, hasJustJoined});
  const {hue, icon, feedback} = OUTCOME_STYLES[outcome];
  const {base} = useTheme().teamColors[hue];
  const isLastQuestion = game.questionIndex === view.questionCount - 1;

  useEffect(() => {
    haptics.playFeedback(feedback);
  }, [haptics, feedback]);

  return (
    <Screen
      isScrollable
      statusBarStyle="dark-content"
      background={
        <>
          <GameBackground />
          <View
            style={[
              styles.statusBarFill,
              {height: insets.top + 1, backgroundColor: base},
            ]}
          />
        </>
      }
      footer={
        <>
          <ConnectionNotice />
          {hostSession ? (
            <GameButton
              label={t(
                isLastQuestion ? 'games.host.showPodium' : 'games.host.next',
              )}
              onPress={hostSession.showNextQuestion}
            />
          ) : (
            <WaitingForHost />
          )}
        </>
      }>
      <RevealHero outcome={outcome} icon={icon} color={base} />
      <Scoreboard />
      <RoundSummary />
      {view.choiceCounts && (
        <ChoiceCounts question={view.question} counts={view.choiceCounts} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  statusBarFill: {position: 'absolute', top: 0, left: 0, right: 0},
});

export default RevealStage;
