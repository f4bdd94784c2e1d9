import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import TextField from '../../../components/TextField';
import {MAX_NAME_LENGTH} from '../../../constants/limits';
import {normalizeName} from '../../../domain/names';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useMediaPicker} from '../../../hooks/useMediaPicker';
import {useMember} from '../../../hooks/useMembers';
import {useCanWrite, useOrg, useSnapshot} from '../../../hooks/useOrg';
import AvatarField from './AvatarField';

const ProfileForm = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {client, userId, media, records} = useOrg();
  const orgName = useSnapshot(snapshot => snapshot.name);
  const canWrite = useCanWrite();
  const pickMedia = useMediaPicker();
  const [initial] = useState(useMember(userId));
  const [name, setName] = useState(initial.name);
  const [avatar, setAvatar] = useState(initial.avatar);
  const displayName = normalizeName(name);
  const hasChanges = displayName !== initial.name || avatar !== initial.avatar;
  const markSaved = useDiscardGuard(hasChanges);

  const [pickAvatar, isPreparing] = useAsyncAction(async source => {
    const [asset] = await pickMedia({source});
    if (asset) {
      setAvatar(await media.prepareMedia(asset));
    }
  });

  const [saveProfile, isSaving] = useAsyncAction(async () => {
    const {publicKey} = client.identity.store.getState().identity;
    await records.saveRecord({
      type: 'member_profile',
      data: {displayName, avatar, publicKey},
    });
    markSaved();
    navigation.goBack();
  });

  return (
    <Screen
      isScrollable
      header={<OrgAppBar isModal title={t('profile.edit.title')} />}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!hasChanges || !displayName || isPreparing || !canWrite}
          isLoading={isSaving}
          onPress={saveProfile}
        />
      }>
      <AvatarField
        userId={userId}
        name={displayName}
        photo={avatar}
        isPreparing={isPreparing}
        onPick={pickAvatar}
        onRemove={() => setAvatar(undefined)}
      />
      <TextField
        label={t('profile.edit.name')}
        hint={t('profile.edit.hint', {orgName})}
        error={!displayName && t('profile.edit.nameRequired')}
        autoCapitalize="words"
        autoComplete="name"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        value={name}
        onChangeText={setName}
      />
    </Screen>
  );
};

export default ProfileForm;
