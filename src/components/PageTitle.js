import {StyleSheet, View} from 'react-native';
import {SPACING} from '../constants/theme';
import {useIsShortScreen} from '../hooks/useIsShortScreen';
import Text from './Text';

const PageTitle = ({title, subtitle, isCentered = false}) => {
  const variant = useIsShortScreen() ? 'headlineSmall' : 'headlineLarge';
  return (
    <View style={[styles.container, isCentered && styles.centered]}>
      <Text role="heading" variant={variant} isCentered={isCentered}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text color="onSurfaceVariant" isCentered={isCentered}>
          {subtitle}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: SPACING.xs},
  centered: {maxWidth: 330, alignSelf: 'center'},
});

export default PageTitle;
