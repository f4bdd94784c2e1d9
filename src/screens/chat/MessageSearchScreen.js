import {FlashList} from '@shopify/flash-list';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import Text from '../../components/Text';
import {GUTTER, SPACING} from '../../constants/theme';
import {createSearchMatcher} from '../../domain/search';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {formatDate, formatError} from '../../i18n/formatters';
import SearchResultRow from './components/SearchResultRow';
import SearchScreenFrame from './components/SearchScreenFrame';

const SEARCH_PAGE_SIZE = 250;

const SearchFooter = ({query, resultCount}) => {
  const {t} = useTranslation();
  const [loadOlderMessages, isLoading] = useAsyncAction(query.loadMore);
  const [oldest] = query.records;

  return (
    <View style={styles.footer}>
      <Text aria-live="polite" color="onSurfaceVariant" isCentered>
        {query.hasMore && oldest
          ? t('chat.search.resultsSince', {
              count: resultCount,
              date: formatDate(oldest.createdAt),
            })
          : t('chat.search.results', {count: resultCount})}
      </Text>
      {query.errorCode && (
        <Text role="alert" variant="bodySmall" color="error" isCentered>
          {formatError(query.errorCode)}
        </Text>
      )}
      {query.hasMore && (
        <Button
          isCompact
          variant="secondary"
          icon="history"
          label={t('chat.search.older')}
          isLoading={isLoading}
          onPress={loadOlderMessages}
        />
      )}
    </View>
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
    navigation.popTo('Conversation', {
      conversationId,
      target: {messageId, key: route.key},
    });

  return (
    <SearchScreenFrame
      autoFocus
      title={t('chat.menu.search')}
      placeholder={t('chat.search.placeholder')}
      value={inputText}
      onChangeText={setInputText}>
      {searchText ? (
        <FlashList
          data={results}
          keyExtractor={message => message.id}
          renderItem={({item}) => (
            <SearchResultRow message={item} onPress={showMessage} />
          )}
          maintainVisibleContentPosition={{disabled: true}}
          keyboardShouldPersistTaps="handled"
          ListFooterComponent={
            <SearchFooter query={query} resultCount={results.length} />
          }
        />
      ) : (
        <Text color="onSurfaceVariant" isCentered style={styles.hint}>
          {t('chat.search.hint')}
        </Text>
      )}
    </SearchScreenFrame>
  );
};

const styles = StyleSheet.create({
  footer: {alignItems: 'center', gap: SPACING.md, padding: GUTTER},
  hint: {padding: SPACING.xxl},
});

export default MessageSearchScreen;
