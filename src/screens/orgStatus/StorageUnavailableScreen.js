import {useTranslation} from 'react-i18next';
import ListGroup from '../../components/ListGroup';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import {useMember} from '../../hooks/useMembers';
import {useIsOwner, useSnapshot} from '../../hooks/useOrg';
import {useRecordSelector} from '../../hooks/useRecords';
import ContactRow from './components/ContactRow';
import OrgStatusHeader from './components/OrgStatusHeader';
import StorageActions from './components/StorageActions';

/** The owner sees the cause. Everyone else is pointed to the owner. */
const StorageUnavailableScreen = () => {
  const {t} = useTranslation();
  const {name, ownerId, disconnectReason} = useSnapshot();
  const owner = useMember(ownerId);
  const unsentCount = useRecordSelector(
    records => records.listOutboxEntries().length,
  );
  const isOwner = useIsOwner();

  return (
    <Screen
      isScrollable
      header={<OrgStatusHeader />}
      footer={<StorageActions />}>
      <StateView
        isInline
        illustration="storage-unavailable"
        title={t(
          isOwner
            ? `admin.storage.${disconnectReason}.title`
            : 'errors.org_disconnected',
        )}
        body={t(
          isOwner
            ? `admin.storage.${disconnectReason}.body`
            : 'onboarding.storage.body',
          {name},
        )}
      />
      {!isOwner && (
        <ListGroup>
          <ContactRow member={owner} subtitle={t('onboarding.storage.owner')} />
        </ListGroup>
      )}
      {unsentCount > 0 && (
        <Notice
          icon="clock-outline"
          body={t('onboarding.storage.unsent', {count: unsentCount})}
        />
      )}
    </Screen>
  );
};

export default StorageUnavailableScreen;
