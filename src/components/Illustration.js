import {View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {SvgXml} from 'react-native-svg';
import ILLUSTRATIONS from '../assets/illustrations.json';

/** Decorative artwork by name. A name with `-light` and `-dark` variants follows the theme. */
const Illustration = ({
  name,
  width = '100%',
  height = '100%',
  style,
  ...svgProps
}) => {
  const {dark} = useTheme();
  const xml =
    ILLUSTRATIONS[`${name}-${dark ? 'dark' : 'light'}`] ?? ILLUSTRATIONS[name];
  return (
    <View aria-hidden style={[{width, height}, style]}>
      <SvgXml xml={xml} width="100%" height="100%" {...svgProps} />
    </View>
  );
};

export default Illustration;
