import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import AppBar from '../../components/AppBar';
import Button from '../../components/Button';
import FeatureRow from '../../components/FeatureRow';
import Illustration from '../../components/Illustration';
import Notice from '../../components/Notice';
import OrgAvatar from '../../components/OrgAvatar';
import PageTitle from '../../components/PageTitle';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import {MAX_NAME_LENGTH} from '../../constants/limits';
import {SPACING} from '../../constants/theme';
import {getErrorCode} from '../../domain/appError';
import {normalizeName} from '../../domain/names';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useClient, useUser} from '../../hooks/useClient';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {formatError} from '../../i18n/formatters';
import {generateId} from '../../services/crypto/primitives';

const CreateOrgScreen = () => {
  const {t} = useTranslation();
  const {orgList} = useClient();
  const isShortScreen = useIsShortScreen();
  const [orgId] = useState(generateId);
  const [name, setName] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [errorCode, setErrorCode] = useState(null);
  const isNameMissing = normalizeName(name) === '';
  const submitKey = useUser().hasDriveAccess
    ? 'onboarding.create.submit'
    : 'onboarding.create.connectAndSubmit';
  const isDenied = errorCode === 'drive_access_required';

  const [createOrg, isCreating] = useAsyncAction(
    async () => {
      setHasSubmitted(true);
      if (!isNameMissing) {
        Keyboard.dismiss();
        await orgList.createOrg({name, orgId});
      }
    },
    {onError: error => setErrorCode(getErrorCode(error))},
  );

  return (
    <Screen
      isScrollable
      header={<AppBar />}
      footer={
        <Button
          icon={errorCode ? 'refresh' : 'google-drive'}
          label={t(errorCode ? 'common.retry' : submitKey)}
          isLoading={isCreating}
          onPress={createOrg}
        />
      }>
      <PageTitle title={t('onboarding.create.title')} />
      <TextField
        label={t('onboarding.create.name')}
        placeholder={t('onboarding.create.namePlaceholder')}
        leading={!isNameMissing && <OrgAvatar name={name} size={34} />}
        error={
          hasSubmitted && isNameMissing && t('onboarding.create.nameRequired')
        }
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        value={name}
        onChangeText={setName}
      />
      <Illustration
        name={errorCode ? 'drive-denied' : 'drive-access'}
        height={isShortScreen ? 80 : 124}
      />
      {errorCode && (
        <Notice
          tone="error"
          title={
            isDenied ? formatError(errorCode) : t('onboarding.create.failed')
          }
          body={
            isDenied
              ? t('onboarding.create.deniedBody')
              : formatError(errorCode)
          }
        />
      )}
      <View style={styles.assurances}>
        <FeatureRow
          tone="info"
          icon="folder-plus-outline"
          title={t('onboarding.create.addsFolder')}
        />
        <FeatureRow
          tone="info"
          icon="eye-off-outline"
          title={t('onboarding.create.noOtherFiles')}
        />
        <FeatureRow
          tone="info"
          icon="key-outline"
          title={t('onboarding.create.ownsFolder')}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  assurances: {gap: SPACING.md, padding: SPACING.sm},
});

export default CreateOrgScreen;
