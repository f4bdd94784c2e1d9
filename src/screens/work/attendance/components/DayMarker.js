import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Text from '../../../../components/Text';

const TONE_BY_KIND = {
  present: 'success',
  leave: 'indigo',
  missingCheckOut: 'warning',
  today: 'brand',
};

/** A calendar day or a legend swatch. Shape as well as colour distinguishes each `kind`. */
const DayMarker = ({kind, size, label}) => {
  const tone = useTheme().tones[TONE_BY_KIND[kind]];
  const shape = {
    width: size,
    height: size,
    borderRadius: size / (kind === 'leave' ? 4 : 2),
  };
  const colorStyle =
    kind === 'missingCheckOut'
      ? [styles.dashed, {borderColor: tone.onContainer}]
      : {backgroundColor: tone?.container};

  return (
    <View style={[styles.marker, shape, colorStyle]}>
      {label && (
        <Text
          variant={kind ? 'titleSmall' : 'bodyMedium'}
          color={tone?.onContainer ?? 'onSurfaceVariant'}
          maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  marker: {alignItems: 'center', justifyContent: 'center'},
  dashed: {borderWidth: 1, borderStyle: 'dashed'},
});

export default DayMarker;
