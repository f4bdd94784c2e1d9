import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Illustration from '../../components/Illustration';
import PageTitle from '../../components/PageTitle';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useClient, useUser} from '../../hooks/useClient';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {useOverlays} from '../../hooks/useOverlays';
import {useSignOut} from '../../hooks/useSignOut';
import {formatError} from '../../i18n/formatters';

const RestoreScreen = () => {
  const {t} = useTranslation();
  const {identity} = useClient();
  const {confirmAction} = useOverlays();
  const {email} = useUser();
  const isShortScreen = useIsShortScreen();
  const signOut = useSignOut();
  const [recoveryKeyText, setRecoveryKeyText] = useState('');
  const [errorCode, setErrorCode] = useState(null);

  const changeRecoveryKeyText = text => {
    setRecoveryKeyText(text);
    setErrorCode(null);
  };

  const [restoreIdentity, isRestoring] = useAsyncAction(
    () => identity.restoreIdentity(recoveryKeyText),
    {
      onError: error => setErrorCode(error.code ?? 'unknown'),
    },
  );

  const [resetIdentity, isResetting] = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('onboarding.restore.resetTitle'),
      body: t('onboarding.restore.resetBody'),
      confirmLabel: t('onboarding.restore.reset'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await identity.resetIdentity();
    }
  });

  return (
    <Screen
      isScrollable
      header={
        <Button
          variant="text"
          label={t('profile.signOut')}
          onPress={signOut}
          style={styles.signOut}
        />
      }
      footer={
        <>
          <Button
            icon="key-outline"
            label={t('onboarding.restore.submit')}
            isLoading={isRestoring}
            onPress={restoreIdentity}
          />
          <Button
            variant="text"
            label={t('onboarding.restore.lost')}
            isLoading={isResetting}
            onPress={resetIdentity}
          />
        </>
      }>
      <Illustration name="recovery-key" height={isShortScreen ? 64 : 128} />
      <PageTitle
        isCentered
        title={t('onboarding.restore.title')}
        subtitle={t('onboarding.restore.prompt', {email})}
      />
      <TextField
        multiline
        label={t('onboarding.restore.field')}
        placeholder={t('onboarding.restore.placeholder')}
        error={errorCode && formatError(errorCode)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={recoveryKeyText}
        onChangeText={changeRecoveryKeyText}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({signOut: {alignSelf: 'flex-end'}});

export default RestoreScreen;
