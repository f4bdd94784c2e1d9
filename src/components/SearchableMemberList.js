import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GUTTER, SPACING} from '../constants/theme';
import {createSearchMatcher} from '../domain/search';
import GroupedList from './GroupedList';
import SearchField from './SearchField';
import StateView from './StateView';

/**
 * Searches `members` by name, email address, role and team. `header` is hidden during a search, whereas
 * `renderHeader(matchingMembers)` shows while anyone matches.
 */
const SearchableMemberList = ({members, header, renderHeader, renderRow}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const matchingMembers = useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    return members.filter(({name, email, role, teamNames}) =>
      matchesQuery([name, email, role, ...teamNames].join(' ')),
    );
  }, [members, query]);

  return (
    <>
      <SearchField
        placeholder={t('admin.members.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <GroupedList
        data={matchingMembers}
        keyExtractor={member => member.userId}
        renderRow={renderRow}
        ListHeaderComponent={
          <>
            {query.trim() === '' && header}
            {matchingMembers.length > 0 && renderHeader?.(matchingMembers)}
          </>
        }
        ListEmptyComponent={
          <StateView
            isInline
            illustration="empty-people"
            title={t('admin.members.noMatchTitle')}
            body={t('admin.members.noMatchBody')}
          />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  search: {marginHorizontal: GUTTER, marginVertical: SPACING.sm},
});

export default SearchableMemberList;
