import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import CountBadge from '../components/CountBadge';
import Icon from '../components/Icon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import {SPACING} from '../constants/theme';
import {useThemedStyles} from '../hooks/useThemedStyles';
import {TABS} from './tabs';

// The top of iOS's bottom inset is empty, but Android's navigation buttons fill theirs.
const INSET_OVERLAP_DP = Platform.OS === 'android' ? 0 : SPACING.sm;

const useNoBadge = () => 0;

const TabButton = ({
  name,
  icon,
  useBadgeCount = useNoBadge,
  isActive,
  onPress,
}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const count = useBadgeCount();
  const label = t(`common.tabs.${name}`);

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={
        count > 0 ? t('common.tabs.withBadge', {label, count}) : label
      }
      onPress={onPress}
      style={styles.tab}>
      <View style={[styles.pill, isActive && styles.activePill]}>
        <Icon
          name={icon}
          size={24}
          color={isActive ? 'onPrimaryFixed' : 'onSurfaceVariant'}
        />
        <CountBadge count={count} style={styles.badge} />
      </View>
      <Text
        variant="labelSmall"
        color={isActive ? 'onSurface' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={1.3}
        numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
};

const TabBar = ({state, navigation, insets}) => {
  const styles = useThemedStyles(createStyles);

  const selectTab = route => {
    // `useScrollToTop` listens for this event.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  };

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {paddingBottom: Math.max(insets.bottom - INSET_OVERLAP_DP, SPACING.sm)},
      ]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          {...TABS[index]}
          isActive={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      paddingHorizontal: SPACING.xs,
      borderTopWidth: 1,
      borderTopColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    tab: {flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm},
    pill: {
      width: 56,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 16,
      backgroundColor: colors.surface,
    },
    activePill: {backgroundColor: colors.primaryFixed},
    badge: {
      position: 'absolute',
      top: -5,
      right: -2,
      borderWidth: 2,
      borderColor: colors.surface,
    },
  });

export default TabBar;
