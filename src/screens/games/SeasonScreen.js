import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import OrgAppBar from '../../components/OrgAppBar';
import PagingFooter from '../../components/PagingFooter';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import SeasonHero from './components/SeasonHero';
import SeasonRow from './components/SeasonRow';
import {useSeasonTable} from './hooks/useSeasonTable';

const renderRow = ({item}) => <SeasonRow row={item} />;
const getRowKey = row => row.id;

const SeasonScreen = () => {
  const {t} = useTranslation();
  const {rows, query} = useSeasonTable();
  const leaderIds = rows.filter(row => row.rank === 1).map(getRowKey);
  return (
    <Screen
      header={
        <OrgAppBar
          title={t('games.season.title')}
          subtitle={t('games.season.gameCount', {count: query.records.length})}
        />
      }>
      {query.isLoaded && rows.length === 0 ? (
        <StateView
          illustration="empty-events"
          title={t('games.season.emptyTitle')}
          body={t('games.season.emptyBody')}
        />
      ) : (
        <FlashList
          data={rows}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          ListHeaderComponent={
            rows.length > 0 ? <SeasonHero leaderIds={leaderIds} /> : null
          }
          ListFooterComponent={<PagingFooter query={query} />}
        />
      )}
    </Screen>
  );
};

export default SeasonScreen;
