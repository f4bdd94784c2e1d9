import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import MemberAvatar from '../../components/MemberAvatar';
import Notice from '../../components/Notice';
import OrgHeader from '../../components/OrgHeader';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useAdapters} from '../../hooks/useClient';
import {useMember} from '../../hooks/useMembers';
import {useOrg, useSnapshot} from '../../hooks/useOrg';
import {useOverlays} from '../../hooks/useOverlays';
import {useRecordSelector} from '../../hooks/useRecords';

const StorageUnavailableScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {links} = useAdapters();
  const {showSnackbar} = useOverlays();
  const org = useOrg();
  const snapshot = useSnapshot();
  const owner = useMember(snapshot.ownerId);
  const unsentCount = useRecordSelector(
    records => records.listOutboxEntries().length,
  );

  const [emailOwner] = useAsyncAction(() =>
    links.openUrl(`mailto:${owner.email}`),
  );
  const [checkStorage, isChecking] = useAsyncAction(async () => {
    await org.snapshot.checkStorage();
    if (org.snapshot.getSnapshot().status === 'disconnected') {
      showSnackbar(t('onboarding.storage.stillUnavailable'));
    }
  });

  return (
    <Screen
      isScrollable
      header={<OrgHeader summary={snapshot} />}
      footer={
        <>
          <Button
            icon="refresh"
            label={t('common.tryAgain')}
            isLoading={isChecking}
            onPress={checkStorage}
          />
          <Button
            variant="text"
            label={t('common.org.switch')}
            onPress={() => navigation.navigate('OrgPicker')}
          />
        </>
      }>
      <StateView
        isInline
        illustration="storage-unavailable"
        title={t('errors.org_disconnected')}
        body={t('onboarding.storage.body', {name: snapshot.name})}
      />
      {owner.userId !== org.userId && (
        <ListGroup>
          <ListRow
            leading={<MemberAvatar userId={owner.userId} />}
            title={owner.name}
            subtitle={t('onboarding.storage.owner')}
            trailing={
              <Button
                isCompact
                variant="secondary"
                icon="email-outline"
                label={t('onboarding.storage.email')}
                onPress={emailOwner}
              />
            }
          />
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
