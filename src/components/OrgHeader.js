import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GUTTER, MIN_TOUCH_SIZE, SPACING} from '../constants/theme';
import Icon from './Icon';
import IconLabel from './IconLabel';
import OrgAvatar from './OrgAvatar';
import Text from './Text';
import Touchable from './Touchable';

/** `summary` is the organisation's snapshot or list entry. `children` are actions. */
const OrgHeader = ({summary, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name, status, memberCount} = summary;

  return (
    <View style={styles.header}>
      <Touchable
        feedback="opacity"
        aria-label={t('common.org.switchFrom', {name})}
        onPress={() => navigation.navigate('OrgPicker')}
        style={styles.switcher}>
        <OrgAvatar name={name} />
        <View style={styles.shrink}>
          <View style={styles.titleRow}>
            <Text variant="titleLarge" numberOfLines={1} style={styles.shrink}>
              {name}
            </Text>
            <Icon name="chevron-down" size={20} color="onSurfaceVariant" />
          </View>
          {status === 'disconnected' ? (
            <IconLabel
              icon="cloud-off-outline"
              color="error"
              label={t('common.org.disconnected')}
            />
          ) : (
            <IconLabel
              icon="lock-outline"
              label={t('common.org.private', {count: memberCount})}
            />
          )}
        </View>
      </Touchable>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  switcher: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  shrink: {flexShrink: 1},
});

export default OrgHeader;
