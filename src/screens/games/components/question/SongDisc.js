import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import Animated, {
  Easing,
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';
import Icon from '../../../../components/Icon';
import Touchable from '../../../../components/Touchable';
import {BRAND_COLORS} from '../../../../constants/theme';

const REVOLUTION = {duration: 2400, easing: Easing.linear};
const GROOVE_RADII = [26, 32, 38, 44];

/** A record that spins while `clip`, the result of `useAudioClip`, plays. */
const SongDisc = ({clip: {isPlaying, playClip, stopClip}, size}) => {
  const {t} = useTranslation();
  const {teamColors} = useTheme();
  const degrees = useSharedValue(0);
  const spinStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${degrees.get()}deg`}],
  }));

  useEffect(() => {
    if (isPlaying) {
      degrees.set(withRepeat(withTiming(degrees.get() + 360, REVOLUTION), -1));
    }
    return () => cancelAnimation(degrees);
  }, [degrees, isPlaying]);

  return (
    <Touchable
      aria-label={t(
        isPlaying ? 'games.question.stopSong' : 'games.question.playSong',
      )}
      onPress={isPlaying ? stopClip : playClip}
      style={[styles.disc, {width: size, height: size}]}>
      <Animated.View style={[StyleSheet.absoluteFill, spinStyle]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle cx={50} cy={50} r={50} fill={BRAND_COLORS.navy} />
          {GROOVE_RADII.map(radius => (
            <Circle
              key={radius}
              cx={50}
              cy={50}
              r={radius}
              fill="none"
              stroke={BRAND_COLORS.white}
              strokeOpacity={0.14}
              strokeWidth={0.6}
            />
          ))}
          <Path
            d="M50 12A38 38 0 0 1 83 31M50 88A38 38 0 0 1 17 69"
            fill="none"
            stroke={BRAND_COLORS.cream}
            strokeLinecap="round"
            strokeWidth={2.5}
          />
          <Circle cx={50} cy={50} r={20} fill={teamColors.pink.base} />
        </Svg>
      </Animated.View>
      <Icon
        name={isPlaying ? 'stop' : 'play'}
        size={size * 0.24}
        color="onPrimaryFixed"
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  disc: {alignSelf: 'center', alignItems: 'center', justifyContent: 'center'},
});

export default SongDisc;
