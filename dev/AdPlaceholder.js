import {StyleSheet, View} from 'react-native';
import Text from '../src/components/Text';
import {RADII} from '../src/constants/theme';
import {useThemedStyles} from '../src/hooks/useThemedStyles';
import AdFrame from '../src/screens/billing/components/AdFrame';

/** An `AdSlot` with the size of a network's banner. */
const AdPlaceholder = () => (
  <AdFrame>
    <View style={useThemedStyles(createStyles).banner}>
      <Text variant="bodySmall" color="onSurfaceVariant">
        Banner placeholder, 320 × 100
      </Text>
    </View>
  </AdFrame>
);

const createStyles = ({colors}) =>
  StyleSheet.create({
    banner: {
      height: 100,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.card,
      backgroundColor: colors.surfaceVariant,
    },
  });

export default AdPlaceholder;
