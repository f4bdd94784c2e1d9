import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../constants/theme';
import {useThemedStyles} from '../hooks/useThemedStyles';
import Text from './Text';

/** A form field's label, box and error or hint. `children` fill the box, and `boxProps` go to `BoxComponent`. */
const FieldFrame = ({
  label,
  error,
  hint,
  isFocused = false,
  BoxComponent = View,
  style,
  ...boxProps
}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.field, style]}>
      <Text variant="labelMedium" color="onSurfaceVariant">
        {label}
      </Text>
      <BoxComponent
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}
        {...boxProps}
      />
      {Boolean(error || hint) && (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="bodySmall"
          color={error ? 'error' : 'onSurfaceVariant'}>
          {error || hint}
        </Text>
      )}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    field: {gap: SPACING.sm},
    box: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: RADII.card,
      backgroundColor: colors.surface,
    },
    focusedBox: {borderColor: colors.primary},
    invalidBox: {borderColor: colors.error},
  });

export default FieldFrame;
