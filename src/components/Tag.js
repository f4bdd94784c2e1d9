import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADII, SPACING} from '../constants/theme';
import Icon from './Icon';
import Text from './Text';

/** A status pill. */
const Tag = ({label, icon, tone = 'neutral', style, ...textProps}) => {
  const {container, onContainer} = useTheme().tones[tone];
  return (
    <View style={[styles.tag, {backgroundColor: container}, style]}>
      {icon && <Icon name={icon} size={14} color={onContainer} />}
      <Text variant="labelSmall" color={onContainer} {...textProps}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 9,
    borderRadius: RADII.pill,
  },
});

export default Tag;
