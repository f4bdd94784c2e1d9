import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {GUTTER, RADII, SPACING} from '../constants/theme';
import {useThemedStyles} from '../hooks/useThemedStyles';

/** A virtualized list that looks like a `ListGroup`. */
const GroupedList = ({data, renderRow, ...listProps}) => {
  const styles = useThemedStyles(createStyles);

  const renderItem = ({item, index}) => (
    <View
      style={[
        styles.item,
        index === 0 && styles.firstItem,
        index === data.length - 1 && styles.lastItem,
      ]}>
      {index > 0 && <View style={styles.divider} />}
      {renderRow(item)}
    </View>
  );

  return (
    <FlashList
      data={data}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    content: {
      paddingHorizontal: GUTTER,
      paddingTop: SPACING.sm,
      paddingBottom: SPACING.lg,
    },
    item: {
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    firstItem: {
      borderTopWidth: 1,
      borderTopLeftRadius: RADII.card,
      borderTopRightRadius: RADII.card,
    },
    lastItem: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADII.card,
      borderBottomRightRadius: RADII.card,
    },
    divider: {
      height: 1,
      marginLeft: 66,
      backgroundColor: colors.outlineVariant,
    },
  });

export default GroupedList;
