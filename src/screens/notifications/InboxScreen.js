import {FlashList} from '@shopify/flash-list';
import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import IconButton from '../../components/IconButton';
import OrgAppBar from '../../components/OrgAppBar';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import {GUTTER, SPACING} from '../../constants/theme';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useOrg} from '../../hooks/useOrg';
import {useServerTime} from '../../hooks/useServerTime';
import EmptyInbox from './components/EmptyInbox';
import InboxRow from './components/InboxRow';
import {openEntry} from './openEntry';

const buildSection = (section, entries) =>
  entries.length > 0 ? [{section}, ...entries] : [];

const buildItems = entries => [
  ...buildSection(
    'new',
    entries.filter(entry => !entry.isRead),
  ),
  ...buildSection(
    'earlier',
    entries.filter(entry => entry.isRead),
  ),
];

const InboxScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {notifications, synchronize} = useOrg();
  const entries = useStore(notifications.store, state => state.entries);
  const items = useMemo(() => buildItems(entries), [entries]);
  const nowMs = useServerTime();
  const [refreshInbox, isRefreshing] = useAsyncAction(synchronize);

  // New entries keep their highlight until the user leaves the inbox.
  useEffect(() => () => notifications.markEntriesRead(), [notifications]);

  const openSettings = () => navigation.navigate('NotificationSettings');

  const renderItem = ({item}) =>
    item.section ? (
      <SectionHeader
        title={t(`notifications.inbox.${item.section}`)}
        style={styles.section}
      />
    ) : (
      <InboxRow
        entry={item}
        nowMs={nowMs}
        onPress={() => navigation.isFocused() && openEntry(navigation, item)}
      />
    );

  return (
    <Screen
      header={
        <OrgAppBar title={t('notifications.title')}>
          <IconButton
            icon="cog-outline"
            label={t('notifications.settings.open')}
            onPress={openSettings}
            style={styles.settingsButton}
          />
        </OrgAppBar>
      }>
      {items.length === 0 ? (
        <EmptyInbox onOpenSettings={openSettings} />
      ) : (
        <FlashList
          data={items}
          keyExtractor={item => item.section ?? item.recordId}
          getItemType={item => (item.section ? 'section' : 'entry')}
          renderItem={renderItem}
          maintainVisibleContentPosition={{disabled: true}}
          refreshing={isRefreshing}
          onRefresh={refreshInbox}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  settingsButton: {marginRight: -SPACING.sm},
  section: {
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});

export default InboxScreen;
