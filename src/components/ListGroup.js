import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../constants/theme';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {useThemedStyles} from '../hooks/useThemedStyles';
import Text from './Text';

/** A card of rows with inset dividers. */
const ListGroup = ({title, dividerInset = 62, style, children}) => {
  const styles = useThemedStyles(createStyles);
  const marginLeft = useIsLargeText() ? 0 : dividerInset;
  return (
    <View style={style}>
      {Boolean(title) && (
        <Text
          role="heading"
          variant="labelMedium"
          color="onSurfaceVariant"
          style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.divider, {marginLeft}]} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    title: {marginLeft: SPACING.xs, marginBottom: SPACING.sm},
    card: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: RADII.card,
      backgroundColor: colors.surface,
    },
    divider: {height: 1, backgroundColor: colors.outlineVariant},
  });

export default ListGroup;
