import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import AppBar from '../../components/AppBar';
import Button from '../../components/Button';
import ErrorState from '../../components/ErrorState';
import PageTitle from '../../components/PageTitle';
import Screen from '../../components/Screen';
import Skeleton, {SkeletonBlock} from '../../components/Skeleton';
import StateView from '../../components/StateView';
import {GUTTER, RADII, SPACING} from '../../constants/theme';
import {getErrorCode} from '../../domain/appError';
import {buildInviteLink, formatInviteCode} from '../../domain/inviteCode';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useAdapters} from '../../hooks/useClient';
import {useGoBack} from '../../hooks/useGoBack';
import {useOrg, useSnapshot} from '../../hooks/useOrg';
import {runInBackground} from '../../services/concurrency';
import InviteSettings from './components/InviteSettings';
import InviteTicket from './components/InviteTicket';

/** Shows the invite `params.inviteId`, or else the newest open one, creating it when there is none. */
const InviteScreen = ({route}) => {
  const {t} = useTranslation();
  const {sharing} = useAdapters();
  const {invites, snapshot} = useOrg();
  const goBack = useGoBack();
  const orgName = useSnapshot(({name}) => name);
  const requestedId = route.params?.inviteId;
  const [{inviteId, errorCode}, setLoadResult] = useState({});
  const openInvites = useStore(invites.store, state => state.invites);
  const invite = openInvites?.find(({id}) => id === inviteId);

  const loadInvite = useCallback(async getInvite => {
    setLoadResult({});
    try {
      setLoadResult({inviteId: (await getInvite()).id});
    } catch (error) {
      setLoadResult({errorCode: getErrorCode(error)});
    }
  }, []);

  const findOrCreateInvite = useCallback(async () => {
    const fetchedInvites = await invites.refreshInvites();
    return (
      fetchedInvites.find(({id}) => id === requestedId) ??
      fetchedInvites[0] ??
      invites.createInvite()
    );
  }, [invites, requestedId]);

  useEffect(() => {
    loadInvite(findOrCreateInvite);
  }, [findOrCreateInvite, loadInvite]);

  // A join consumes a use and a removal revokes the invite. Both change the snapshot.
  useEffect(
    () =>
      inviteId &&
      snapshot.store.subscribe(() => runInBackground(invites.refreshInvites())),
    [inviteId, invites, snapshot],
  );

  const [shareInvite] = useAsyncAction(() =>
    sharing.shareText(
      t('onboarding.invite.message', {
        name: orgName,
        link: buildInviteLink(invite.code),
        code: formatInviteCode(invite.code),
      }),
    ),
  );

  const renderContent = () => {
    if (errorCode) {
      return (
        <ErrorState
          isInline
          errorCode={errorCode}
          onRetry={() => loadInvite(findOrCreateInvite)}
        />
      );
    }
    if (inviteId && !invite) {
      return (
        <StateView
          isInline
          illustration="empty-chats"
          title={t('onboarding.invite.endedTitle', {count: openInvites.length})}
          body={t('onboarding.invite.endedBody', {count: openInvites.length})}>
          <Button
            icon="plus"
            label={t('onboarding.invite.create')}
            onPress={() => loadInvite(invites.createInvite)}
          />
        </StateView>
      );
    }
    return (
      <>
        <PageTitle
          title={t('onboarding.invite.title')}
          subtitle={t('onboarding.invite.prompt')}
        />
        {invite ? (
          <>
            <InviteTicket orgName={orgName} code={invite.code} />
            <InviteSettings invite={invite} />
          </>
        ) : (
          <Skeleton style={styles.skeleton}>
            <SkeletonBlock height={400} radius={RADII.hero} />
            <SkeletonBlock height={110} radius={RADII.card} />
          </Skeleton>
        )}
      </>
    );
  };

  return (
    <Screen
      isScrollable
      header={
        <AppBar>
          <Button
            variant="text"
            label={t('common.done')}
            onPress={goBack}
            style={styles.doneButton}
          />
        </AppBar>
      }
      footer={
        invite && (
          <Button
            icon="share-variant-outline"
            label={t('onboarding.invite.share')}
            onPress={shareInvite}
          />
        )
      }>
      {renderContent()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  doneButton: {marginRight: -GUTTER},
  skeleton: {gap: SPACING.lg},
});

export default InviteScreen;
