import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import IconButton from '../../../components/IconButton';
import {RADII} from '../../../constants/theme';
import {useOrg} from '../../../hooks/useOrg';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

const InboxButton = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const count = useStore(
    useOrg().notifications.store,
    state => state.entries.filter(entry => !entry.isRead).length,
  );

  return (
    <IconButton
      icon="bell-outline"
      label={t('notifications.inbox.open', {count})}
      onPress={() => navigation.navigate('Inbox')}>
      {count > 0 && <View style={styles.dot} />}
    </IconButton>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    dot: {
      position: 'absolute',
      top: 8,
      right: 9,
      width: 13,
      height: 13,
      borderWidth: 2,
      borderColor: colors.background,
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
  });

export default InboxButton;
