import {StyleSheet, View} from 'react-native';
import {SPACING} from '../constants/theme';
import IconCircle from './IconCircle';
import Text from './Text';

/** An explanatory line with an icon. Without `body`, the title is plain text. */
const FeatureRow = ({icon, tone, title, body}) => (
  <View style={styles.row}>
    <IconCircle icon={icon} tone={tone} size={body ? 40 : 32} />
    <View style={styles.text}>
      <Text variant={body ? 'titleSmall' : 'bodyMedium'}>{title}</Text>
      {Boolean(body) && (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {body}
        </Text>
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
});

export default FeatureRow;
