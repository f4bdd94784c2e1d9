import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Text from '../../../components/Text';
import {BRAND_COLORS, RADII} from '../../../constants/theme';

/** Decorative: an emoji on a cream circle with a ring of `hue`. */
const EmojiBadge = ({emoji, hue, size}) => {
  const {teamColors} = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderWidth: Math.max(2, Math.round(size / 20)),
          borderColor: teamColors[hue].base,
        },
      ]}>
      <Text
        allowFontScaling={false}
        style={{fontSize: size * 0.52, lineHeight: size * 0.72}}>
        {emoji}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.cream,
  },
});

export default EmojiBadge;
