import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppBar from '../../components/AppBar';
import Button from '../../components/Button';
import Checkbox from '../../components/Checkbox';
import FeatureRow from '../../components/FeatureRow';
import Illustration from '../../components/Illustration';
import PageTitle from '../../components/PageTitle';
import Screen from '../../components/Screen';
import {SPACING} from '../../constants/theme';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useClient} from '../../hooks/useClient';
import {useGoBack} from '../../hooks/useGoBack';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {useOwnedOrgs} from '../../hooks/useOwnedOrgs';
import RecoveryKeyCard from './components/RecoveryKeyCard';

/** `params.isRequired`: shown after the first create or join, where only a non-owner may postpone it. */
const RecoveryKeyScreen = ({route}) => {
  const {t} = useTranslation();
  const {identity} = useClient();
  const goBack = useGoBack();
  const isShortScreen = useIsShortScreen();
  const isRequired = route.params?.isRequired ?? false;
  const isOwner = useOwnedOrgs().length > 0;
  const [{recoveryKey, recoveryKeyStatus}] = useState(
    identity.store.getState().identity,
  );
  const [isSaved, setIsSaved] = useState(false);

  const [submitStatus] = useAsyncAction(async status => {
    await identity.setRecoveryKeyStatus(status);
    if (!isRequired) {
      goBack();
    }
  });

  return (
    <Screen
      isScrollable
      header={!isRequired && <AppBar />}
      contentStyle={isRequired && styles.headerlessContent}
      footer={
        recoveryKeyStatus === 'saved' ? (
          <Button label={t('common.done')} onPress={goBack} />
        ) : (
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
        )
      }>
      {!isShortScreen && <Illustration name="recovery-key" height={120} />}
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

const styles = StyleSheet.create({headerlessContent: {paddingTop: SPACING.lg}});

export default RecoveryKeyScreen;
