import {useTranslation} from 'react-i18next';
import {formatError} from '../i18n/formatters';
import Button from './Button';
import StateView from './StateView';

/** A failed load, with its reason and Try again. */
const ErrorState = ({
  errorCode,
  onRetry,
  isRetrying = false,
  isInline = false,
}) => {
  const {t} = useTranslation();
  return (
    <StateView
      illustration="storage-unavailable"
      title={t('common.loadFailed')}
      body={formatError(errorCode)}
      isInline={isInline}>
      <Button
        icon="refresh"
        label={t('common.tryAgain')}
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </StateView>
  );
};

export default ErrorState;
