import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '../../../components/Text';
import {GUTTER, SPACING} from '../../../constants/theme';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

/** The labelled row of the feed that an `AdSlot` implementation fills. */
const AdFrame = ({children}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View testID="ad-slot" style={styles.frame}>
      <Text variant="labelSmall" color="onSurfaceVariant">
        {t('billing.ad.label')}
      </Text>
      {children}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    frame: {
      gap: SPACING.sm,
      padding: GUTTER,
      paddingTop: SPACING.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.outlineVariant,
    },
  });

export default AdFrame;
