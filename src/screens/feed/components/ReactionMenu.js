import {useState} from 'react';
import ActionRow from '../../../components/ActionRow';
import ReactionSheet from '../../../components/ReactionSheet';
import {useReactions} from '../hooks/useReactions';

/** Opens when mounted, so that a list's rows hold no idle sheets. `actions` are `ActionRow` props, which follow `children`. */
const ReactionMenu = ({recordId, actions, onDismiss, children}) => {
  const [isVisible, setIsVisible] = useState(true);
  const {ownReaction, toggleReaction} = useReactions(recordId);

  const closeAndRun = action => {
    if (isVisible) {
      setIsVisible(false);
      action();
    }
  };

  return (
    <ReactionSheet
      isVisible={isVisible}
      selectedEmoji={ownReaction?.data.emoji}
      onSelect={emoji => closeAndRun(() => toggleReaction(emoji))}
      onDismiss={onDismiss}>
      {actions && (
        <>
          {children}
          {actions.map(action => (
            <ActionRow
              key={action.label}
              {...action}
              onPress={() => closeAndRun(action.onPress)}
            />
          ))}
        </>
      )}
    </ReactionSheet>
  );
};

export default ReactionMenu;
