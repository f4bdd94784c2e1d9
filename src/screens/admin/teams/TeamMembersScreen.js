import sortBy from 'lodash/sortBy';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import {CheckboxMark} from '../../../components/Checkbox';
import MemberRow from '../../../components/MemberRow';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import SearchableMemberList from '../../../components/SearchableMemberList';
import SectionHeader from '../../../components/SectionHeader';
import {SPACING} from '../../../constants/theme';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useGoBack} from '../../../hooks/useGoBack';
import {useMembers} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {useRecord} from '../../../hooks/useRecords';
import DeletedTeamState from './components/DeletedTeamState';

const TeamMembersScreen = ({route}) => {
  const {t} = useTranslation();
  const {teamId} = route.params;
  const {admin} = useOrg();
  const goBack = useGoBack();
  const record = useRecord(teamId);
  const members = useMembers();
  // Only this admin's choices are state, so saving keeps another admin's concurrent change.
  const [choicesByUserId, setChoicesByUserId] = useState({});

  const isInTeam = member => member.teamIds.includes(teamId);
  const isSelected = member =>
    choicesByUserId[member.userId] ?? isInTeam(member);
  const selectedIds = members.filter(isSelected).map(member => member.userId);
  // The team's members at the start come first, so that no row moves when it is pressed.
  const [initialIds] = useState(() => new Set(selectedIds));
  const sortedMembers = useMemo(
    () => sortBy(members, ({userId}) => !initialIds.has(userId)),
    [initialIds, members],
  );
  const markSaved = useDiscardGuard(
    Boolean(record) &&
      members.some(member => isSelected(member) !== isInTeam(member)),
  );

  const setSelected = (chosenMembers, isChosen) =>
    setChoicesByUserId({
      ...choicesByUserId,
      ...Object.fromEntries(
        chosenMembers.map(({userId}) => [userId, isChosen]),
      ),
    });

  const renderHeader = matchingMembers => {
    const isEveryoneSelected = matchingMembers.every(isSelected);
    return (
      <SectionHeader
        title={t('admin.teams.peopleCount', {count: matchingMembers.length})}
        action={{
          label: t(
            isEveryoneSelected
              ? 'admin.teams.selectNone'
              : 'admin.teams.selectAll',
          ),
          onPress: () => setSelected(matchingMembers, !isEveryoneSelected),
        }}
        style={styles.header}
      />
    );
  };

  const [saveMembers, isSaving] = useAsyncAction(async () => {
    await admin.setTeamMembers(teamId, selectedIds);
    markSaved();
    goBack();
  });

  if (!record) {
    return <DeletedTeamState />;
  }
  return (
    <Screen
      header={
        <OrgAppBar
          isModal
          title={record.data.name}
          subtitle={t('admin.teams.selectedCount', {
            count: selectedIds.length,
          })}
        />
      }
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={saveMembers}
        />
      }>
      <SearchableMemberList
        members={sortedMembers}
        renderHeader={renderHeader}
        renderRow={member => (
          <MemberRow
            member={member}
            role="checkbox"
            aria-checked={isSelected(member)}
            trailing={<CheckboxMark isChecked={isSelected(member)} />}
            onPress={() => setSelected([member], !isSelected(member))}
          />
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {marginTop: SPACING.xs, marginBottom: SPACING.md},
});

export default TeamMembersScreen;
