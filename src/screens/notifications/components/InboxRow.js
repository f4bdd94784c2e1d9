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
      paddingHorizontal: GUTTER,
      paddingVertical: SPACING.md,
    },
    unreadRow: {backgroundColor: colors.surface},
    // In the gutter, level with the avatar's centre.
    unreadDot: {
      position: 'absolute',
      top: 30,
      left: SPACING.xs,
      width: 8,
      height: 8,
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
  });

export default InboxRow;
