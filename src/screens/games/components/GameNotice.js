import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import {BRAND_COLORS, RADII, SPACING} from '../../../constants/theme';
import {MAX_FIXED_FONT_SCALE} from '../fontScale';

/** A status on the game background. `children` is an optional action. */
const GameNotice = ({icon, message, children}) => (
  <View role="status" aria-live="polite" style={styles.notice}>
    <Icon name={icon} size={20} color="onPrimaryFixed" />
    <Text
      variant="labelMedium"
      color="onPrimaryFixed"
      maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      style={styles.message}>
      {message}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: BRAND_COLORS.cream,
  },
  message: {flex: 1},
});

export default GameNotice;
