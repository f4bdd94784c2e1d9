import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle, G} from 'react-native-svg';
import Text from '../../../../components/Text';
import {useAdapters, useClient} from '../../../../hooks/useClient';
import {usePulse} from '../../../../hooks/usePulse';

const URGENT_SECONDS = 5;
const URGENT_PULSE = {peakScale: 1.15, shrinkDurationMs: 380};
const RING = {cx: 48, cy: 48, r: 38, strokeWidth: 8, fill: 'none'};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const CountdownRing = ({secondsLeft, deadlineMs, timeLimitSec, size}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {haptics} = useAdapters();
  const {getServerTimeMs} = useClient();
  const fraction = useSharedValue(secondsLeft / timeLimitSec);
  const [pulseStyle, startPulse] = usePulse(URGENT_PULSE);
  const isUrgent = secondsLeft <= URGENT_SECONDS;

  // One segment per second keeps the arc on the server's clock. It shows time, so reduced motion keeps it.
  useEffect(() => {
    const nextSecond = Math.max(0, secondsLeft - 1);
    fraction.set(
      withTiming(nextSecond / timeLimitSec, {
        duration: Math.max(
          0,
          deadlineMs - nextSecond * 1000 - getServerTimeMs(),
        ),
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [deadlineMs, fraction, getServerTimeMs, secondsLeft, timeLimitSec]);

  useEffect(() => {
    if (isUrgent && secondsLeft > 0) {
      haptics.playFeedback('light');
      startPulse();
    }
  }, [haptics, isUrgent, secondsLeft, startPulse]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));

  return (
    <Animated.View
      accessible
      role="timer"
      aria-label={t('games.question.secondsLeft', {count: secondsLeft})}
      style={[styles.ring, {width: size, height: size}, pulseStyle]}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 96 96"
        style={StyleSheet.absoluteFill}>
        <Circle cx={48} cy={48} r={48} fill={colors.gameSurface} />
        <Circle {...RING} stroke={colors.gameBackground} />
        <G transform="rotate(-90 48 48)">
          <AnimatedCircle
            {...RING}
            stroke={isUrgent ? colors.gameDanger : colors.gameAccent}
            strokeDasharray={CIRCUMFERENCE}
            strokeLinecap="round"
            animatedProps={arcProps}
          />
        </G>
      </Svg>
      <Text
        variant="displaySmall"
        color={isUrgent ? 'gameDanger' : 'onGame'}
        allowFontScaling={false}
        style={{fontSize: size * 0.39, lineHeight: size * 0.48}}>
        {secondsLeft}
      </Text>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
});

export default CountdownRing;
