import {StyleSheet} from 'react-native';
import ListRow from '../../../components/ListRow';
import Stepper from '../../../components/Stepper';

const BUTTON_PROPS = {tone: 'neutral', size: 36};

const StepperRow = ({title, ...stepperProps}) => (
  <ListRow
    title={title}
    trailing={
      <Stepper
        {...stepperProps}
        buttonProps={BUTTON_PROPS}
        valueStyle={styles.value}
      />
    }
  />
);

const styles = StyleSheet.create({value: {minWidth: 66}});

export default StepperRow;
