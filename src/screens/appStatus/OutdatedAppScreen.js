import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import Button from '../../components/Button';
import {useAdapters} from '../../hooks/useClient';
import {runInBackground} from '../../services/concurrency';
import BlockingScreen from './BlockingScreen';

const OutdatedAppScreen = ({requirements}) => {
  const {t} = useTranslation();
  const {links} = useAdapters();
  const storeUrl =
    Platform.OS === 'ios'
      ? requirements.appStoreUrl
      : requirements.playStoreUrl;

  return (
    <BlockingScreen
      illustration="app-update"
      title={t('common.outdated.title')}
      body={t('common.outdated.body')}>
      <Button
        icon="tray-arrow-down"
        label={t('common.outdated.action')}
        onPress={() => runInBackground(links.openUrl(storeUrl))}
      />
    </BlockingScreen>
  );
};

export default OutdatedAppScreen;
