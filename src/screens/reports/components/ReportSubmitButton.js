import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import {formatError} from '../../../i18n/formatters';

/** Submits `form`, from `useReportForm`, and shows why that failed. */
const ReportSubmitButton = ({form}) => {
  const {t} = useTranslation();

  return (
    <>
      {form.errorCode && (
        <Notice
          tone="error"
          title={t('reports.form.failed')}
          body={formatError(form.errorCode)}
        />
      )}
      <Button
        variant="danger"
        label={t(
          form.hasReviewers
            ? 'reports.form.submit'
            : 'reports.form.submitAnyway',
        )}
        isDisabled={!form.canSubmit}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
};

export default ReportSubmitButton;
