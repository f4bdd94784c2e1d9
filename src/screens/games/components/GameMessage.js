import {StyleSheet, View} from 'react-native';
import Spinner from '../../../components/Spinner';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';
import EmojiBadge from './EmojiBadge';

/** A loading, error or ended state on the game background. */
const GameMessage = ({emoji, title, body, isLoading = false}) => (
  <View style={styles.message}>
    <EmojiBadge emoji={emoji} hue="yellow" size={120} />
    <Text role="heading" variant="headlineMedium" color="onGame" isCentered>
      {title}
    </Text>
    {Boolean(body) && (
      <Text variant="bodyLarge" color="onGameVariant" isCentered>
        {body}
      </Text>
    )}
    {isLoading && <Spinner color="onGame" />}
  </View>
);

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
});

export default GameMessage;
