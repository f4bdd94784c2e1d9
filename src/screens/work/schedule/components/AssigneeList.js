import {FlashList} from '@shopify/flash-list';
import difference from 'lodash/difference';
import union from 'lodash/union';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CheckboxMark} from '../../../../components/Checkbox';
import IconLabel from '../../../../components/IconLabel';
import MemberAvatar from '../../../../components/MemberAvatar';
import SearchField from '../../../../components/SearchField';
import SectionHeader from '../../../../components/SectionHeader';
import Text from '../../../../components/Text';
import {GUTTER, SPACING} from '../../../../constants/theme';
import {createSearchMatcher} from '../../../../domain/search';
import {toggleItem} from '../../../../domain/work/collections';
import {buildShiftDrafts} from '../../../../domain/work/shifts';
import {useMemberNames, useMembers} from '../../../../hooks/useMembers';
import {formatTimeRange} from '../../../../i18n/workFormatters';
import DividedRow from '../../components/DividedRow';
import {useConflictFinder} from '../hooks/useConflictFinder';

const MIN_MEMBER_COUNT_FOR_SEARCH = 10;

/** The team's members as checkboxes, each with any conflict at the form's times. `children` scroll above them. */
const AssigneeList = ({values, shift, onChange, children}) => {
  const {t} = useTranslation();
  const getMemberName = useMemberNames();
  const findConflict = useConflictFinder(values.date);
  const [searchText, setSearchText] = useState('');
  const teamMemberIds = useMembers()
    .filter(member => member.teamIds.includes(values.teamId))
    .map(member => member.userId);
  // The member whose shift or cell was pressed comes first, and is listed even after leaving the team.
  const [initialIds] = useState(values.userIds);
  const candidateIds = union(initialIds, teamMemberIds);
  const matchesSearch = createSearchMatcher(searchText);
  const listedIds = candidateIds.filter(userId =>
    matchesSearch(getMemberName(userId)),
  );
  const isEveryoneSelected = listedIds.every(userId =>
    values.userIds.includes(userId),
  );
  const toggleEveryone = () =>
    onChange(
      (isEveryoneSelected ? difference : union)(values.userIds, listedIds),
    );

  const renderMember = ({item: userId}) => {
    const isChecked = values.userIds.includes(userId);
    const conflict = buildShiftDrafts({...values, userIds: [userId]}, shift)
      .map(findConflict)
      .find(Boolean);
    return (
      <DividedRow
        role="checkbox"
        aria-checked={isChecked}
        leading={<MemberAvatar userId={userId} />}
        title={getMemberName(userId)}
        trailing={<CheckboxMark isChecked={isChecked} />}
        onPress={() => onChange(toggleItem(values.userIds, userId))}>
        {conflict && (
          <IconLabel
            icon={conflict.kind === 'leave' ? 'island' : 'alert-outline'}
            numberOfLines={2}
            color={isChecked ? 'error' : 'onSurfaceVariant'}
            label={
              conflict.kind === 'leave'
                ? t('work.conflicts.tags.leave')
                : t('work.shiftForm.alreadyOn', {
                    times: formatTimeRange(conflict.otherShift),
                  })
            }
          />
        )}
      </DividedRow>
    );
  };

  const header = (
    <View style={styles.header}>
      {children}
      <SectionHeader
        title={t('work.shiftForm.people')}
        action={
          listedIds.length > 1 && {
            label: t(
              isEveryoneSelected
                ? 'work.shiftForm.clear'
                : 'work.shiftForm.selectAll',
            ),
            onPress: toggleEveryone,
          }
        }
      />
      {candidateIds.length >= MIN_MEMBER_COUNT_FOR_SEARCH && (
        <SearchField
          placeholder={t('work.searchPeople')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </View>
  );

  return (
    <FlashList
      data={listedIds}
      keyExtractor={userId => userId}
      renderItem={renderMember}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Text color="onSurfaceVariant">
          {t(
            candidateIds.length === 0
              ? 'work.shiftForm.emptyTeam'
              : 'work.noPeopleFound',
          )}
        </Text>
      }
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER},
  header: {gap: SPACING.lg, paddingVertical: SPACING.sm},
});

export default AssigneeList;
