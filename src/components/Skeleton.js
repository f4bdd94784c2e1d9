import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useTheme} from 'react-native-paper';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';
import {RADII} from '../constants/theme';
import GradientFill from './GradientFill';

const SWEEP_ANIMATION = {
  animationName: css.keyframes({
    from: {transform: [{translateX: '-100%'}]},
    to: {transform: [{translateX: '100%'}]},
  }),
  animationDuration: 1200,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
};

/** As wide as the window, so that it crosses every block at the same speed. */
const GradientSweep = () => {
  const {surfaceVariant, skeletonHighlight} = useTheme().colors;
  const {width} = useWindowDimensions();
  return (
    <Animated.View style={[styles.sweep, {width}, SWEEP_ANIMATION]}>
      <GradientFill
        isHorizontal
        colors={[surfaceVariant, skeletonHighlight, surfaceVariant]}
      />
    </Animated.View>
  );
};

export const SkeletonBlock = ({
  width = '100%',
  height = 12,
  radius = RADII.pill,
  style,
}) => {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      style={[
        styles.block,
        {
          width,
          height,
          borderRadius: radius,
          backgroundColor: colors.surfaceVariant,
        },
        style,
      ]}>
      {!isMotionReduced && <GradientSweep />}
    </View>
  );
};

/** Groups `SkeletonBlock`s, and announces that content is loading. */
const Skeleton = ({style, children}) => {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={style}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  block: {overflow: 'hidden'},
  sweep: {position: 'absolute', top: 0, bottom: 0, left: 0},
});

export default Skeleton;
