import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useTheme} from 'react-native-paper';
import {SPACING, TYPOGRAPHY} from '../constants/theme';
import {useThemedStyles} from '../hooks/useThemedStyles';
import FieldFrame from './FieldFrame';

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
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      isFocused={isFocused}
      style={style}>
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
    </FieldFrame>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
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
