import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import Button from '../components/Button';
import StateView from '../components/StateView';
import {useClient} from '../hooks/useClient';
import {useThemedStyles} from '../hooks/useThemedStyles';

/** Keeps the splash screen up until the session has been read from the phone. */
const StartupGate = ({children}) => {
  const {t} = useTranslation();
  const client = useClient();
  const styles = useThemedStyles(createStyles);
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

  if (status === 'started') {
    return children;
  }
  return (
    <SafeAreaView style={styles.screen}>
      {status === 'failed' && (
        <StateView
          illustration="recovery-key"
          title={t('common.startFailed.title')}
          body={t('common.startFailed.body')}>
          <Button
            icon="refresh"
            label={t('common.tryAgain')}
            onPress={startClient}
          />
        </StateView>
      )}
    </SafeAreaView>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({screen: {flex: 1, backgroundColor: colors.background}});

export default StartupGate;
