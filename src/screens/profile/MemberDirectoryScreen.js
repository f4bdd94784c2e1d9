import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppBar from '../../components/AppBar';
import ListRow from '../../components/ListRow';
import MemberAvatar from '../../components/MemberAvatar';
import OrgStatusBanner from '../../components/OrgStatusBanner';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import StateView from '../../components/StateView';
import Tag from '../../components/Tag';
import {GUTTER, SPACING} from '../../constants/theme';
import {createSearchMatcher} from '../../domain/search';
import {useMembers} from '../../hooks/useMembers';

const searchMembers = (members, query) => {
  const matchesQuery = createSearchMatcher(query);
  return members.filter(({name, email, teamNames}) =>
    matchesQuery([name, email, ...teamNames].join(' ')),
  );
};

const MemberDirectoryScreen = ({navigation}) => {
  const {t} = useTranslation();
  const members = useMembers();
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchMembers(members, query),
    [members, query],
  );

  const renderMember = ({item: {userId, name, email, role, teamNames}}) => (
    <ListRow
      testID="directory-member"
      leading={<MemberAvatar userId={userId} size={44} />}
      title={name}
      subtitle={teamNames.join(' · ') || email}
      trailing={
        role === 'admin' && (
          <Tag tone="primary" label={t('common.roles.admin')} />
        )
      }
      onPress={() => navigation.navigate('MemberProfile', {userId})}
      style={styles.row}
    />
  );

  return (
    <Screen
      header={
        <AppBar
          title={t('profile.directory.title')}
          subtitle={t('common.memberCount', {count: members.length})}
        />
      }>
      <OrgStatusBanner />
      <SearchField
        placeholder={t('profile.directory.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {matches.length === 0 ? (
        <StateView
          illustration="empty-chats"
          title={t('profile.directory.noMatchTitle')}
          body={t('profile.directory.noMatchBody')}
        />
      ) : (
        <FlashList
          data={matches}
          keyExtractor={member => member.userId}
          renderItem={renderMember}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{disabled: true}}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: {marginHorizontal: GUTTER, marginVertical: SPACING.sm},
  row: {paddingHorizontal: GUTTER},
});

export default MemberDirectoryScreen;
