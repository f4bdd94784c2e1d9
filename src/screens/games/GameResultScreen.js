import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '../../components/Text';
import {SPACING} from '../../constants/theme';
import {rankTeams} from '../../domain/scoring';
import {useCanManage} from '../../hooks/useCanManage';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useGoBack} from '../../hooks/useGoBack';
import {useMemberNames} from '../../hooks/useMembers';
import {useCanWrite, useOrg} from '../../hooks/useOrg';
import {useRecord} from '../../hooks/useRecords';
import {getTeamName} from '../../i18n/gameFormatters';
import GameButton from './components/GameButton';
import GameFrame from './components/GameFrame';
import GameIconButton from './components/GameIconButton';
import GameMessage from './components/GameMessage';
import PodiumFrame from './components/podium/PodiumFrame';
import ShareResultButton from './components/podium/ShareResultButton';
import StandingRow from './components/podium/StandingRow';
import TeamMascot from './components/TeamMascot';

/** The podium and line-ups of a past game. Route params: `{resultId}`. */
const GameResultScreen = ({route}) => {
  const {t} = useTranslation();
  const {records} = useOrg();
  const goBack = useGoBack();
  const getMemberName = useMemberNames();
  const canWrite = useCanWrite();
  const record = useRecord(route.params.resultId);
  const canManage = useCanManage(record);

  const [deleteResult] = useConfirmedAction(() => ({
    title: t('games.results.deleteTitle'),
    body: t('games.results.deleteBody'),
    confirmLabel: t('common.delete'),
    onConfirm: async () => {
      goBack();
      await records.deleteRecord(record.id);
    },
  }));

  if (!record) {
    return (
      <GameFrame
        footer={<GameButton label={t('common.goBack')} onPress={goBack} />}>
        <GameMessage emoji="🏁" title={t('games.results.deleted')} />
      </GameFrame>
    );
  }
  return (
    <PodiumFrame
      result={record.data}
      record={record}
      trailing={
        canManage && (
          <GameIconButton
            icon="trash-can-outline"
            label={t('games.results.delete')}
            onPress={deleteResult}
          />
        )
      }
      footer={canWrite && <ShareResultButton result={record.data} />}>
      <Text role="heading" variant="titleLarge" color="onGame">
        {t('games.results.lineUps')}
      </Text>
      <View role="list" style={styles.teams}>
        {rankTeams(record.data.teams).map(team => (
          <StandingRow
            key={team.id}
            title={getTeamName(team)}
            subtitle={team.memberIds.map(getMemberName).join(', ')}>
            <TeamMascot team={team} size={38} />
          </StandingRow>
        ))}
      </View>
    </PodiumFrame>
  );
};

const styles = StyleSheet.create({teams: {gap: SPACING.sm}});

export default GameResultScreen;
