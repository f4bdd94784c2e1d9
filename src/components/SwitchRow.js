import {StyleSheet, View} from 'react-native';
import {RADII} from '../constants/theme';
import {useThemedStyles} from '../hooks/useThemedStyles';
import ListRow from './ListRow';

/** A `ListRow` that is a switch as a whole. */
const SwitchRow = ({isOn, onChange, ...rowProps}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={[styles.thumb, isOn && styles.activeThumb]} />
        </View>
      }
    />
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    track: {
      width: 52,
      height: 32,
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: colors.outline,
      borderRadius: RADII.pill,
      backgroundColor: colors.surfaceVariant,
    },
    activeTrack: {
      borderColor: colors.primaryFixed,
      backgroundColor: colors.primaryFixed,
    },
    thumb: {
      width: 16,
      height: 16,
      marginLeft: 6,
      borderRadius: RADII.pill,
      backgroundColor: colors.outline,
    },
    activeThumb: {
      width: 24,
      height: 24,
      marginLeft: 22,
      backgroundColor: colors.onPrimaryFixed,
    },
  });

export default SwitchRow;
