import {useTranslation} from 'react-i18next';
import OrgAppBar from '../../components/OrgAppBar';
import Screen from '../../components/Screen';
import ReportList from './components/ReportList';

const MyReportsScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen header={<OrgAppBar title={t('reports.ownTitle')} />}>
      <ReportList role="reporter" />
    </Screen>
  );
};

export default MyReportsScreen;
