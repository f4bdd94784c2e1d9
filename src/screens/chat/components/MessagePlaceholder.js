import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';

/** Says why a bubble has no content. */
const MessagePlaceholder = ({icon, label, detail}) => (
  <View style={styles.placeholder}>
    <View style={styles.line}>
      <Icon name={icon} size={16} color="onSurfaceVariant" />
      <Text color="onSurfaceVariant" style={styles.label}>
        {label}
      </Text>
    </View>
    {Boolean(detail) && <Text>{detail}</Text>}
  </View>
);

const styles = StyleSheet.create({
  placeholder: {maxWidth: '100%'},
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  label: {flexShrink: 1},
});

export default MessagePlaceholder;
