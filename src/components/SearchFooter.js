import {StyleSheet, View} from 'react-native';
import {SPACING} from '../constants/theme';
import {useAsyncAction} from '../hooks/useAsyncAction';
import Button from './Button';
import IconCircle from './IconCircle';
import Text from './Text';

/** The end of a search over the records on the phone. Pass `emptyTitle` only when nothing matches. */
const SearchFooter = ({
  emptyTitle,
  summary,
  hasMore,
  loadMoreLabel,
  onLoadMore,
}) => {
  const [loadMore, isLoading] = useAsyncAction(onLoadMore);

  return (
    <View style={styles.footer}>
      {Boolean(emptyTitle) && (
        <>
          <IconCircle icon="text-search" size={56} />
          <Text role="heading" variant="titleMedium" isCentered>
            {emptyTitle}
          </Text>
        </>
      )}
      <Text
        aria-live="polite"
        variant="bodySmall"
        color="onSurfaceVariant"
        isCentered>
        {summary}
      </Text>
      {hasMore && (
        <Button
          isCompact
          variant="secondary"
          icon="history"
          label={loadMoreLabel}
          isLoading={isLoading}
          onPress={loadMore}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {alignItems: 'center', gap: SPACING.md, padding: SPACING.xl},
});

export default SearchFooter;
