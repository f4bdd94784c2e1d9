import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import {BRAND_COLORS, GUTTER, SPACING} from '../../../constants/theme';
import {useGoBack} from '../../../hooks/useGoBack';
import {useOverlays} from '../../../hooks/useOverlays';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {useEventActions} from '../hooks/useEventActions';

export const TOP_BAR_HEIGHT = 56;

/** Buttons that float over the cover, and an opaque bar with the title once the cover has scrolled away. */
const EventTopBar = ({event, nowMs, isOverCover, hasStatusBarBackdrop}) => {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const {showActionSheet} = useOverlays();
  const actions = useEventActions(event, nowMs);
  const buttonProps = isOverCover && {
    color: 'onPrimaryFixed',
    style: styles.floatingButton,
  };

  return (
    <View style={[styles.container, !isOverCover && styles.opaque]}>
      <View
        style={[{height: insets.top}, hasStatusBarBackdrop && styles.backdrop]}
      />
      <View style={styles.bar}>
        <IconButton
          {...buttonProps}
          icon="arrow-left"
          label={t('common.back')}
          onPress={goBack}
        />
        {!isOverCover && (
          <Text variant="titleLarge" numberOfLines={1} style={styles.title}>
            {event.data.title}
          </Text>
        )}
        {actions.length > 0 && (
          <IconButton
            {...buttonProps}
            icon="dots-horizontal"
            label={t('common.moreOptions')}
            onPress={() => showActionSheet({actions})}
          />
        )}
      </View>
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      top: 0,
      right: 0,
      left: 0,
      zIndex: 1,
      pointerEvents: 'box-none',
    },
    opaque: {
      borderBottomWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.background,
      pointerEvents: 'auto',
    },
    backdrop: {backgroundColor: colors.backdrop},
    bar: {
      height: TOP_BAR_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACING.xs,
      paddingHorizontal: GUTTER,
      pointerEvents: 'box-none',
    },
    title: {flex: 1},
    floatingButton: {backgroundColor: BRAND_COLORS.white},
  });

export default EventTopBar;
