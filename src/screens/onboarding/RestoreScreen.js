import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Illustration from '../../components/Illustration';
import PageTitle from '../../components/PageTitle';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import {GUTTER, SPACING} from '../../constants/theme';
import {getErrorCode} from '../../domain/appError';
import {
  formatRecoveryKey,
  normalizeRecoveryKey,
} from '../../domain/recoveryKey';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useClient, useUser} from '../../hooks/useClient';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {useSignOut} from '../../hooks/useSignOut';
import {formatError} from '../../i18n/formatters';
import PasteButton from './components/PasteButton';

const RestoreScreen = () => {
  const {t} = useTranslation();
  const {identity} = useClient();
  const user = useUser();
  const isShortScreen = useIsShortScreen();
  const signOut = useSignOut();
  const [recoveryKeyText, setRecoveryKeyText] = useState('');
  const [errorCode, setErrorCode] = useState(null);

  const changeRecoveryKeyText = text => {
    setRecoveryKeyText(text);
    setErrorCode(null);
  };

  // The clipboard may hold the whole text of the saved file.
  const pasteRecoveryKey = text => {
    const recoveryKey = normalizeRecoveryKey(text);
    changeRecoveryKeyText(recoveryKey ? formatRecoveryKey(recoveryKey) : text);
  };

  const [restoreIdentity, isRestoring] = useAsyncAction(
    () => identity.restoreIdentity(recoveryKeyText),
    {onError: error => setErrorCode(getErrorCode(error))},
  );

  const [resetIdentity, isResetting] = useConfirmedAction(() => ({
    title: t('onboarding.restore.resetTitle'),
    body: t('onboarding.restore.resetBody'),
    confirmLabel: t('onboarding.restore.reset'),
    onConfirm: identity.resetIdentity,
  }));

  return (
    <Screen
      isScrollable
      header={
        <View style={styles.header}>
          <Avatar userId={user.id} name={user.displayName} size={32} />
          <Text
            variant="labelMedium"
            color="onSurfaceVariant"
            ellipsizeMode="middle"
            maxFontSizeMultiplier={1.3}
            numberOfLines={1}
            style={styles.email}>
            {user.email}
          </Text>
          <Button
            variant="text"
            label={t('profile.signOut')}
            onPress={signOut}
          />
        </View>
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
        subtitle={t('onboarding.restore.prompt')}
      />
      <TextField
        multiline
        label={t('onboarding.restore.field')}
        placeholder={t('onboarding.restore.placeholder')}
        trailing={
          !recoveryKeyText && <PasteButton onPaste={pasteRecoveryKey} />
        }
        error={errorCode && formatError(errorCode)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={1.3}
        returnKeyType="go"
        submitBehavior="blurAndSubmit"
        value={recoveryKeyText}
        onChangeText={changeRecoveryKeyText}
        onSubmitEditing={restoreIdentity}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: GUTTER,
  },
  email: {flex: 1},
});

export default RestoreScreen;
