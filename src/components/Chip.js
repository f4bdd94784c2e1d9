import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const HEIGHT = 36;

const Chip = ({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  onPress,
  style,
  ...props
}) => {
  const {container, onContainer} =
    useTheme().tones[isSelected ? 'inverse' : 'neutral'];
  return (
    <Touchable
      hitSlop={(MIN_TOUCH_SIZE - HEIGHT) / 2}
      onPress={() => onPress()}
      style={[styles.chip, {backgroundColor: container}, style]}
      {...props}>
      {icon && (
        <Icon
          name={icon}
          size={20}
          color={isSelected ? onContainer : 'primary'}
        />
      )}
      <Text
        variant="labelMedium"
        color={onContainer}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={16} color={onContainer} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    minHeight: HEIGHT,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: {flexShrink: 1},
});

export default Chip;
