import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADII, SPACING} from '../../../../constants/theme';

const getSegmentRole = (segmentIndex, currentIndex) => {
  if (segmentIndex === currentIndex) {
    return 'onGame';
  }
  return segmentIndex < currentIndex ? 'gameAccent' : 'gameSurface';
};

const QuestionProgress = ({index, count}) => {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({length: count}, (_, segmentIndex) => (
        <View
          key={segmentIndex}
          style={[
            styles.segment,
            {backgroundColor: colors[getSegmentRole(segmentIndex, index)]},
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.xs, marginTop: SPACING.xs},
  segment: {flex: 1, height: 6, borderRadius: RADII.pill},
});

export default QuestionProgress;
