import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppBar from '../../components/AppBar';
import Button from '../../components/Button';
import FeatureRow from '../../components/FeatureRow';
import Illustration from '../../components/Illustration';
import Notice from '../../components/Notice';
import PageTitle from '../../components/PageTitle';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import {FONT_FAMILIES} from '../../constants/theme';
import {normalizeInviteCode} from '../../domain/inviteCode';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useClient} from '../../hooks/useClient';
import {formatError} from '../../i18n/formatters';
import OrgCard from './components/OrgCard';

const JoinOrgScreen = ({route}) => {
  const {t} = useTranslation();
  const {orgList, adapters} = useClient();
  const linkCode = route.params?.code;
  const [codeText, setCodeText] = useState(linkCode ?? '');
  const [invite, setInvite] = useState(null);
  const [errorCode, setErrorCode] = useState(null);
  const onError = error => setErrorCode(error.code ?? 'unknown');

  const changeCodeText = text => {
    // A pasted link is reduced to its code.
    setCodeText((text.includes('/') && normalizeInviteCode(text)) || text);
    setInvite(null);
    setErrorCode(null);
  };

  const [pasteCode] = useAsyncAction(async () =>
    changeCodeText(await adapters.clipboard.getText()),
  );
  const [joinOrg, isJoining] = useAsyncAction(() => orgList.joinOrg(invite), {
    onError,
  });
  const [findInvite, isFinding] = useAsyncAction(
    async () => {
      const code = normalizeInviteCode(codeText);
      setErrorCode(code ? null : 'invite_code_malformed');
      if (code) {
        setInvite(await orgList.resolveInvite(code));
      }
    },
    {onError},
  );

  const findLinkedInvite = useEffectEvent(findInvite);
  useEffect(() => {
    if (linkCode) {
      findLinkedInvite();
    }
  }, [linkCode]);

  if (invite) {
    return (
      <Screen
        isScrollable
        header={<AppBar />}
        footer={
          <>
            <Button
              label={t('onboarding.join.submit', {name: invite.orgName})}
              isLoading={isJoining}
              onPress={joinOrg}
            />
            <Button
              variant="text"
              label={t('onboarding.join.changeCode')}
              isDisabled={isJoining}
              onPress={() => changeCodeText('')}
            />
          </>
        }>
        <PageTitle title={t('onboarding.invite.invitedTo')} />
        {errorCode && <Notice tone="error" body={formatError(errorCode)} />}
        <OrgCard
          name={invite.orgName}
          subtitle={t('common.memberCount', {count: invite.memberCount})}
        />
        <FeatureRow
          tone="teal"
          icon="history"
          title={t('onboarding.join.historyTitle')}
          body={t('onboarding.join.historyBody')}
        />
        <FeatureRow
          tone="indigo"
          icon="account-eye-outline"
          title={t('onboarding.join.visibilityTitle')}
          body={t('onboarding.join.visibilityBody')}
        />
      </Screen>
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
        trailing={
          <Button
            isCompact
            variant="secondary"
            label={t('onboarding.join.paste')}
            onPress={pasteCode}
          />
        }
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
      <Illustration name="empty-chats" height={200} />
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
