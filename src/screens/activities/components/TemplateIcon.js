import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import Illustration from '../../../components/Illustration';
import {BRAND_COLORS} from '../../../constants/theme';
import {TEMPLATE_ARTWORK} from '../templateArtwork';

const TemplateIcon = ({template, size = 44}) =>
  TEMPLATE_ARTWORK[template] ? (
    <Illustration
      name={TEMPLATE_ARTWORK[template].illustration}
      width={size}
      height={size}
    />
  ) : (
    <View
      style={[
        styles.custom,
        {width: size, height: size, borderRadius: size / 4},
      ]}>
      <Icon name="pencil" size={size * 0.55} color={BRAND_COLORS.cream} />
    </View>
  );

const styles = StyleSheet.create({
  custom: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: BRAND_COLORS.apricotDark,
  },
});

export default TemplateIcon;
