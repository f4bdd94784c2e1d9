import ListRow from '../../../components/ListRow';
import Stepper from '../../../components/Stepper';
import {useBodyFontScale} from '../../../hooks/useBodyFontScale';

const BUTTON_PROPS = {tone: 'neutral', size: 36};
/** Fits the longest value at font scale 1, so that the buttons of adjacent rows line up. */
const VALUE_TEXT_WIDTH = 50;
const VALUE_PADDING = 16;

const StepperRow = ({title, ...stepperProps}) => {
  const fontScale = useBodyFontScale();
  return (
    <ListRow
      title={title}
      trailing={
        <Stepper
          {...stepperProps}
          buttonProps={BUTTON_PROPS}
          valueProps={{
            style: {minWidth: VALUE_TEXT_WIDTH * fontScale + VALUE_PADDING},
          }}
        />
      }
    />
  );
};

export default StepperRow;
