import {useTheme} from 'react-native-paper';
import IconButton from '../../../components/IconButton';

const GameIconButton = ({style, ...props}) => {
  const {colors} = useTheme();
  return (
    <IconButton
      color="onGame"
      style={[{backgroundColor: colors.gameSurface}, style]}
      {...props}
    />
  );
};

export default GameIconButton;
