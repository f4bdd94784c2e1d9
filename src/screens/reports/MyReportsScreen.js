import {useTranslation} from 'react-i18next';
import AppBar from '../../components/AppBar';
import OrgStatusBanner from '../../components/OrgStatusBanner';
import Screen from '../../components/Screen';
import ReportList from './components/ReportList';

const MyReportsScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen header={<AppBar title={t('reports.ownTitle')} />}>
      <OrgStatusBanner />
      <ReportList role="reporter" />
    </Screen>
  );
};

export default MyReportsScreen;
