import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Notice from '../../../components/Notice';
import RadioRow from '../../../components/RadioRow';
import Text from '../../../components/Text';
import {REPORT_REASONS} from '../../../domain/records/chat';
import {useMemberFirstNames} from '../../../hooks/useMembers';
import {formatLeadingName} from '../../../i18n/chatFormatters';
import DisclosureNotice from './DisclosureNotice';
import NoteField from './NoteField';

/** The fields of `form`, from `useReportForm`. `kind` is `direct`, `team` or `content`. */
const ReportForm = ({kind, form, InputComponent}) => {
  const {t} = useTranslation();
  const getMemberFirstName = useMemberFirstNames();
  const name = formatLeadingName(getMemberFirstName(form.reportedUserId));

  return (
    <>
      {!form.hasReviewers && (
        <Notice
          tone="warning"
          title={t('reports.disclosure.onlyAdmin.title', {name})}
          body={t('reports.disclosure.onlyAdmin.body')}
        />
      )}
      <View role="radiogroup" aria-label={t('reports.form.reason')}>
        {kind !== 'direct' && (
          <Text variant="labelMedium" color="onSurfaceVariant">
            {t('reports.form.reason')}
          </Text>
        )}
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
      <DisclosureNotice kind={kind} reportedUserId={form.reportedUserId} />
    </>
  );
};

export default ReportForm;
