import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {MIN_TOUCH_SIZE, RADII, SPACING, TYPOGRAPHY} from '../constants/theme';
import Icon from './Icon';
import IconButton from './IconButton';

// A placeholder cannot wrap or scroll, so it grows less than typed text.
const MAX_PLACEHOLDER_FONT_SCALE = 1.4;

const SearchField = ({
  placeholder,
  value,
  onChangeText,
  InputComponent = TextInput,
  style,
  ...inputProps
}) => {
  const {t} = useTranslation();
  const {colors, dark} = useTheme();

  return (
    <View
      style={[styles.field, {backgroundColor: colors.surfaceVariant}, style]}>
      <Icon name="magnify" color="onSurfaceVariant" />
      <InputComponent
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={value === '' ? MAX_PLACEHOLDER_FONT_SCALE : 2}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        returnKeyType="search"
        selectionColor={colors.primaryFixed}
        value={value}
        onChangeText={onChangeText}
        style={[styles.input, {color: colors.onSurface}]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.pill,
  },
  input: {
    ...TYPOGRAPHY.bodyMedium,
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
  },
});

export default SearchField;
