import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADII, SPACING} from '../constants/theme';
import Icon from './Icon';
import Text from './Text';

const ICON_BY_TONE = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** `children` are compact buttons. */
const Notice = ({
  tone = 'info',
  icon = ICON_BY_TONE[tone],
  title,
  body,
  style,
  children,
}) => {
  const {container, onContainer} = useTheme().tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, {backgroundColor: container}, style]}>
      <Icon name={icon} color={onContainer} />
      <View style={styles.content}>
        {Boolean(title) && (
          <Text variant="titleSmall" color={onContainer}>
            {title}
          </Text>
        )}
        {Boolean(body) && (
          <Text variant="bodySmall" color={onContainer}>
            {body}
          </Text>
        )}
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  content: {flex: 1, justifyContent: 'center', gap: SPACING.xs},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});

export default Notice;
