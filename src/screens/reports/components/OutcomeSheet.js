import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import {MAX_REPORT_NOTE_LENGTH} from '../../../domain/records/chat';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useDraft} from '../../../hooks/useDraft';
import {useOrg} from '../../../hooks/useOrg';
import NoteField from './NoteField';

/** Closes `report` with an outcome for its reporter. */
const OutcomeSheet = ({report, isVisible, onDismiss}) => {
  const {t} = useTranslation();
  const {reports} = useOrg();
  const [outcome, setOutcome] = useDraft(`outcome:${report.id}`, '');
  const outcomeLength = outcome.trim().length;
  const [closeReport, isClosing] = useAsyncAction(async () => {
    await reports.closeReport(report.id, outcome);
    setOutcome(undefined);
    onDismiss();
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={t('reports.close.title')}
      subtitle={t('reports.close.subtitle', {context: report.subjectType})}
      onDismiss={onDismiss}>
      <NoteField
        InputComponent={BottomSheetTextInput}
        label={t('reports.outcome')}
        placeholder={t('reports.close.placeholder')}
        hint={t('reports.close.hint')}
        value={outcome}
        onChangeText={setOutcome}
      />
      <Button
        label={t('reports.close.submit')}
        isDisabled={
          outcomeLength === 0 || outcomeLength > MAX_REPORT_NOTE_LENGTH
        }
        isLoading={isClosing}
        onPress={closeReport}
      />
    </Sheet>
  );
};

export default OutcomeSheet;
