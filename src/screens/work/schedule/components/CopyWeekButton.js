import {useTranslation} from 'react-i18next';
import Button from '../../../../components/Button';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';
import {useOrg} from '../../../../hooks/useOrg';
import {useOverlays} from '../../../../hooks/useOverlays';
import {joinParagraphs} from '../../../../i18n/formatters';
import {formatPeriod} from '../../../../i18n/workFormatters';
import {useConflictWarnings} from '../hooks/useConflictWarnings';

const CopyWeekButton = ({team, week, ...buttonProps}) => {
  const {t} = useTranslation();
  const {work} = useOrg();
  const {confirmAction, showSnackbar} = useOverlays();
  const listWarnings = useConflictWarnings();

  const [copyWeek, isCopying] = useAsyncAction(async () => {
    const drafts = await work.prepareWeekCopy(team, week);
    if (drafts.length === 0) {
      showSnackbar(t('work.copyWeek.nothingToCopy'));
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('work.copyWeek.title', {count: drafts.length}),
      body: joinParagraphs(
        t('work.copyWeek.body', {dates: formatPeriod(week)}),
        ...(await listWarnings(drafts)),
      ),
      confirmLabel: t('common.copy'),
    });
    if (isConfirmed) {
      await work.addShifts(drafts);
    }
  });

  return (
    <Button
      {...buttonProps}
      icon="content-copy"
      label={t('work.copyWeek.button')}
      isLoading={isCopying}
      onPress={copyWeek}
    />
  );
};

export default CopyWeekButton;
