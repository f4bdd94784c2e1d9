import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Stepper from '../../../../components/Stepper';
import {RADII, SPACING} from '../../../../constants/theme';
import {MAX_TEAM_COUNT, MIN_TEAM_COUNT} from '../../../../domain/games/mascots';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';
import {useTeams} from '../../../../hooks/useMembers';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import {MAX_FIXED_FONT_SCALE} from '../../fontScale';
import GameButton from '../GameButton';

const TeamControls = ({state, hostSession}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const orgTeams = useTeams();
  const [assignOrgTeams] = useAsyncAction(() =>
    hostSession.assignOrgTeams(orgTeams),
  );
  const {teams, canHostPlay, isHostPlaying} = state;

  return (
    <View style={styles.controls}>
      <Stepper
        valueLabel={t('games.lobby.teamCount', {count: teams.length})}
        decrement={{
          label: t('games.lobby.removeTeam'),
          isDisabled: teams.length === MIN_TEAM_COUNT,
          onPress: hostSession.removeTeam,
        }}
        increment={{
          label: t('games.lobby.addTeam'),
          isDisabled: teams.length === MAX_TEAM_COUNT,
          onPress: hostSession.addTeam,
        }}
        color="onGame"
        buttonProps={{style: styles.stepperButton}}
        valueProps={{
          maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
          style: styles.count,
        }}
        style={[styles.control, styles.stepper]}
      />
      <GameButton
        variant="pill"
        icon="shuffle-variant"
        label={t('games.lobby.shuffle')}
        onPress={hostSession.shuffleTeams}
        style={styles.control}
      />
      {orgTeams.length >= MIN_TEAM_COUNT && (
        <GameButton
          variant="pill"
          icon="account-group-outline"
          label={t('games.lobby.orgTeams')}
          onPress={assignOrgTeams}
          style={styles.control}
        />
      )}
      {canHostPlay && (
        <GameButton
          role="checkbox"
          aria-checked={isHostPlaying}
          variant="pill"
          icon={isHostPlaying ? 'check-circle' : 'circle-outline'}
          label={t('games.lobby.isPlaying')}
          onPress={() => hostSession.setHostPlaying(!isHostPlaying)}
          style={styles.control}
        />
      )}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    controls: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
    control: {flexGrow: 1, flexBasis: '45%'},
    stepper: {
      minHeight: 48,
      paddingHorizontal: SPACING.md,
      borderRadius: RADII.hero,
      backgroundColor: colors.gameSurface,
    },
    stepperButton: {marginHorizontal: -10},
    count: {flex: 1, zIndex: 1},
  });

export default TeamControls;
