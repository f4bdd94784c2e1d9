import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppBar from '../../components/AppBar';
import Button from '../../components/Button';
import Illustration from '../../components/Illustration';
import Notice from '../../components/Notice';
import PageTitle from '../../components/PageTitle';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import {FONT_FAMILIES} from '../../constants/theme';
import {getErrorCode} from '../../domain/appError';
import {normalizeInviteCode} from '../../domain/inviteCode';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useClient} from '../../hooks/useClient';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {formatError} from '../../i18n/formatters';
import JoinConfirmation from './components/JoinConfirmation';
import PasteButton from './components/PasteButton';

const JoinOrgScreen = ({route}) => {
  const {t} = useTranslation();
  const {orgList} = useClient();
  const isShortScreen = useIsShortScreen();
  const linkCode = route.params?.code;
  const [codeText, setCodeText] = useState(linkCode ?? '');
  const [invite, setInvite] = useState(null);
  const [errorCode, setErrorCode] = useState(null);

  const changeCodeText = text => {
    // A pasted link is reduced to its code.
    setCodeText((text.includes('/') && normalizeInviteCode(text)) || text);
    setInvite(null);
    setErrorCode(null);
  };

  const [findInvite, isFinding] = useAsyncAction(
    async () => {
      const code = normalizeInviteCode(codeText);
      setErrorCode(code ? null : 'invite_code_malformed');
      if (code) {
        setInvite(await orgList.resolveInvite(code));
      }
    },
    {onError: error => setErrorCode(getErrorCode(error))},
  );

  const findLinkedInvite = useEffectEvent(findInvite);
  useEffect(() => {
    if (linkCode) {
      findLinkedInvite();
    }
  }, [linkCode]);

  if (invite) {
    return (
      <JoinConfirmation
        invite={invite}
        onChangeCode={() => changeCodeText('')}
      />
    );
  }

  return (
    <Screen
      isScrollable
      header={<AppBar />}
      footer={
        <Button
          label={t('onboarding.join.find')}
          isLoading={isFinding}
          onPress={findInvite}
        />
      }>
      <PageTitle
        title={t('onboarding.join.title')}
        subtitle={t('onboarding.join.prompt')}
      />
      <TextField
        label={t('onboarding.join.code')}
        placeholder={t('onboarding.join.codePlaceholder')}
        trailing={<PasteButton onPaste={changeCodeText} />}
        error={errorCode && formatError(errorCode)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={1.3}
        returnKeyType="go"
        value={codeText}
        onChangeText={changeCodeText}
        onSubmitEditing={findInvite}
        inputStyle={styles.codeInput}
      />
      {!isShortScreen && <Illustration name="empty-chats" height={200} />}
      <Notice
        icon="qrcode-scan"
        title={t('onboarding.join.hintTitle')}
        body={t('onboarding.join.hintBody')}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  codeInput: {
    minHeight: 66,
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 22,
    letterSpacing: 2,
  },
});

export default JoinOrgScreen;
