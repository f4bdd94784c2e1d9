import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import TeamAvatar from '../../../components/TeamAvatar';
import TextField from '../../../components/TextField';
import {MAX_NAME_LENGTH} from '../../../constants/limits';
import {SPACING, TEAM_HUES} from '../../../constants/theme';
import {findTeamNameError} from '../../../domain/admin/teams';
import {normalizeName} from '../../../domain/names';
import {TEAM_ICONS} from '../../../domain/records/org';
import {getCommittedVersion} from '../../../domain/syncState';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useGuardedForm} from '../../../hooks/useGuardedForm';
import {useTeams} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {assertRecordExists} from '../../../stores/records/assertRecordExists';
import {HuePicker, IconPicker} from './components/AppearancePickers';

/** Creates a team, or edits `params.teamId`. */
const TeamFormScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const teamId = route.params?.teamId;
  const {records} = useOrg();
  const teams = useTeams();
  const [openedRecord] = useState(() => records.getRecord(teamId));
  const [initialForm] = useState({
    name: '',
    hue: TEAM_HUES[teams.length % TEAM_HUES.length],
    icon: TEAM_ICONS[0],
    ...openedRecord?.data,
  });
  const {values: form, updateValues, markSaved} = useGuardedForm(initialForm);
  const [nameError, setNameError] = useState(null);

  const updateForm = changes => {
    updateValues(changes);
    setNameError(null);
  };

  const [saveTeam, isSaving] = useAsyncAction(async () => {
    const error = findTeamNameError(form.name, teams, teamId);
    if (error) {
      setNameError(error);
      return;
    }
    if (teamId) {
      assertRecordExists(records, teamId);
    }
    const savedId = await records.saveRecord({
      type: 'team',
      id: teamId,
      expectedVersion: getCommittedVersion(openedRecord),
      data: {...form, name: normalizeName(form.name)},
    });
    markSaved();
    navigation.popTo('TeamDetail', {teamId: savedId});
  });

  return (
    <Screen
      isScrollable
      header={
        <OrgAppBar
          isModal
          title={t(teamId ? 'admin.teams.edit' : 'admin.teams.new')}
        />
      }
      footer={
        <Button
          label={t(teamId ? 'common.save' : 'admin.teams.create')}
          isLoading={isSaving}
          onPress={saveTeam}
        />
      }>
      <View style={styles.preview}>
        <TeamAvatar team={form} size={80} />
      </View>
      <TextField
        label={t('admin.teams.name')}
        placeholder={t('admin.teams.namePlaceholder')}
        error={nameError && t(`admin.teams.nameErrors.${nameError}`)}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        value={form.name}
        onChangeText={name => updateForm({name})}
      />
      <HuePicker value={form.hue} onChange={hue => updateForm({hue})} />
      <IconPicker value={form.icon} onChange={icon => updateForm({icon})} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  preview: {alignItems: 'center', marginTop: SPACING.sm},
});

export default TeamFormScreen;
