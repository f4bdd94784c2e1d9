import {memo} from 'react';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useAdapters} from '../../../hooks/useClient';
import {useOrg} from '../../../hooks/useOrg';
import {useRecords} from '../../../hooks/useRecords';
import {useQuotedMessage} from '../hooks/useQuotedMessage';
import FailedMessageActions from './FailedMessageActions';
import MessageRow from './MessageRow';
import SwipeToReply from './SwipeToReply';

/** A message with its live reactions and gestures. `onSelect` receives `{message, status, frame}` on a long press. */
const InteractiveMessage = ({
  message,
  status,
  isReadOnly,
  onSelect,
  onReply,
  ...rowProps
}) => {
  const {chat} = useOrg();
  const {haptics} = useAdapters();
  const reactions = useRecords('reaction', message.id);
  const quotedMessage = useQuotedMessage(message);
  const [toggleReaction] = useAsyncAction(emoji =>
    chat.toggleReaction(message, emoji),
  );

  const selectMessage = frame => {
    haptics.playFeedback('medium');
    onSelect({message, status, frame});
  };

  return (
    <SwipeToReply
      isEnabled={!isReadOnly && message.data !== null && status !== 'failed'}
      onReply={() => onReply(message)}>
      <MessageRow
        {...rowProps}
        message={message}
        status={status}
        reactions={reactions}
        quotedMessage={quotedMessage}
        onLongPress={message.data ? selectMessage : undefined}
        onToggleReaction={isReadOnly ? undefined : toggleReaction}>
        {status === 'failed' && <FailedMessageActions message={message} />}
      </MessageRow>
    </SwipeToReply>
  );
};

export default memo(InteractiveMessage);
