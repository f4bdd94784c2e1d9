import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Illustration from '../../../components/Illustration';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {DARK_THEME, RADII, SPACING} from '../../../constants/theme';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import AdFrame from './AdFrame';

/** The release's `AdSlot`: an ad for Pro, which involves no ad network. */
const HouseAd = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <AdFrame>
      <Touchable
        onPress={() => navigation.navigate('Upgrade')}
        style={styles.banner}>
        <View style={styles.text}>
          <Text variant="titleMedium" color="onGame">
            {t('billing.ad.title')}
          </Text>
          <Text variant="bodySmall" color="onGameVariant">
            {t('billing.ad.body')}
          </Text>
          <Text variant="labelMedium" color="primaryFixed">
            {t('billing.ad.action')}
          </Text>
        </View>
        {!isLargeText && (
          <Illustration name="upgrade-dark" width="38%" height={72} />
        )}
      </Touchable>
    </AdFrame>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: DARK_THEME.colors.gameBackgroundEnd,
  },
  text: {flex: 1, gap: SPACING.xs},
});

export default HouseAd;
