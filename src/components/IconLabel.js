import {StyleSheet, View} from 'react-native';
import {SPACING} from '../constants/theme';
import Icon from './Icon';
import Text from './Text';

/** Metadata text after a small icon. */
const IconLabel = ({
  icon,
  label,
  color = 'onSurfaceVariant',
  numberOfLines = 1,
  style,
  ...textProps
}) => (
  <View style={[styles.row, style]}>
    <Icon name={icon} size={14} color={color} />
    <Text
      variant="bodySmall"
      color={color}
      numberOfLines={numberOfLines}
      style={styles.label}
      {...textProps}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  label: {flexShrink: 1},
});

export default IconLabel;
