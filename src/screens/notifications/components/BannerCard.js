import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import {FLOATING_SHADOW, RADII, SPACING} from '../../../constants/theme';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {useEntryText} from '../hooks/useEntryText';
import EntrySummary from './EntrySummary';

const DISPLAY_DURATION_MS = 6000;

const BannerCard = ({entry, onPress, onDismiss}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const text = useEntryText(entry);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(onDismiss, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [entry, text, onDismiss]);

  return (
    <Animated.View
      testID="notification-banner"
      entering={FadeInUp}
      style={[styles.card, {top: insets.top + SPACING.xs}]}>
      <Touchable feedback="opacity" onPress={onPress} style={styles.content}>
        <EntrySummary entry={entry} backgroundRole="surface" />
      </Touchable>
      <IconButton
        icon="close"
        color="onSurfaceVariant"
        label={t('notifications.dismiss')}
        onPress={onDismiss}
      />
    </Animated.View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    card: {
      ...FLOATING_SHADOW,
      position: 'absolute',
      right: SPACING.sm,
      left: SPACING.sm,
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: SPACING.xs,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: RADII.hero,
      backgroundColor: colors.surface,
    },
    content: {flex: 1, flexDirection: 'row', padding: 14, paddingRight: 0},
  });

export default BannerCard;
