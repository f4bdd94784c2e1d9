import {useTranslation} from 'react-i18next';
import {useGoBack} from '../../../hooks/useGoBack';
import GameIconButton from './GameIconButton';

const CloseGameButton = ({style}) => {
  const {t} = useTranslation();
  const goBack = useGoBack();
  return (
    <GameIconButton
      icon="close"
      label={t('common.close')}
      onPress={goBack}
      style={style}
    />
  );
};

export default CloseGameButton;
