import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {useClient} from '../../hooks/useClient';
import DeletionNotice from './components/DeletionNotice';

/** For the organisation picker: a pending account deletion, and why an organisation left the list. */
const AccountNotices = () => {
  const {t} = useTranslation();
  const {orgList} = useClient();
  const removedOrgName = useStore(orgList.store, state => state.removedOrgName);

  return (
    <>
      <DeletionNotice />
      {removedOrgName !== null && (
        <Notice
          title={t('account.removed.title', {name: removedOrgName})}
          body={t('account.removed.body')}>
          <Button
            isCompact
            variant="outlined"
            label={t('account.acknowledge')}
            onPress={orgList.clearRemovedOrgName}
          />
        </Notice>
      )}
    </>
  );
};

export default AccountNotices;
