import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import {useClient} from '../../hooks/useClient';
import {runInBackground} from '../../services/concurrency';
import BlockingScreen from './BlockingScreen';

const CrashScreen = ({onRestart}) => {
  const {t} = useTranslation();
  const {orgList} = useClient();

  // Reopening an organisation whose content caused the crash would repeat it on every launch.
  useEffect(() => runInBackground(orgList.clearActiveOrgId()), [orgList]);

  return (
    <BlockingScreen
      illustration="app-crashed"
      title={t('common.crashed.title')}
      body={t('common.crashed.body')}>
      <Button
        icon="restart"
        label={t('common.crashed.action')}
        onPress={onRestart}
      />
    </BlockingScreen>
  );
};

export default CrashScreen;
