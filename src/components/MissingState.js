import {useTranslation} from 'react-i18next';
import {useGoBack} from '../hooks/useGoBack';
import Button from './Button';
import StateView from './StateView';

/** Fills a screen whose subject was deleted or is no longer readable. Takes the props of `StateView`. */
const MissingState = props => {
  const {t} = useTranslation();
  const goBack = useGoBack();
  return (
    <StateView {...props}>
      <Button label={t('common.goBack')} onPress={goBack} />
    </StateView>
  );
};

export default MissingState;
