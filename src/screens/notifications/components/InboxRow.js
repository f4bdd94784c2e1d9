import {StyleSheet, View} from 'react-native';
import Touchable from '../../../components/Touchable';
import {GUTTER, RADII, SPACING} from '../../../constants/theme';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {formatRelativeTime} from '../../../i18n/formatters';
import EntrySummary from './EntrySummary';

const InboxRow = ({entry, nowMs, onPress}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      testID="inbox-entry"
      feedback="opacity"
      onPress={onPress}
      style={[styles.row, !entry.isRead && styles.unreadRow]}>
      <EntrySummary
        entry={entry}
        caption={formatRelativeTime(entry.at, nowMs)}
        backgroundRole={entry.isRead ? 'background' : 'surface'}
      />
      {!entry.isRead && <View style={styles.unreadDot} />}
    </Touchable>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: GUTTER,
      paddingVertical: SPACING.md,
    },
    unreadRow: {backgroundColor: colors.surface},
    unreadDot: {
      width: 10,
      height: 10,
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
  });

export default InboxRow;
