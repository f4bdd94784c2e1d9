import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {Easing, useAnimatedStyle} from 'react-native-reanimated';
import Text from '../../../../components/Text';
import {RADII, SPACING} from '../../../../constants/theme';
import {INTRO_DURATION_MS} from '../../../../domain/games/timing';
import {useIsShortScreen} from '../../../../hooks/useIsShortScreen';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import QuestionPicture from '../../../activities/components/QuestionPicture';
import TemplateIcon from '../../../activities/components/TemplateIcon';
import {useEntranceProgress} from '../../hooks/useGameMotion';
import {useLiveGame} from '../../hooks/useLiveGame';

const ICON_ENTRANCE = {durationMs: 500, easing: Easing.out(Easing.back(2))};
const BAR_ENTRANCE = {durationMs: INTRO_DURATION_MS, easing: Easing.linear};

/** Reading time before the timer starts. The picture loads meanwhile, invisibly. */
const QuestionIntro = () => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {game, view} = useLiveGame();
  const isShortScreen = useIsShortScreen();
  const iconProgress = useEntranceProgress(ICON_ENTRANCE);
  const barProgress = useEntranceProgress(BAR_ENTRANCE);
  const iconStyle = useAnimatedStyle(() => ({
    transform: [
      {scale: iconProgress.get()},
      {rotate: `${-6 * iconProgress.get()}deg`},
    ],
  }));
  const barStyle = useAnimatedStyle(() => ({
    width: `${100 * barProgress.get()}%`,
  }));
  const isLastQuestion =
    game.questionIndex > 0 && game.questionIndex === view.questionCount - 1;

  return (
    <View aria-live="polite" style={styles.intro}>
      <View aria-hidden style={styles.preloader}>
        <QuestionPicture
          question={view.question}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Animated.View style={iconStyle}>
        <TemplateIcon
          template={view.template}
          size={isShortScreen ? 80 : 112}
        />
      </Animated.View>
      <Text variant="titleLarge" color="gameAccent" isCentered>
        {t(isLastQuestion ? 'games.question.last' : 'games.question.getReady')}
      </Text>
      <Text
        role="heading"
        variant={isShortScreen ? 'headlineSmall' : 'headlineLarge'}
        color="onGame"
        isCentered
        style={styles.prompt}>
        {view.question.prompt}
      </Text>
      <View style={styles.track}>
        <Animated.View style={[styles.bar, barStyle]} />
      </View>
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    intro: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.lg,
      paddingBottom: 2 * SPACING.xxl,
    },
    preloader: {position: 'absolute', width: 280, height: 210, opacity: 0},
    prompt: {alignSelf: 'stretch'},
    track: {
      width: 180,
      marginTop: SPACING.lg,
      borderRadius: RADII.pill,
      backgroundColor: colors.gameSurface,
    },
    bar: {
      height: 10,
      borderRadius: RADII.pill,
      backgroundColor: colors.gameAccent,
    },
  });

export default QuestionIntro;
