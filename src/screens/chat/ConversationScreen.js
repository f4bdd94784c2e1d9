import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppBar from '../../components/AppBar';
import ErrorState from '../../components/ErrorState';
import MissingState from '../../components/MissingState';
import Screen from '../../components/Screen';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useOrg} from '../../hooks/useOrg';
import {runInBackground} from '../../services/concurrency';
import ConversationView from './components/ConversationView';
import MessagesSkeleton from './components/MessagesSkeleton';
import {useChatState} from './hooks/useChatState';
import {useConversation} from './hooks/useConversation';

/** The list may only be out of date, so it is fetched again before the conversation is declared gone. */
const MissingConversation = () => {
  const {t} = useTranslation();
  const {chat} = useOrg();
  const errorCode = useChatState(state => state.errorCode);
  const [retryLoad, isRetrying] = useAsyncAction(chat.refreshConversations);
  const [isChecked, setIsChecked] = useState(false);

  useEffect(() => {
    runInBackground(
      chat.refreshConversations().finally(() => setIsChecked(true)),
    );
  }, [chat]);

  if (!isChecked) {
    return <MessagesSkeleton />;
  }
  return errorCode ? (
    <ErrorState
      errorCode={errorCode}
      isRetrying={isRetrying}
      onRetry={retryLoad}
    />
  ) : (
    <MissingState
      illustration="empty-chats"
      title={t('chat.empty.missing.title')}
      body={t('chat.empty.missing.body')}
    />
  );
};

/** Takes `conversationId` or the other member's `userId`, and optionally `target: {messageId, key}`: each new key opens at that message. */
const ConversationScreen = ({route}) => {
  const {conversationId, userId, target} = route.params;
  const id = useChatState(
    state => conversationId ?? state.conversationIdsByPeerId[userId],
  );
  const conversation = useConversation(id);

  return conversation ? (
    <ConversationView key={id} conversation={conversation} target={target} />
  ) : (
    <Screen header={<AppBar />}>
      <MissingConversation />
    </Screen>
  );
};

export default ConversationScreen;
