import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppBar from '../../components/AppBar';
import PagingFooter from '../../components/PagingFooter';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {GUTTER, SPACING} from '../../constants/theme';
import SeasonRow from './components/SeasonRow';
import {useSeasonTable} from './hooks/useSeasonTable';

const renderRow = ({item}) => <SeasonRow row={item} />;
const getRowKey = row => row.id;

const SeasonScreen = () => {
  const {t} = useTranslation();
  const {rows, query} = useSeasonTable();
  return (
    <Screen
      header={
        <AppBar
          title={t('games.season.title')}
          subtitle={t('games.season.gameCount', {count: query.records.length})}
        />
      }>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        ListHeaderComponent={
          <Text color="onSurfaceVariant" style={styles.rules}>
            {t('games.season.rules')}
          </Text>
        }
        ListFooterComponent={<PagingFooter query={query} />}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  rules: {paddingHorizontal: GUTTER, paddingVertical: SPACING.md},
});

export default SeasonScreen;
