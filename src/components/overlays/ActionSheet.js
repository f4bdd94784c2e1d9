import {useState} from 'react';
import {View} from 'react-native';
import ActionRow from '../ActionRow';
import Sheet from '../Sheet';

const ActionSheet = ({title, subtitle, actions, onDismiss}) => {
  const [isVisible, setIsVisible] = useState(true);

  const selectAction = action => {
    if (isVisible) {
      setIsVisible(false);
      action.onPress();
    }
  };

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      subtitle={subtitle}
      onDismiss={onDismiss}>
      <View>
        {actions.filter(Boolean).map((action, index) => (
          <ActionRow
            key={index}
            {...action}
            onPress={() => selectAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default ActionSheet;
