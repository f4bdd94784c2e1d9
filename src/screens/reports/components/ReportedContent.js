import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import Notice from '../../../components/Notice';
import PagingFooter from '../../../components/PagingFooter';
import {useConfirmedAction} from '../../../hooks/useConfirmedAction';
import {useOrg} from '../../../hooks/useOrg';
import {useRecordQuery} from '../../../hooks/useRecordQuery';
import {useReportNotes} from '../hooks/useReports';
import ContentPreview from './ContentPreview';

/** The reported post, comment or gallery item as it is now, with the reporter's copy if it has changed. */
const ReportedContent = ({report}) => {
  const {subjectType: type, subjectId: id} = report;
  const {t} = useTranslation();
  const {records} = useOrg();
  const query = useRecordQuery({type, id, includeChildren: false});
  const [record] = query.records;
  const excerpt =
    useReportNotes(report).reasonNote?.data.excerptsByRecordId[id];

  const [deleteContent] = useConfirmedAction(() => ({
    title: t('reports.content.deleteTitle'),
    body: t('reports.content.deleteBody'),
    confirmLabel: t('common.delete'),
    onConfirm: () => records.deleteRecord(id),
  }));

  const renderChangeNotice = change => (
    <Notice
      icon="history"
      title={t(`reports.content.${change}`)}
      body={excerpt && t('reports.content.excerpt', {text: excerpt})}
    />
  );

  if (!record) {
    return query.isLoaded ? (
      renderChangeNotice('deleted')
    ) : (
      <PagingFooter query={query} />
    );
  }
  return (
    <>
      <ContentPreview record={record} title={t(`reports.subjects.${type}`)} />
      {record.sequence > report.sequence && renderChangeNotice('edited')}
      {record.syncState === 'failed' ? (
        <FailedWriteNotice record={record} />
      ) : (
        <Button
          variant="outlined"
          icon="trash-can-outline"
          label={t('reports.content.delete')}
          onPress={deleteContent}
        />
      )}
    </>
  );
};

export default ReportedContent;
