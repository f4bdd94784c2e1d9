import {StyleSheet} from 'react-native';
import Illustration from '../../../components/Illustration';

const GameBackground = ({name = 'game-background'}) => (
  <Illustration
    name={name}
    preserveAspectRatio="xMidYMid slice"
    style={StyleSheet.absoluteFill}
  />
);

export default GameBackground;
