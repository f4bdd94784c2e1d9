import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import IconLabel from '../../../components/IconLabel';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import OrgAppBar from '../../../components/OrgAppBar';
import OrgAvatar from '../../../components/OrgAvatar';
import Screen from '../../../components/Screen';
import Tag from '../../../components/Tag';
import {SPACING} from '../../../constants/theme';
import {useTeams} from '../../../hooks/useMembers';
import {useSnapshot} from '../../../hooks/useOrg';
import {useOpenReportCount} from '../../reports/hooks/useOpenReportCount';
import HeroCard from '../components/HeroCard';
import OrgDetailsGroup from './components/OrgDetailsGroup';
import OrgRulesGroup from './components/OrgRulesGroup';
import PlanSummary from './components/PlanSummary';

const AdminConsoleScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {name, memberCount} = useSnapshot();
  const teams = useTeams();
  const openReportCount = useOpenReportCount();

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      header={<OrgAppBar title={t('admin.console.title')} />}>
      <HeroCard leading={<OrgAvatar name={name} size={48} />} title={name}>
        <PlanSummary />
      </HeroCard>
      <ListGroup title={t('admin.console.people')}>
        <ListRow
          tone="blue"
          icon="account-multiple-outline"
          title={t('admin.members.title')}
          value={memberCount}
          onPress={() => navigation.navigate('Members')}
        />
        <ListRow
          tone="blue"
          icon="account-group-outline"
          title={t('admin.teams.title')}
          value={teams.length}
          onPress={() => navigation.navigate('Teams')}
        />
        <ListRow
          tone="blue"
          icon="account-plus-outline"
          title={t('onboarding.invite.open')}
          onPress={() => navigation.navigate('Invite')}
        />
      </ListGroup>
      <ListGroup title={t('admin.console.oversight')}>
        <ListRow
          tone="purple"
          icon="flag-outline"
          title={t('admin.console.reports')}
          tag={
            openReportCount > 0 && (
              <Tag
                tone="brand"
                label={t('admin.console.openReports', {count: openReportCount})}
              />
            )
          }
          onPress={() => navigation.navigate('Reports')}
        />
        <ListRow
          tone="purple"
          icon="history"
          title={t('admin.history.title')}
          onPress={() => navigation.navigate('History')}
        />
      </ListGroup>
      <OrgRulesGroup />
      <OrgDetailsGroup />
      <IconLabel
        icon="lock-outline"
        label={t('admin.console.privacy')}
        numberOfLines={3}
        style={styles.privacy}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: SPACING.sm},
  privacy: {justifyContent: 'center'},
});

export default AdminConsoleScreen;
