import {FlashList} from '@shopify/flash-list';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import SearchFooter from '../../components/SearchFooter';
import SearchScreenFrame from '../../components/SearchScreenFrame';
import StateView from '../../components/StateView';
import {searchPosts} from '../../domain/feed/postSearch';
import {useMemberNames} from '../../hooks/useMembers';
import {useOrg} from '../../hooks/useOrg';
import {useRecordSelector, useRecords} from '../../hooks/useRecords';
import SearchResultRow from './components/SearchResultRow';

/** The server cannot read posts or comments, so the search runs over those on the phone. */
const PostSearchScreen = () => {
  const {t} = useTranslation();
  const {feed} = useOrg();
  const posts = useRecords('post');
  const comments = useRecords('comment');
  const hasOlderPosts = useRecordSelector(feed.hasOlderPosts);
  const getMemberName = useMemberNames();
  const [inputText, setInputText] = useState('');
  const searchText = useDeferredValue(inputText.trim());
  const results = useMemo(
    () =>
      searchText
        ? searchPosts([...posts, ...comments], searchText, getMemberName)
        : [],
    [posts, comments, searchText, getMemberName],
  );

  return (
    <SearchScreenFrame
      title={t('feed.search.title')}
      placeholder={t('feed.search.placeholder')}
      value={inputText}
      onChangeText={setInputText}>
      {searchText ? (
        <FlashList
          testID="search-results"
          data={results}
          keyExtractor={record => record.id}
          renderItem={({item}) => (
            <SearchResultRow record={item} searchText={searchText} />
          )}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{disabled: true}}
          ListFooterComponent={
            <SearchFooter
              emptyTitle={results.length === 0 && t('feed.search.noResults')}
              summary={t(
                hasOlderPosts
                  ? 'feed.search.searchedRecent'
                  : 'feed.search.searchedAll',
                {count: posts.length},
              )}
              hasMore={hasOlderPosts}
              loadMoreLabel={t('feed.search.older')}
              onLoadMore={feed.loadOlderPosts}
            />
          }
        />
      ) : (
        <StateView
          illustration="empty-feed"
          title={t('feed.search.promptTitle')}
          body={t('feed.search.promptBody')}
        />
      )}
    </SearchScreenFrame>
  );
};

export default PostSearchScreen;
