import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ListGroup from '../../../components/ListGroup';
import SectionHeader from '../../../components/SectionHeader';
import {SPACING} from '../../../constants/theme';
import {useOrg} from '../../../hooks/useOrg';
import {useSeasonTable} from '../hooks/useSeasonTable';
import SeasonRow from './SeasonRow';

const LEADER_COUNT = 3;

/** The season's leaders and the member's own row. It renders nothing until a game has been won. */
const SeasonTable = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {userId} = useOrg();
  const {rows, query} = useSeasonTable();

  if (!query.isLoaded || rows.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('games.season.title')}
        action={{
          label: t('games.season.seeAll'),
          onPress: () => navigation.navigate('Season'),
        }}
      />
      <ListGroup dividerInset={48}>
        {rows
          .filter((row, index) => index < LEADER_COUNT || row.id === userId)
          .map(row => (
            <SeasonRow key={row.id} row={row} />
          ))}
      </ListGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  section: {gap: SPACING.md, marginTop: SPACING.lg},
});

export default SeasonTable;
