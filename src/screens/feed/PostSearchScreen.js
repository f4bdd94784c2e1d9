import {FlashList} from '@shopify/flash-list';
import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import OrgAppBar from '../../components/OrgAppBar';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import StateView from '../../components/StateView';
import {GUTTER, SPACING} from '../../constants/theme';
import {searchPosts} from '../../domain/feed/postSearch';
import {useMemberNames} from '../../hooks/useMembers';
import {useRecords} from '../../hooks/useRecords';
import SearchFooter from './components/SearchFooter';
import SearchResultRow from './components/SearchResultRow';

/** The server cannot read posts, so the search runs over those on the phone. */
const PostSearchScreen = () => {
  const {t} = useTranslation();
  const posts = useRecords('post');
  const getMemberName = useMemberNames();
  const [text, setText] = useState('');
  const searchText = useDeferredValue(text.trim());
  const results = useMemo(
    () => (searchText ? searchPosts(posts, searchText, getMemberName) : []),
    [posts, searchText, getMemberName],
  );

  return (
    <Screen header={<OrgAppBar title={t('feed.search.title')} />}>
      <SearchField
        autoFocus
        placeholder={t('feed.search.placeholder')}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      {searchText ? (
        <FlashList
          testID="search-results"
          data={results}
          keyExtractor={post => post.id}
          renderItem={({item}) => (
            <SearchResultRow post={item} searchText={searchText} />
          )}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{disabled: true}}
          ListFooterComponent={
            <SearchFooter
              postCount={posts.length}
              hasResults={results.length > 0}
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
    </Screen>
  );
};

const styles = StyleSheet.create({
  field: {marginHorizontal: GUTTER, marginVertical: SPACING.sm},
});

export default PostSearchScreen;
