import {StyleSheet} from 'react-native';
import {SPACING} from '../constants/theme';
import Icon from './Icon';
import ListRow from './ListRow';

/** A row of a sheet. `leading` replaces the icon. When `isSelected` is defined, it is one choice among several. */
const ActionRow = ({
  icon,
  leading,
  label,
  subtitle,
  isSelected,
  isDestructive = false,
  onPress,
}) => (
  <ListRow
    role={isSelected === undefined ? 'button' : 'radio'}
    aria-checked={isSelected}
    leading={
      leading ??
      (icon && (
        <Icon
          name={icon}
          size={24}
          color={isDestructive ? 'error' : 'onSurface'}
        />
      ))
    }
    title={label}
    subtitle={subtitle}
    trailing={isSelected && <Icon name="check" color="primary" />}
    hasChevron={false}
    isDestructive={isDestructive}
    onPress={onPress}
    style={styles.row}
  />
);

const styles = StyleSheet.create({
  row: {minHeight: 52, gap: SPACING.lg, paddingHorizontal: 0},
});

export default ActionRow;
