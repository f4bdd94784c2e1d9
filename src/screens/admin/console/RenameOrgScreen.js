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
import {useGuardedForm} from '../../../hooks/useGuardedForm';
import {useOrg, useSnapshot} from '../../../hooks/useOrg';
import {formatError} from '../../../i18n/formatters';

const RenameOrgScreen = () => {
  const {t} = useTranslation();
  const {admin} = useOrg();
  const savedName = useSnapshot(snapshot => snapshot.name);
  const {values, updateValues, closeForm} = useGuardedForm({name: savedName});
  const [errorText, setErrorText] = useState(null);
  const name = normalizeName(values.name);

  const [saveName, isSaving] = useAsyncAction(
    async () => {
      if (name === '') {
        setErrorText(t('onboarding.create.nameRequired'));
        return;
      }
      await admin.updateSettings({name});
      closeForm();
    },
    {onError: error => setErrorText(formatError(error.code))},
  );

  const changeName = text => {
    updateValues({name: text});
    setErrorText(null);
  };

  return (
    <Screen
      isScrollable
      header={<OrgAppBar isModal title={t('admin.rename.title')} />}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          onPress={saveName}
        />
      }>
      <TextField
        autoFocus
        label={t('onboarding.create.name')}
        hint={t('admin.rename.hint')}
        error={errorText}
        leading={name !== '' && <OrgAvatar name={name} size={34} />}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        value={values.name}
        onChangeText={changeName}
        onSubmitEditing={saveName}
        style={styles.field}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({field: {marginTop: SPACING.sm}});

export default RenameOrgScreen;
