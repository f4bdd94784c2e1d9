import {ScrollView, StyleSheet} from 'react-native';
import {GUTTER, SPACING} from '../constants/theme';
import Chip from './Chip';

/** A full-width, scrolling choice of one among `options`, which are `{value, label}`. */
const ChipSelector = ({label, options, value, onChange, style}) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label={label}
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={[styles.scroller, style]}
    contentContainerStyle={styles.content}>
    {options.map(option => (
      <Chip
        key={option.value}
        role="radio"
        aria-checked={option.value === value}
        label={option.label}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0},
  content: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.xs,
  },
});

export default ChipSelector;
