import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {getGameAsset} from '../../../../assets/games';
import {useAudioClip} from '../../../../hooks/useAudioClip';
import {useLiveGame} from '../../hooks/useLiveGame';
import ConnectionNotice from '../ConnectionNotice';
import GameFrame from '../GameFrame';
import TeamMascot from '../TeamMascot';
import OpenQuestion from './OpenQuestion';
import QuestionIntro from './QuestionIntro';
import QuestionProgress from './QuestionProgress';
import SkipButton from './SkipButton';

/** The intro, question and locked phases of one question. A song loads during the intro. */
const QuestionRound = () => {
  const {t} = useTranslation();
  const {game, view, player, hostSession} = useLiveGame();
  const asset = getGameAsset(view.question.assetId);
  const audioSource = asset?.kind === 'audio' ? asset.source : undefined;
  const clip = useAudioClip(audioSource, {isLooping: true});
  const {playClip} = clip;
  const isIntro = game.phase === 'intro';

  useEffect(() => {
    if (game.phase === 'question') {
      playClip();
    }
  }, [game.phase, playClip]);

  return (
    <GameFrame
      title={t('games.question.position', {
        position: game.questionIndex + 1,
        total: view.questionCount,
      })}
      trailing={
        hostSession ? (
          <SkipButton />
        ) : (
          player && <TeamMascot team={player.team} />
        )
      }
      notice={
        <>
          <QuestionProgress
            index={game.questionIndex}
            count={view.questionCount}
          />
          <ConnectionNotice />
        </>
      }>
      {isIntro ? (
        <QuestionIntro />
      ) : (
        <OpenQuestion clip={audioSource && clip} />
      )}
    </GameFrame>
  );
};

export default QuestionRound;
