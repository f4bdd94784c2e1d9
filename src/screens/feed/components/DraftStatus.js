import {StyleSheet, View} from 'react-native';
import IconLabel from '../../../components/IconLabel';
import {SPACING} from '../../../constants/theme';
import TextAction from './TextAction';

/** Says where an input's text came from, beside the action that drops it. */
const DraftStatus = ({icon, label, actionLabel, onPress}) => (
  <View style={styles.row}>
    <IconLabel
      icon={icon}
      label={label}
      numberOfLines={2}
      style={styles.label}
    />
    <TextAction label={actionLabel} onPress={onPress} />
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  label: {flex: 1},
});

export default DraftStatus;
