import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import ErrorState from '../../../components/ErrorState';
import GroupedList from '../../../components/GroupedList';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import StateView from '../../../components/StateView';
import {GUTTER, RADII, SPACING} from '../../../constants/theme';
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
        <ErrorState errorCode={query.errorCode} onRetry={query.loadMore} />
      );
    }
    return query.isLoading ? (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={250} radius={RADII.card} />
      </Skeleton>
    ) : (
      <StateView
        illustration="empty-people"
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
      {teams.length > 0 ? (
        <GroupedList
          data={teams}
          keyExtractor={team => team.id}
          renderRow={team => (
            <TeamRow
              team={team}
              onPress={() =>
                navigation.navigate('TeamDetail', {teamId: team.id})
              }
            />
          )}
        />
      ) : (
        renderEmptyList()
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  skeleton: {paddingHorizontal: GUTTER, paddingTop: SPACING.sm},
});

export default TeamsScreen;
