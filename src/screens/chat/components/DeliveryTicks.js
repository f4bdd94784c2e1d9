import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Icon from '../../../components/Icon';
import {RADII} from '../../../constants/theme';

const ICON_BY_STATUS = {
  sending: 'clock-outline',
  sent: 'check',
  delivered: 'check-all',
  read: 'check-all',
};

/** `readTone` colours the pill that distinguishes read from delivered. */
const DeliveryTicks = ({
  status,
  color = 'onSurfaceVariant',
  readTone = 'inverse',
}) => {
  const {t} = useTranslation();
  const {container, onContainer} = useTheme().tones[readTone];
  const isRead = status === 'read';

  return (
    <View
      role="img"
      aria-label={t(`chat.status.${status}`)}
      style={isRead && [styles.pill, {backgroundColor: container}]}>
      <Icon
        name={ICON_BY_STATUS[status]}
        size={isRead || status === 'sending' ? 14 : 16}
        color={isRead ? onContainer : color}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {paddingHorizontal: 4, paddingVertical: 1, borderRadius: RADII.pill},
});

export default DeliveryTicks;
