import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import GameIconButton from './GameIconButton';

const CloseGameButton = ({style}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <GameIconButton
      icon="close"
      label={t('common.close')}
      onPress={() => navigation.isFocused() && navigation.goBack()}
      style={style}
    />
  );
};

export default CloseGameButton;
