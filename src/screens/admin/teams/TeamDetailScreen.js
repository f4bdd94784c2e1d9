import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import GroupedList from '../../../components/GroupedList';
import IconButton from '../../../components/IconButton';
import MemberRow from '../../../components/MemberRow';
import Notice from '../../../components/Notice';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import SyncTag from '../../../components/SyncTag';
import TeamAvatar from '../../../components/TeamAvatar';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';
import {useConfirmedAction} from '../../../hooks/useConfirmedAction';
import {useMembers} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {useRecord} from '../../../hooks/useRecords';
import DeletedTeamState from './components/DeletedTeamState';

const TeamDetailScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {teamId} = route.params;
  const {records} = useOrg();
  const record = useRecord(teamId);
  const members = useMembers().filter(member =>
    member.teamIds.includes(teamId),
  );

  const [deleteTeam] = useConfirmedAction(() => ({
    title: t('admin.teams.deleteTitle', {name: record.data.name}),
    body: t('admin.teams.deleteBody'),
    confirmLabel: t('admin.teams.delete'),
    onConfirm: async () => {
      navigation.goBack();
      await records.deleteRecord(teamId);
    },
  }));

  if (!record) {
    return <DeletedTeamState />;
  }

  const listHeader = (
    <View style={styles.header}>
      <View style={styles.summary}>
        <TeamAvatar team={{...record.data, id: teamId}} size={80} />
        <Text
          role="heading"
          variant="headlineSmall"
          isCentered
          style={styles.name}>
          {record.data.name}
        </Text>
        <Text color="onSurfaceVariant">
          {t('common.memberCount', {count: members.length})}
        </Text>
        {record.syncState === 'pending' && <SyncTag syncState="pending" />}
        {members.length > 0 && (
          <Button
            isCompact
            variant="secondary"
            icon="calendar-range-outline"
            label={t('work.schedule.title')}
            onPress={() => navigation.navigate('Schedule', {teamId})}
            style={styles.scheduleButton}
          />
        )}
      </View>
      {record.syncState === 'failed' && <FailedWriteNotice record={record} />}
    </View>
  );

  return (
    <Screen
      header={
        <OrgAppBar>
          <IconButton
            icon="pencil-outline"
            label={t('admin.teams.edit')}
            onPress={() => navigation.navigate('TeamForm', {teamId})}
          />
          <IconButton
            icon="trash-can-outline"
            label={t('admin.teams.delete')}
            onPress={deleteTeam}
          />
        </OrgAppBar>
      }
      footer={
        <Button
          icon="account-multiple-plus-outline"
          label={t('admin.teams.chooseMembers')}
          isDisabled={record.syncState !== 'synced'}
          onPress={() => navigation.navigate('TeamMembers', {teamId})}
        />
      }>
      <GroupedList
        data={members}
        keyExtractor={member => member.userId}
        renderRow={member => (
          <MemberRow
            hasChevron
            member={member}
            subtitle={member.email}
            onPress={() =>
              navigation.navigate('MemberProfile', {userId: member.userId})
            }
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <Notice
            icon="account-group-outline"
            title={t('admin.teams.noMembersTitle')}
            body={t('admin.teams.noMembersBody')}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {gap: SPACING.lg, marginBottom: SPACING.xl},
  summary: {alignItems: 'center', gap: SPACING.xs},
  name: {marginTop: SPACING.sm},
  scheduleButton: {marginTop: SPACING.sm},
});

export default TeamDetailScreen;
