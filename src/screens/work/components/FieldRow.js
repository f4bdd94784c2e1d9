import {Children} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {SPACING} from '../../../constants/theme';

/** Fields side by side, or stacked when each would be narrower than `minFieldWidth` at the current text size. */
const FieldRow = ({minFieldWidth = 130, children}) => {
  const flexBasis = minFieldWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(field => (
        <View key={field.key} style={[styles.field, {flexBasis}]}>
          {field}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  field: {flexGrow: 1, flexShrink: 1},
});

export default FieldRow;
