import {useTranslation} from 'react-i18next';
import SyncTag from '../../../components/SyncTag';

/** A `SyncTag` that avoids the word "Pending", which is a leave status here. */
const WorkSyncTag = ({syncState}) => {
  const {t} = useTranslation();
  return syncState === 'pending' ? (
    <SyncTag
      syncState={syncState}
      icon="cloud-upload-outline"
      label={t('work.sending')}
    />
  ) : (
    <SyncTag syncState={syncState} />
  );
};

export default WorkSyncTag;
