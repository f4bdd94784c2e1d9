import {useScrollToTop} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import ChipSelector from '../../components/ChipSelector';
import Icon from '../../components/Icon';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import TabHeader from '../../components/TabHeader';
import Text from '../../components/Text';
import {GUTTER, SPACING} from '../../constants/theme';
import {createSearchMatcher} from '../../domain/search';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCanWrite, useOrg} from '../../hooks/useOrg';
import ChatsPlaceholder from './components/ChatsPlaceholder';
import ContactRow from './components/ContactRow';
import ConversationRow from './components/ConversationRow';
import {useChatState} from './hooks/useChatState';
import {useConversationRows} from './hooks/useConversationRows';
import {useMemberSearch} from './hooks/useMemberSearch';

const PREDICATE_BY_FILTER = {
  all: () => true,
  unread: conversation => conversation.unreadSequences.length > 0,
  direct: conversation => conversation.teamId === null,
  teams: conversation => conversation.teamId !== null,
};

/** The matching conversations. A search also lists, as `{member}`, the matching members who have none. */
const useVisibleRows = (allRows, filter, searchText) => {
  const members = useMemberSearch(searchText);

  return useMemo(() => {
    const matchesSearch = createSearchMatcher(searchText);
    const rows = allRows.filter(
      row =>
        PREDICATE_BY_FILTER[filter](row.conversation) &&
        matchesSearch(row.title),
    );
    if (searchText.trim() === '' || !['all', 'direct'].includes(filter)) {
      return rows;
    }
    const peerIds = new Set(rows.map(row => row.conversation.peerId));
    const contacts = members.filter(member => !peerIds.has(member.userId));
    return [...rows, ...contacts.map(member => ({member}))];
  }, [allRows, filter, members, searchText]);
};

const ChatsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const canWrite = useCanWrite();
  const isLoaded = useChatState(state => state.isLoaded);
  const [refreshChats, isRefreshing] = useAsyncAction(useOrg().synchronize);
  const [filter, setFilter] = useState('all');
  const [searchText, setSearchText] = useState('');
  const allRows = useConversationRows();
  const hasNoChats = isLoaded && allRows.length === 0 && filter === 'all';
  const rows = useVisibleRows(allRows, filter, searchText);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const renderRow = ({item: {member, ...row}}) =>
    member ? (
      <ContactRow
        member={member}
        onPress={userId => navigation.navigate('Conversation', {userId})}
      />
    ) : (
      <ConversationRow {...row} />
    );

  return (
    <Screen edges={['top']}>
      <TabHeader title={t('common.tabs.Chats')}>
        {canWrite && (
          <Button
            isCompact
            icon="plus"
            label={t('chat.newChat')}
            onPress={() => navigation.navigate('NewChat')}
          />
        )}
      </TabHeader>
      <SearchField
        placeholder={t('chat.list.search')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      {!hasNoChats && (
        <ChipSelector
          label={t('chat.list.filter')}
          options={Object.keys(PREDICATE_BY_FILTER).map(value => ({
            value,
            label: t(`chat.list.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
          style={styles.filters}
        />
      )}
      {isLoaded && rows.length > 0 ? (
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={row => row.member?.userId ?? row.conversation.id}
          getItemType={row => (row.member ? 'member' : 'conversation')}
          renderItem={renderRow}
          maintainVisibleContentPosition={{disabled: true}}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          refreshing={isRefreshing}
          onRefresh={refreshChats}
          ListFooterComponent={
            <Text
              variant="bodySmall"
              color="onSurfaceVariant"
              isCentered
              style={styles.privacy}>
              <Icon name="lock-outline" size={14} color="onSurfaceVariant" />{' '}
              {t('chat.list.privacy')}
            </Text>
          }
        />
      ) : (
        <ChatsPlaceholder emptyKind={searchText.trim() ? 'search' : filter} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: {marginHorizontal: GUTTER, marginTop: SPACING.sm},
  filters: {marginTop: SPACING.sm, marginBottom: SPACING.xs},
  privacy: {paddingHorizontal: SPACING.xxl, paddingVertical: GUTTER},
});

export default ChatsScreen;
