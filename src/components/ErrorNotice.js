import {useTranslation} from 'react-i18next';
import {formatError} from '../i18n/formatters';
import Button from './Button';
import Notice from './Notice';

/** A failed load within a screen, with its reason and Try again. */
const ErrorNotice = ({title, errorCode, onRetry}) => {
  const {t} = useTranslation();
  return (
    <Notice tone="error" title={title} body={formatError(errorCode)}>
      <Button
        isCompact
        variant="danger"
        label={t('common.tryAgain')}
        onPress={onRetry}
      />
    </Notice>
  );
};

export default ErrorNotice;
