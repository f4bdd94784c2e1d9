import {StyleSheet, View} from 'react-native';
import {SPACING} from '../constants/theme';
import Text from './Text';

const PageTitle = ({title, subtitle, isCentered = false}) => (
  <View style={styles.container}>
    <Text role="heading" variant="headlineLarge" isCentered={isCentered}>
      {title}
    </Text>
    {Boolean(subtitle) && (
      <Text color="onSurfaceVariant" isCentered={isCentered}>
        {subtitle}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({container: {gap: SPACING.xs}});

export default PageTitle;
