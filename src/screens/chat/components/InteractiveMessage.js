import {memo} from 'react';
import {findFailedRecord} from '../../../domain/syncState';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useOrg} from '../../../hooks/useOrg';
import {useRecords} from '../../../hooks/useRecords';
import {useQuotedMessage} from '../hooks/useQuotedMessage';
import FailedWriteActions from './FailedWriteActions';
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
  const reactions = useRecords('reaction', message.id);
  const quotedMessage = useQuotedMessage(message);
  const [toggleReaction] = useAsyncAction(emoji =>
    chat.toggleReaction(message, emoji),
  );

  const failedRecord = findFailedRecord([message, ...reactions]);
  const selectMessage = frame => onSelect({message, status, frame});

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
        {failedRecord && (
          <FailedWriteActions
            record={failedRecord}
            isOwnMessage={status !== undefined}
          />
        )}
      </MessageRow>
    </SwipeToReply>
  );
};

export default memo(InteractiveMessage);
