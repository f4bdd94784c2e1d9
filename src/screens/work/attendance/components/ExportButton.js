import {useTranslation} from 'react-i18next';
import {parseDate} from '../../../../domain/calendarDates';
import {listExportMonths} from '../../../../domain/work/exportMonths';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';
import {useOrg, useSnapshot} from '../../../../hooks/useOrg';
import {useOverlays} from '../../../../hooks/useOverlays';
import {formatMonth} from '../../../../i18n/workFormatters';
import AppBarAction from '../../components/AppBarAction';

const ExportButton = ({today}) => {
  const {t} = useTranslation();
  const {client, work} = useOrg();
  const createdAt = useSnapshot(snapshot => snapshot.createdAt);
  const {showActionSheet, confirmAction} = useOverlays();

  const confirmIncompleteExport = count =>
    confirmAction({
      title: t('work.export.incompleteTitle', {count}),
      body: t('work.export.incompleteBody'),
      confirmLabel: t('work.export.exportAnyway'),
    });

  const [exportMonth, isExporting] = useAsyncAction(async month => {
    const {text, unreadableCount} = await work.buildMonthExport(month, t);
    if (
      unreadableCount === 0 ||
      (await confirmIncompleteExport(unreadableCount))
    ) {
      await client.fileExport.shareTextFile({
        name: `attendance-${parseDate(month.startDate).toFormat('yyyy-MM')}.csv`,
        mimeType: 'text/csv',
        text,
      });
    }
  });

  const chooseMonth = () =>
    showActionSheet({
      title: t('work.export.title'),
      subtitle: t('work.export.subtitle'),
      actions: listExportMonths(today, createdAt).map(month => ({
        icon: 'file-delimited-outline',
        label: formatMonth(month.startDate),
        onPress: () => exportMonth(month),
      })),
    });

  return (
    <AppBarAction
      variant="secondary"
      icon="tray-arrow-up"
      label={t('work.export.button')}
      isLoading={isExporting}
      onPress={chooseMonth}
    />
  );
};

export default ExportButton;
