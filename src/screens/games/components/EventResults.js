import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ListRow from '../../../components/ListRow';
import SectionHeader from '../../../components/SectionHeader';
import SyncTag from '../../../components/SyncTag';
import {SPACING} from '../../../constants/theme';
import {rankTeams} from '../../../domain/scoring';
import {useRecordQuery} from '../../../hooks/useRecordQuery';
import {formatWinners} from '../../../i18n/gameFormatters';
import TeamMascot from './TeamMascot';

const ResultRow = ({record: {id, data, syncState}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [winner] = rankTeams(data.teams);
  return (
    <ListRow
      leading={<TeamMascot team={winner} />}
      title={formatWinners(data.teams, 'past')}
      subtitle={t('games.results.detail', {
        title: data.title,
        score: winner.score,
      })}
      trailing={<SyncTag syncState={syncState} />}
      onPress={() => navigation.navigate('GameResult', {resultId: id})}
      style={styles.row}
    />
  );
};

/** The event's finished games, newest first. It renders nothing until there is one. */
const EventResults = ({eventId}) => {
  const {t} = useTranslation();
  const {records} = useRecordQuery(
    {type: 'game_result', parentId: eventId, includeChildren: false},
    {loadsAllPages: true},
  );

  return (
    records.length > 0 && (
      <View>
        <SectionHeader title={t('games.results.title')} style={styles.header} />
        {[...records].reverse().map(record => (
          <ResultRow key={record.id} record={record} />
        ))}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  header: {marginBottom: SPACING.xs},
  row: {paddingHorizontal: 0, paddingVertical: 6},
});

export default EventResults;
