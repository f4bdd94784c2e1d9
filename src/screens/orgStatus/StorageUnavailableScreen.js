import {useTranslation} from 'react-i18next';
import ListGroup from '../../components/ListGroup';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import {useMember} from '../../hooks/useMembers';
import {useIsOwner, useSnapshot} from '../../hooks/useOrg';
import {useRecordSelector} from '../../hooks/useRecords';
import {joinLines} from '../../i18n/formatters';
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
        body={joinLines(
          t(
            isOwner
              ? `admin.storage.${disconnectReason}.body`
              : 'onboarding.storage.body',
            {name},
          ),
          unsentCount > 0 &&
            t('onboarding.storage.unsent', {count: unsentCount}),
        )}
      />
      {!isOwner && (
        <ListGroup>
          <ContactRow member={owner} subtitle={t('onboarding.storage.owner')} />
        </ListGroup>
      )}
    </Screen>
  );
};

export default StorageUnavailableScreen;
