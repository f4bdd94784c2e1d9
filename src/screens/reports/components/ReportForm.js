import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import RadioRow from '../../../components/RadioRow';
import {REPORT_REASONS} from '../../../domain/records/chat';
import {formatError} from '../../../i18n/formatters';
import DisclosureNotice from './DisclosureNotice';
import NoteField from './NoteField';

/** The fields of `form`, from `useReportForm`. `kind` is `direct`, `team` or `content`. */
const ReportForm = ({kind, form, InputComponent}) => {
  const {t} = useTranslation();

  return (
    <>
      <View role="radiogroup" aria-label={t('reports.form.reason')}>
        {REPORT_REASONS.map(reason => (
          <RadioRow
            key={reason}
            label={t(`reports.reasons.${reason}`)}
            isSelected={reason === form.reason}
            onPress={() => form.setFields({reason})}
          />
        ))}
      </View>
      <NoteField
        InputComponent={InputComponent}
        label={t('reports.form.note')}
        value={form.body}
        onChangeText={body => form.setFields({body})}
      />
      <DisclosureNotice
        kind={kind}
        reportedUserId={form.reportedUserId}
        hasReviewers={form.hasReviewers}
      />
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

export default ReportForm;
