import {StyleSheet, View} from 'react-native';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import Text from '../../../components/Text';

const BUTTON_SIZE = 36;

/** `decrement` and `increment` are `{label, isDisabled, onPress}`. */
const StepperRow = ({title, valueLabel, decrement, increment}) => (
  <ListRow
    title={title}
    trailing={
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          tone="neutral"
          size={BUTTON_SIZE}
          {...decrement}
        />
        <Text
          aria-live="polite"
          variant="titleSmall"
          isCentered
          style={styles.value}>
          {valueLabel}
        </Text>
        <IconButton
          icon="plus"
          tone="neutral"
          size={BUTTON_SIZE}
          {...increment}
        />
      </View>
    }
  />
);

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  value: {minWidth: 66},
});

export default StepperRow;
