import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADII, SPACING, TYPOGRAPHY} from '../constants/theme';
import {useThemedStyles} from '../hooks/useThemedStyles';
import Text from './Text';

/** A labelled input with its error. Inside a `Sheet`, pass `InputComponent={BottomSheetTextInput}`. */
const TextField = ({
  label,
  error,
  hint,
  leading,
  trailing,
  InputComponent = TextInput,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const {colors, dark} = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      <Text variant="labelMedium" color="onSurfaceVariant">
        {label}
      </Text>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}>
        {leading}
        <InputComponent
          aria-label={label}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primaryFixed}
          cursorColor={colors.primary}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            inputStyle,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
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
    // A line height would misalign a single-line input on iOS.
    input: {
      ...TYPOGRAPHY.bodyLarge,
      lineHeight: undefined,
      flex: 1,
      minWidth: 0,
      minHeight: 54,
      paddingHorizontal: SPACING.xs,
      color: colors.onSurface,
    },
    multilineInput: {
      minHeight: 96,
      paddingVertical: 14,
      lineHeight: TYPOGRAPHY.bodyLarge.lineHeight,
      textAlignVertical: 'top',
    },
  });

export default TextField;
