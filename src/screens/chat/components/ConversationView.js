import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import Screen from '../../../components/Screen';
import {useMember} from '../../../hooks/useMembers';
import {useCanWrite, useOrg} from '../../../hooks/useOrg';
import ReportSheet from '../../reports/components/ReportSheet';
import {useIsBlocked} from '../hooks/useChatState';
import {useMessageSelection} from '../hooks/useMessageSelection';
import ConversationHeader from './ConversationHeader';
import ConversationTimeline from './ConversationTimeline';
import MessageComposer from './MessageComposer';
import MessageSheet from './MessageSheet';
import ReadOnlyNotice from './ReadOnlyNotice';

/** Returns why the user cannot write in the conversation, or null when they can. */
const useReadOnlyReason = ({peerId}) => {
  const canWrite = useCanWrite();
  const peer = useMember(peerId);
  const isBlocked = useIsBlocked(peerId);
  if (peerId && peer.status !== 'active') {
    return 'removed';
  }
  if (isBlocked) {
    return 'blocked';
  }
  if (peerId && !peer.hasKeys) {
    return 'missingKeys';
  }
  return canWrite ? null : 'paused';
};

const ConversationView = ({conversation, target}) => {
  const {id} = conversation;
  const {chat} = useOrg();
  const readOnlyReason = useReadOnlyReason(conversation);
  const isReadOnly = readOnlyReason !== null;
  const timelineRef = useRef(null);
  const composerRef = useRef(null);
  const {selection, selectMessage, clearSelection} =
    useMessageSelection(isReadOnly);
  const [reportTarget, setReportTarget] = useState(null);

  useFocusEffect(useCallback(() => chat.activateConversation(id), [chat, id]));

  const startReply = useCallback(
    message => composerRef.current?.startReply(message),
    [],
  );

  return (
    <Screen>
      <ConversationHeader
        conversation={conversation}
        onReport={() => setReportTarget({userId: conversation.peerId})}
      />
      <ConversationTimeline
        key={target?.key}
        ref={timelineRef}
        conversation={conversation}
        initialMessageId={target?.messageId}
        selectedId={selection?.message.id}
        isReadOnly={isReadOnly}
        onSelect={selectMessage}
        onReply={startReply}
      />
      {isReadOnly ? (
        <ReadOnlyNotice reason={readOnlyReason} conversation={conversation} />
      ) : (
        <MessageComposer
          ref={composerRef}
          conversationId={id}
          onSend={() => timelineRef.current.showSentMessage()}
        />
      )}
      {selection && (
        <MessageSheet
          selection={selection}
          onReply={startReply}
          onEdit={message => composerRef.current?.startEdit(message)}
          onReport={message => setReportTarget({userId: message.authorId})}
          onDismiss={clearSelection}
        />
      )}
      {reportTarget && (
        <ReportSheet
          conversation={conversation}
          initialUserId={reportTarget.userId}
          onDismiss={() => setReportTarget(null)}
        />
      )}
    </Screen>
  );
};

export default ConversationView;
