import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import Button from '../../components/Button';
import {useAdapters} from '../../hooks/useClient';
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
      illustration="upgrade"
      title={t('common.outdated.title')}
      body={t('common.outdated.body')}>
      <Button
        icon="tray-arrow-down"
        label={t('common.outdated.action')}
        onPress={() => links.openUrl(storeUrl)}
      />
    </BlockingScreen>
  );
};

export default OutdatedAppScreen;
