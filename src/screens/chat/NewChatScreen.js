import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import SearchScreenFrame from '../../components/SearchScreenFrame';
import StateView from '../../components/StateView';
import {useIsAdmin} from '../../hooks/useOrg';
import ContactRow from './components/ContactRow';
import {useMemberSearch} from './hooks/useMemberSearch';

const NewChatScreen = ({navigation}) => {
  const {t} = useTranslation();
  const isAdmin = useIsAdmin();
  const [searchText, setSearchText] = useState('');
  const members = useMemberSearch(searchText);
  const emptyKind = searchText.trim() ? 'search' : 'members';

  const openConversation = userId =>
    navigation.isFocused() && navigation.replace('Conversation', {userId});

  return (
    <SearchScreenFrame
      title={t('chat.newChat')}
      placeholder={t('chat.searchPeople')}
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
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      ) : (
        <StateView
          illustration="empty-chats"
          title={t(`chat.empty.${emptyKind}.title`)}
          body={t(`chat.empty.${emptyKind}.body`)}>
          {isAdmin && emptyKind === 'members' && (
            <Button
              icon="account-plus-outline"
              label={t('onboarding.invite.open')}
              onPress={() => navigation.navigate('Invite')}
            />
          )}
        </StateView>
      )}
    </SearchScreenFrame>
  );
};

export default NewChatScreen;
