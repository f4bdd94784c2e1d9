import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import AppBar from '../../components/AppBar';
import Button from '../../components/Button';
import Checkbox from '../../components/Checkbox';
import FeatureRow from '../../components/FeatureRow';
import Illustration from '../../components/Illustration';
import PageTitle from '../../components/PageTitle';
import Screen from '../../components/Screen';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useClient, useUser} from '../../hooks/useClient';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import RecoveryKeyCard from './components/RecoveryKeyCard';

/** `params.isRequired`: shown after the first create or join, where only a non-owner may postpone it. */
const RecoveryKeyScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {identity, orgList} = useClient();
  const user = useUser();
  const isShortScreen = useIsShortScreen();
  const isRequired = route.params?.isRequired ?? false;
  const isOwner = useStore(orgList.store, state =>
    state.orgs?.some(org => org.ownerId === user.id),
  );
  const [{recoveryKey, recoveryKeyStatus}] = useState(
    identity.store.getState().identity,
  );
  const [isSaved, setIsSaved] = useState(recoveryKeyStatus === 'saved');

  const [submitStatus] = useAsyncAction(async status => {
    await identity.setRecoveryKeyStatus(status);
    if (!isRequired) {
      navigation.goBack();
    }
  });

  return (
    <Screen
      isScrollable
      header={!isRequired && <AppBar />}
      footer={
        <>
          <Checkbox
            label={t('onboarding.recoveryKey.confirmation')}
            isChecked={isSaved}
            onChange={setIsSaved}
          />
          <Button
            label={t('common.continue')}
            isDisabled={!isSaved}
            onPress={() => submitStatus('saved')}
          />
          {isRequired && !isOwner && (
            <Button
              variant="text"
              label={t('onboarding.recoveryKey.postpone')}
              onPress={() => submitStatus('postponed')}
            />
          )}
        </>
      }>
      <Illustration name="recovery-key" height={isShortScreen ? 64 : 120} />
      <PageTitle
        isCentered
        title={t('onboarding.recoveryKey.title')}
        subtitle={t('onboarding.recoveryKey.prompt')}
      />
      <RecoveryKeyCard recoveryKey={recoveryKey} />
      <FeatureRow
        tone="teal"
        icon="shield-lock-outline"
        title={t('onboarding.recoveryKey.safeTitle')}
        body={t('onboarding.recoveryKey.safeBody')}
      />
      <FeatureRow
        tone="yellow"
        icon="eye-off-outline"
        title={t('onboarding.recoveryKey.privateTitle')}
        body={t('onboarding.recoveryKey.privateBody')}
      />
    </Screen>
  );
};

export default RecoveryKeyScreen;
