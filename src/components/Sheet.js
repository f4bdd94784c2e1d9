import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import {Easing, useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {REDUCED_MOTION_FADE_MS} from '../constants/motion';
import {RADII, SPACING} from '../constants/theme';
import {useThemedStyles} from '../hooks/useThemedStyles';
import Text from './Text';

const ANIMATION = {duration: 280, easing: Easing.out(Easing.cubic)};
// Under reduced motion, Reanimated skips the slide.
const FADE_IN = {
  animationName: {from: {opacity: 0}},
  animationDuration: REDUCED_MOTION_FADE_MS,
};

const SheetBackdrop = props => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
};

const SheetBackground = ({style}) => (
  <View style={[style, useThemedStyles(createStyles).background]} />
);

const SheetHandle = () => <View style={useThemedStyles(createStyles).handle} />;

/**
 * A bottom sheet that fits its content and scrolls when it must. `onDismiss` runs once it has closed,
 * whatever closed it. Its children render outside the navigator, so they cannot call `useNavigation`.
 */
const Sheet = ({
  isVisible,
  onDismiss,
  title,
  subtitle,
  contentStyle,
  children,
}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  // A closing modal no longer renders, so it would call the `onDismiss` from before it was hidden.
  const onDismissRef = useRef(onDismiss);

  useEffect(() => {
    onDismissRef.current = onDismiss;
  });

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const modal = modalRef.current;
    Keyboard.dismiss();
    isPresentedRef.current = true;
    modal.present();
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        modal.dismiss();
        return true;
      },
    );
    return () => {
      subscription.remove();
      if (isPresentedRef.current) {
        modal.dismiss();
      }
    };
  }, [isVisible]);

  const handleDismiss = () => {
    isPresentedRef.current = false;
    onDismissRef.current();
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      keyboardBlurBehavior="restore"
      maxDynamicContentSize={height - insets.top - SPACING.xl}
      stackBehavior="push"
      style={isMotionReduced ? FADE_IN : undefined}
      topInset={insets.top}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title ?? t('common.options')}
          onAccessibilityEscape={() => modalRef.current.dismiss()}
          style={[
            styles.content,
            {paddingBottom: insets.bottom + SPACING.lg},
            contentStyle,
          ]}>
          {Boolean(title) && (
            <View style={styles.titles}>
              <Text role="heading" variant="headlineSmall">
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text color="onSurfaceVariant">{subtitle}</Text>
              )}
            </View>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    backdrop: {backgroundColor: colors.backdrop},
    background: {
      borderTopLeftRadius: RADII.hero,
      borderTopRightRadius: RADII.hero,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
    handle: {
      width: 36,
      height: 4,
      alignSelf: 'center',
      marginVertical: SPACING.sm,
      borderRadius: RADII.pill,
      backgroundColor: colors.outline,
    },
    content: {
      gap: SPACING.md,
      paddingHorizontal: SPACING.xl,
      paddingTop: SPACING.sm,
    },
    titles: {gap: SPACING.xs},
  });

export default Sheet;
