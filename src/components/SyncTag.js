import {useTranslation} from 'react-i18next';
import Tag from './Tag';

const APPEARANCE_BY_SYNC_STATE = {
  pending: {tone: 'warning', icon: 'clock-outline'},
  failed: {tone: 'error', icon: 'alert-circle-outline'},
};

/** Renders nothing unless `syncState` is `pending` or `failed`. `tagProps` override the defaults. */
const SyncTag = ({syncState, ...tagProps}) => {
  const {t} = useTranslation();
  const appearance = APPEARANCE_BY_SYNC_STATE[syncState];
  return (
    appearance && (
      <Tag
        {...appearance}
        label={t(`common.sync.${syncState}`)}
        {...tagProps}
      />
    )
  );
};

export default SyncTag;
