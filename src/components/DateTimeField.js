import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useAdapters} from '../hooks/useClient';
import {formatDate, formatTime} from '../i18n/formatters';
import FieldFrame from './FieldFrame';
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
    <View style={style}>
      <FieldFrame
        BoxComponent={Touchable}
        label={label}
        error={error}
        feedback="opacity"
        aria-label={`${label}, ${text}`}
        onPress={openPicker}>
        <Icon
          name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
          size={20}
          color="primary"
        />
        <Text style={styles.value}>{text}</Text>
      </FieldFrame>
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

const styles = StyleSheet.create({value: {flexShrink: 1}});

export default DateTimeField;
