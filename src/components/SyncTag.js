import {useTranslation} from 'react-i18next';
import Tag from './Tag';

const TAG_PROPS_BY_SYNC_STATE = {
  pending: {tone: 'warning', icon: 'clock-outline'},
  failed: {tone: 'error', icon: 'alert-circle-outline'},
};

const SyncTag = ({syncState}) => {
  const {t} = useTranslation();

  return (
    <Tag
      {...TAG_PROPS_BY_SYNC_STATE[syncState]}
      label={t(`common.sync.${syncState}`)}
    />
  );
};

export default SyncTag;
