import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import StateView from '../../components/StateView';
import {useTeams} from '../../hooks/useMembers';
import ContactRow from './components/ContactRow';
import SearchScreenFrame from './components/SearchScreenFrame';
import {useMemberSearch} from './hooks/useMemberSearch';

/** Picks a member to write to. With the `teamId` parameter, it lists that team's members. */
const NewChatScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const team = useTeams().find(({id}) => id === route.params?.teamId);
  const [searchText, setSearchText] = useState('');
  const members = useMemberSearch(searchText).filter(
    member => !team || member.teamIds.includes(team.id),
  );
  const emptyKind = searchText.trim() ? 'search' : 'members';

  const openConversation = userId =>
    navigation.isFocused() && navigation.replace('Conversation', {userId});

  return (
    <SearchScreenFrame
      title={team?.name ?? t('chat.newChat')}
      placeholder={t('chat.searchPeople')}
      autoFocus={!team}
      value={searchText}
      onChangeText={setSearchText}>
      {members.length > 0 ? (
        <FlashList
          data={members}
          keyExtractor={member => member.userId}
          renderItem={({item}) => (
            <ContactRow member={item} onPress={openConversation} />
          )}
          maintainVisibleContentPosition={{disabled: true}}
          keyboardShouldPersistTaps="handled"
        />
      ) : (
        <StateView
          illustration="empty-chats"
          title={t(`chat.empty.${emptyKind}.title`)}
          body={t(`chat.empty.${emptyKind}.body`)}
        />
      )}
    </SearchScreenFrame>
  );
};

export default NewChatScreen;
