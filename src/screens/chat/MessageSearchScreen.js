import {FlashList} from '@shopify/flash-list';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import PagingFooter from '../../components/PagingFooter';
import SearchFooter from '../../components/SearchFooter';
import SearchScreenFrame from '../../components/SearchScreenFrame';
import StateView from '../../components/StateView';
import {createSearchMatcher} from '../../domain/search';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {formatDate} from '../../i18n/formatters';
import SearchResultRow from './components/SearchResultRow';

const SEARCH_PAGE_SIZE = 250;

const ResultsFooter = ({query, hasResults}) => {
  const {t} = useTranslation();
  const [oldestMessage] = query.records;

  if (query.isLoading || query.errorCode) {
    return <PagingFooter query={query} />;
  }
  return (
    <SearchFooter
      emptyTitle={!hasResults && t('chat.search.noResults')}
      summary={
        query.hasMore && oldestMessage
          ? t('chat.search.searchedSince', {
              date: formatDate(oldestMessage.createdAt),
            })
          : t('chat.search.searchedAll')
      }
      hasMore={query.hasMore}
      loadMoreLabel={t('chat.search.older')}
      onLoadMore={query.loadMore}
    />
  );
};

/** The server cannot read messages, so the search covers those on the phone, and loads more on request. */
const MessageSearchScreen = ({navigation, route}) => {
  const {conversationId} = route.params;
  const {t} = useTranslation();
  const query = useRecordQuery({
    type: 'message',
    parentId: conversationId,
    limit: SEARCH_PAGE_SIZE,
  });
  const [inputText, setInputText] = useState('');
  const searchText = useDeferredValue(inputText.trim());
  const results = useMemo(() => {
    const matchesSearch = createSearchMatcher(searchText);
    return query.records.filter(({data}) => matchesSearch(data.body)).reverse();
  }, [query.records, searchText]);

  const showMessage = messageId =>
    navigation.isFocused() &&
    navigation.popTo('Conversation', {
      conversationId,
      target: {messageId, key: route.key},
    });

  return (
    <SearchScreenFrame
      title={t('chat.menu.search')}
      placeholder={t('chat.search.placeholder')}
      value={inputText}
      onChangeText={setInputText}>
      {searchText ? (
        <FlashList
          data={results}
          keyExtractor={message => message.id}
          renderItem={({item}) => (
            <SearchResultRow
              message={item}
              searchText={searchText}
              onPress={showMessage}
            />
          )}
          maintainVisibleContentPosition={{disabled: true}}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          ListFooterComponent={
            <ResultsFooter query={query} hasResults={results.length > 0} />
          }
        />
      ) : (
        <StateView
          illustration="empty-chats"
          title={t('chat.search.promptTitle')}
          body={t('chat.search.promptBody')}
        />
      )}
    </SearchScreenFrame>
  );
};

export default MessageSearchScreen;
