import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import {CheckboxMark} from '../../../components/Checkbox';
import MemberRow from '../../../components/MemberRow';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import SearchableMemberList from '../../../components/SearchableMemberList';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useMembers} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {useRecord} from '../../../hooks/useRecords';
import DeletedTeamState from './components/DeletedTeamState';

const TeamMembersScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {teamId} = route.params;
  const {admin} = useOrg();
  const record = useRecord(teamId);
  const members = useMembers();
  // Only this admin's choices are state, so saving keeps another admin's concurrent change.
  const [choicesByUserId, setChoicesByUserId] = useState({});

  const isInTeam = member => member.teamIds.includes(teamId);
  const isSelected = member =>
    choicesByUserId[member.userId] ?? isInTeam(member);
  const selectedIds = members.filter(isSelected).map(member => member.userId);
  const isEveryoneSelected = selectedIds.length === members.length;
  const markSaved = useDiscardGuard(
    Boolean(record) &&
      members.some(member => isSelected(member) !== isInTeam(member)),
  );

  const toggleMember = member =>
    setChoicesByUserId({
      ...choicesByUserId,
      [member.userId]: !isSelected(member),
    });
  const toggleEveryone = () =>
    setChoicesByUserId(
      Object.fromEntries(
        members.map(member => [member.userId, !isEveryoneSelected]),
      ),
    );

  const [saveMembers, isSaving] = useAsyncAction(async () => {
    await admin.setTeamMembers(teamId, selectedIds);
    markSaved();
    navigation.goBack();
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
          })}>
          <Button
            isCompact
            variant="secondary"
            label={t(
              isEveryoneSelected
                ? 'admin.teams.selectNone'
                : 'admin.teams.selectAll',
            )}
            onPress={toggleEveryone}
          />
        </OrgAppBar>
      }
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={saveMembers}
        />
      }>
      <SearchableMemberList
        members={members}
        renderRow={member => (
          <MemberRow
            member={member}
            role="checkbox"
            aria-checked={isSelected(member)}
            trailing={<CheckboxMark isChecked={isSelected(member)} />}
            onPress={() => toggleMember(member)}
          />
        )}
      />
    </Screen>
  );
};

export default TeamMembersScreen;
