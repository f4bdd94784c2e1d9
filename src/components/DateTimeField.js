import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADII, SPACING} from '../constants/theme';
import {useAdapters} from '../hooks/useClient';
import {useThemedStyles} from '../hooks/useThemedStyles';
import {formatDate, formatTime} from '../i18n/formatters';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** Opens the native picker. `mode` is `date` or `time`; `value` and the argument of `onChange` are Dates in the phone's zone. */
const DateTimeField = ({
  label,
  mode,
  value,
  minimumDate,
  error,
  onChange,
  style,
}) => {
  const {dark} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {DateTimePicker} = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const text = mode === 'date' ? formatDate(value) : formatTime(value);

  const openPicker = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  const confirmValue = date => {
    setIsOpen(false);
    onChange(date);
  };

  return (
    <View style={[styles.field, style]}>
      <Text variant="labelMedium" color="onSurfaceVariant">
        {label}
      </Text>
      <Touchable
        feedback="opacity"
        aria-label={`${label}, ${text}`}
        onPress={openPicker}
        style={[styles.box, Boolean(error) && styles.invalidBox]}>
        <Icon
          name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
          size={20}
          color="primary"
        />
        <Text style={styles.value}>{text}</Text>
      </Touchable>
      {Boolean(error) && (
        <Text role="alert" variant="bodySmall" color="error">
          {error}
        </Text>
      )}
      <DateTimePicker
        isVisible={isOpen}
        isDark={dark}
        mode={mode}
        value={value}
        minimumDate={minimumDate}
        onConfirm={confirmValue}
        onCancel={() => setIsOpen(false)}
      />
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
    invalidBox: {borderColor: colors.error},
    value: {flexShrink: 1},
  });

export default DateTimeField;
