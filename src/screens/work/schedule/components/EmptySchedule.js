import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../../../components/Button';
import StateView from '../../../../components/StateView';
import {useIsAdmin} from '../../../../hooks/useOrg';
import CopyWeekButton from './CopyWeekButton';

const EmptySchedule = ({schedule: {team, week}, hasTeams}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();

  if (!hasTeams && isAdmin) {
    return (
      <StateView
        illustration="empty-people"
        title={t('work.schedule.noTeamsTitle')}
        body={t('work.schedule.noTeamsBody')}>
        <Button
          icon="account-group-outline"
          label={t('work.schedule.setUpTeams')}
          onPress={() => navigation.navigate('Teams')}
        />
      </StateView>
    );
  }
  const canCopyWeek = isAdmin && team;
  return (
    <StateView
      illustration="empty-events"
      title={t('work.schedule.emptyTitle')}
      body={t(
        canCopyWeek
          ? 'work.schedule.emptyAdminBody'
          : 'work.schedule.emptyBody',
      )}>
      {canCopyWeek && <CopyWeekButton team={team} week={week} />}
    </StateView>
  );
};

export default EmptySchedule;
