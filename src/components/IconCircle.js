import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADII} from '../constants/theme';
import Icon from './Icon';

const IconCircle = ({icon, tone = 'indigo', size = 36}) => {
  const {container, onContainer} = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.circle,
        {width: size, height: size, backgroundColor: container},
      ]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={onContainer} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});

export default IconCircle;
