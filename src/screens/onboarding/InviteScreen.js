import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import AppBar from '../../components/AppBar';
import Button from '../../components/Button';
import ErrorState from '../../components/ErrorState';
import PageTitle from '../../components/PageTitle';
import Screen from '../../components/Screen';
import Skeleton, {SkeletonBlock} from '../../components/Skeleton';
import StateView from '../../components/StateView';
import {RADII} from '../../constants/theme';
import {buildInviteLink, formatInviteCode} from '../../domain/inviteCode';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useAdapters} from '../../hooks/useClient';
import {useOrg, useSnapshot} from '../../hooks/useOrg';
import InviteSettings from './components/InviteSettings';
import InviteTicket from './components/InviteTicket';

/** Shows the invite `params.inviteId`, or else the newest open one, creating it when there is none. */
const InviteScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {sharing} = useAdapters();
  const {invites} = useOrg();
  const orgName = useSnapshot(snapshot => snapshot.name);
  const requestedId = route.params?.inviteId;
  const [{inviteId, errorCode}, setLoadResult] = useState({});
  const invite = useStore(invites.store, state =>
    state.invites?.find(({id}) => id === inviteId),
  );

  const loadInvite = useCallback(async getInvite => {
    setLoadResult({});
    try {
      setLoadResult({inviteId: (await getInvite()).id});
    } catch (error) {
      setLoadResult({errorCode: error.code ?? 'unknown'});
    }
  }, []);

  const findOrCreateInvite = useCallback(async () => {
    const openInvites = await invites.refreshInvites();
    return (
      openInvites.find(({id}) => id === requestedId) ??
      openInvites[0] ??
      invites.createInvite()
    );
  }, [invites, requestedId]);

  useEffect(() => {
    loadInvite(findOrCreateInvite);
  }, [findOrCreateInvite, loadInvite]);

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
          title={t('onboarding.invite.noneTitle')}
          body={t('onboarding.invite.noneBody')}>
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
          <Skeleton>
            <SkeletonBlock height={400} radius={RADII.hero} />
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
            onPress={navigation.goBack}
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

export default InviteScreen;
