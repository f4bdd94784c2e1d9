import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import OrgAppBar from '../../../components/OrgAppBar';
import OrgAvatar from '../../../components/OrgAvatar';
import Screen from '../../../components/Screen';
import TextField from '../../../components/TextField';
import {MAX_NAME_LENGTH} from '../../../constants/limits';
import {SPACING} from '../../../constants/theme';
import {normalizeName} from '../../../domain/names';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useOrg, useSnapshot} from '../../../hooks/useOrg';
import {formatError} from '../../../i18n/formatters';

const RenameOrgScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {admin} = useOrg();
  const savedName = useSnapshot(snapshot => snapshot.name);
  const [nameText, setNameText] = useState(savedName);
  const [errorText, setErrorText] = useState(null);
  const name = normalizeName(nameText);
  const markSaved = useDiscardGuard(name !== savedName);

  const [saveName, isSaving] = useAsyncAction(
    async () => {
      if (name === '') {
        setErrorText(t('onboarding.create.nameRequired'));
        return;
      }
      await admin.updateSettings({name});
      markSaved();
      navigation.goBack();
    },
    {onError: error => setErrorText(formatError(error.code))},
  );

  const changeName = text => {
    setNameText(text);
    setErrorText(null);
  };

  return (
    <Screen
      isScrollable
      header={<OrgAppBar title={t('admin.rename.title')} />}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={saveName}
        />
      }>
      <TextField
        label={t('onboarding.create.name')}
        hint={t('admin.rename.hint')}
        error={errorText}
        leading={name !== '' && <OrgAvatar name={name} size={34} />}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        value={nameText}
        onChangeText={changeName}
        onSubmitEditing={saveName}
        style={styles.field}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({field: {marginTop: SPACING.sm}});

export default RenameOrgScreen;
