import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import StateView from '../../../components/StateView';
import {useGoBack} from '../../../hooks/useGoBack';

/** Fills a screen whose records were deleted. */
const MissingState = ({title, body}) => {
  const {t} = useTranslation();
  const goBack = useGoBack();
  return (
    <StateView illustration="empty-feed" title={title} body={body}>
      <Button label={t('feed.goBack')} onPress={goBack} />
    </StateView>
  );
};

export default MissingState;
