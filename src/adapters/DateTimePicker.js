import {useTranslation} from 'react-i18next';
import ModalDateTimePicker from 'react-native-modal-datetime-picker';

const DateTimePicker = ({value, isDark, ...props}) => {
  const {t} = useTranslation();
  return (
    <ModalDateTimePicker
      {...props}
      date={value}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      confirmTextIOS={t('common.done')}
      cancelTextIOS={t('common.cancel')}
    />
  );
};

export default DateTimePicker;
