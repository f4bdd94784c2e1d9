import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING} from '../constants/theme';
import Button from './Button';
import Text from './Text';

/** `children` follow the title. `detail` is text at the far end, and `action` holds a `Button`'s props. */
const SectionHeader = ({title, detail, action, style, children}) => (
  <View style={[styles.header, style]}>
    <View style={styles.titles}>
      <Text role="heading" variant="titleMedium" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
    {Boolean(detail) && (
      <Text variant="bodySmall" color="onSurfaceVariant">
        {detail}
      </Text>
    )}
    {action && (
      <Button
        isCompact
        variant="text"
        {...action}
        style={[styles.action, action.style]}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  titles: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: {flexShrink: 1},
  action: {
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.sm,
    paddingHorizontal: 0,
  },
});

export default SectionHeader;
