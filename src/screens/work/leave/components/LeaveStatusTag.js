import {useTranslation} from 'react-i18next';
import Tag from '../../../../components/Tag';
import WorkSyncTag from '../../components/WorkSyncTag';

export const STATUS_APPEARANCE = {
  pending: {tone: 'warning', icon: 'clock-outline'},
  approved: {tone: 'success', icon: 'check'},
  rejected: {tone: 'error', icon: 'close'},
  cancelled: {tone: 'neutral', icon: 'cancel'},
};

const LeaveStatusTag = ({request: {status, unsyncedRecord}, ...tagProps}) => {
  const {t} = useTranslation();
  return unsyncedRecord ? (
    <WorkSyncTag syncState={unsyncedRecord.syncState} />
  ) : (
    <Tag
      {...STATUS_APPEARANCE[status]}
      label={t(`work.leave.statuses.${status}`)}
      {...tagProps}
    />
  );
};

export default LeaveStatusTag;
