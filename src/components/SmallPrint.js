import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY} from '../constants/theme';
import Text from './Text';
import Touchable from './Touchable';

const TOUCH_PADDING = (MIN_TOUCH_SIZE - TYPOGRAPHY.labelMedium.lineHeight) / 2;

const DocumentLink = ({documentName}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      feedback="opacity"
      onPress={() => navigation.navigate('Document', {documentName})}
      style={styles.link}>
      <Text variant="labelMedium">{t(`legal.${documentName}.title`)}</Text>
    </Touchable>
  );
};

/** `text`, above links to the Terms and the Privacy Policy. */
const SmallPrint = ({text}) => {
  const {t} = useTranslation();
  return (
    <View>
      <Text variant="bodySmall" color="onSurfaceVariant" isCentered>
        {text}
      </Text>
      <View style={styles.links}>
        <DocumentLink documentName="terms" />
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('legal.and')}
        </Text>
        <DocumentLink documentName="privacy" />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -TOUCH_PADDING,
  },
  link: {paddingHorizontal: SPACING.xs, paddingVertical: TOUCH_PADDING},
});

export default SmallPrint;
