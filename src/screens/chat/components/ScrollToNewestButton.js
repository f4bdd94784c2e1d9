import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import CountBadge from '../../../components/CountBadge';
import IconButton from '../../../components/IconButton';
import {FLOATING_SHADOW, GUTTER, SPACING} from '../../../constants/theme';

/** `unseenCount` messages have arrived since the user scrolled away from the newest. */
const ScrollToNewestButton = ({unseenCount, onPress}) => {
  const {t} = useTranslation();
  return (
    <IconButton
      tone="inverse"
      icon="chevron-down"
      label={t('chat.scrollToNewest', {count: unseenCount})}
      onPress={onPress}
      style={styles.button}>
      <CountBadge count={unseenCount} style={styles.badge} />
    </IconButton>
  );
};

const styles = StyleSheet.create({
  button: {
    ...FLOATING_SHADOW,
    position: 'absolute',
    right: GUTTER,
    bottom: SPACING.sm,
  },
  badge: {position: 'absolute', top: -SPACING.sm, right: -SPACING.xs},
});

export default ScrollToNewestButton;
