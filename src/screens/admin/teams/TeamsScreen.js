import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import ErrorState from '../../../components/ErrorState';
import GroupedList from '../../../components/GroupedList';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import StateView from '../../../components/StateView';
import {RADII} from '../../../constants/theme';
import {useTeams} from '../../../hooks/useMembers';
import {useRecordQuery} from '../../../hooks/useRecordQuery';
import TeamRow from './components/TeamRow';

const TeamsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const teams = useTeams();
  const query = useRecordQuery(
    {type: 'team', includeChildren: false},
    {loadsAllPages: true},
  );

  const renderEmptyList = () => {
    if (query.errorCode) {
      return (
        <ErrorState
          isInline
          errorCode={query.errorCode}
          onRetry={query.loadMore}
        />
      );
    }
    return query.isLoading ? (
      <Skeleton>
        <SkeletonBlock height={250} radius={RADII.card} />
      </Skeleton>
    ) : (
      <StateView
        isInline
        illustration="empty-chats"
        title={t('admin.teams.emptyTitle')}
        body={t('admin.teams.emptyBody')}
      />
    );
  };

  return (
    <Screen
      header={<OrgAppBar title={t('admin.teams.title')} />}
      footer={
        <Button
          icon="plus"
          label={t('admin.teams.new')}
          onPress={() => navigation.navigate('TeamForm')}
        />
      }>
      <GroupedList
        data={teams}
        keyExtractor={team => team.id}
        renderRow={team => (
          <TeamRow
            team={team}
            onPress={() => navigation.navigate('TeamDetail', {teamId: team.id})}
          />
        )}
        ListEmptyComponent={renderEmptyList()}
      />
    </Screen>
  );
};

export default TeamsScreen;
