import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import {useSnapshot} from '../../../hooks/useOrg';

const PeopleSection = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const memberCount = useSnapshot(snapshot => snapshot.memberCount);

  return (
    <ListGroup>
      <ListRow
        tone="blue"
        icon="account-multiple-outline"
        title={t('profile.directory.title')}
        value={memberCount}
        onPress={() => navigation.navigate('MemberDirectory')}
      />
      <ListRow
        tone="blue"
        icon="flag-outline"
        title={t('profile.reports')}
        onPress={() => navigation.navigate('MyReports')}
      />
    </ListGroup>
  );
};

export default PeopleSection;
