import {StyleSheet, View} from 'react-native';
import {BRAND_COLORS, RADII} from '../constants/theme';
import Text from './Text';

const MAX_SHOWN_COUNT = 99;

/** Renders nothing for a count of 0. */
const CountBadge = ({count, style}) =>
  count > 0 && (
    <View style={[styles.badge, style]}>
      <Text
        variant="labelSmall"
        color="onPrimaryFixed"
        maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.apricot,
  },
});

export default CountBadge;
