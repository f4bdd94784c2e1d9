import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../components/Button';
import {useClient} from '../hooks/useClient';
import BlockingScreen from '../screens/appStatus/BlockingScreen';
import OutdatedAppScreen from '../screens/appStatus/OutdatedAppScreen';
import {useRequiredUpdate} from './useRequiredUpdate';

/** Keeps the splash screen up until the session has been read from the phone. */
const StartupGate = ({children}) => {
  const {t} = useTranslation();
  const client = useClient();
  const requiredUpdate = useRequiredUpdate();
  const [status, setStatus] = useState('starting');

  const startClient = useCallback(async () => {
    try {
      await client.start();
      setStatus('started');
    } catch (error) {
      console.error(error);
      setStatus('failed');
    }
    client.adapters.splashScreen.hide();
  }, [client]);

  useEffect(() => {
    startClient();
    return client.stop;
  }, [client, startClient]);

  if (requiredUpdate) {
    return <OutdatedAppScreen requirements={requiredUpdate} />;
  }
  if (status === 'failed') {
    return (
      <BlockingScreen
        illustration="recovery-key"
        title={t('common.startFailed.title')}
        body={t('common.startFailed.body')}>
        <Button
          icon="refresh"
          label={t('common.tryAgain')}
          onPress={startClient}
        />
      </BlockingScreen>
    );
  }
  return status === 'started' && children;
};

export default StartupGate;
