import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import IconCircle from '../../../components/IconCircle';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useOrg} from '../../../hooks/useOrg';
import {useRecordSelector} from '../../../hooks/useRecords';

const SearchFooter = ({postCount, hasResults}) => {
  const {t} = useTranslation();
  const {feed} = useOrg();
  const hasOlderPosts = useRecordSelector(feed.hasOlderPosts);
  const [loadOlderPosts, isLoading] = useAsyncAction(feed.loadOlderPosts);

  return (
    <View style={styles.footer}>
      {!hasResults && (
        <>
          <IconCircle icon="text-search" size={56} />
          <Text role="heading" variant="titleMedium" isCentered>
            {t('feed.search.noResults')}
          </Text>
        </>
      )}
      <Text
        aria-live="polite"
        variant="bodySmall"
        color="onSurfaceVariant"
        isCentered>
        {t(
          hasOlderPosts
            ? 'feed.search.searchedRecent'
            : 'feed.search.searchedAll',
          {count: postCount},
        )}
      </Text>
      {hasOlderPosts && (
        <Button
          isCompact
          variant="secondary"
          icon="history"
          label={t('feed.search.older')}
          isLoading={isLoading}
          onPress={loadOlderPosts}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {alignItems: 'center', gap: SPACING.md, padding: SPACING.xl},
});

export default SearchFooter;
