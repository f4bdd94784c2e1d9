import {useTranslation} from 'react-i18next';
import Tag from '../../../components/Tag';

/** For a `pending` or `failed` write. It avoids the word "Pending", which is a leave status here. */
const WorkSyncTag = ({syncState}) => {
  const {t} = useTranslation();
  return syncState === 'failed' ? (
    <Tag
      tone="error"
      icon="alert-circle-outline"
      label={t('common.sync.failed')}
    />
  ) : (
    <Tag tone="warning" icon="cloud-upload-outline" label={t('work.sending')} />
  );
};

export default WorkSyncTag;
