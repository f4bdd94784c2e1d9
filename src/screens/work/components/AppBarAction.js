import {useWindowDimensions} from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';

const MIN_WIDTH_FOR_LABEL = 300;

/** A compact button that drops its label when large text would leave no room for the title. */
const AppBarAction = ({icon, label, variant, isLoading = false, onPress}) => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH_FOR_LABEL ? (
    <Button
      isCompact
      icon={icon}
      label={label}
      variant={variant}
      isLoading={isLoading}
      onPress={onPress}
    />
  ) : (
    <IconButton
      tone={variant === 'secondary' ? 'neutral' : 'brand'}
      icon={icon}
      label={label}
      isDisabled={isLoading}
      onPress={onPress}
    />
  );
};

export default AppBarAction;
