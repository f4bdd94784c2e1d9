import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import ErrorState from '../../../components/ErrorState';
import StateView from '../../../components/StateView';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useIsOffline} from '../../../hooks/useClient';
import {useCanWrite, useOrg} from '../../../hooks/useOrg';
import {useChatState} from '../hooks/useChatState';
import ChatsSkeleton from './ChatsSkeleton';

/** The loading, error and empty states of the Chats list. `emptyKind` is a filter's name or `search`. */
const ChatsPlaceholder = ({emptyKind}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const isOffline = useIsOffline();
  const isLoaded = useChatState(state => state.isLoaded);
  const errorCode = useChatState(state => state.errorCode);
  const [retryLoad, isRetrying] = useAsyncAction(useOrg().synchronize);

  if (!isLoaded) {
    return errorCode || isOffline ? (
      <ErrorState
        errorCode={errorCode ?? 'network_error'}
        isRetrying={isRetrying}
        onRetry={retryLoad}
      />
    ) : (
      <ChatsSkeleton />
    );
  }
  return (
    <StateView
      illustration="empty-chats"
      title={t(`chat.empty.${emptyKind}.title`)}
      body={t(`chat.empty.${emptyKind}.body`)}>
      {canWrite && ['all', 'direct'].includes(emptyKind) && (
        <Button
          icon="message-plus-outline"
          label={t('chat.list.start')}
          onPress={() => navigation.navigate('NewChat')}
        />
      )}
    </StateView>
  );
};

export default ChatsPlaceholder;
