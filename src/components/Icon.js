import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from 'react-native-paper';

/** Decorative: the control around it carries the label. */
const Icon = ({name, size = 22, color = 'onSurface', style}) => {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
};

export default Icon;
