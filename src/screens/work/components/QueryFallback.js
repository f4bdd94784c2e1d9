import {StyleSheet} from 'react-native';
import ErrorState from '../../../components/ErrorState';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import {RADII, SPACING} from '../../../constants/theme';

const ROW_HEIGHTS = [56, 56, 56, 56, 56];

/** What a query shows until it has loaded: its error, or one skeleton block per height. */
const QueryFallback = ({query, blockHeights = ROW_HEIGHTS}) =>
  query.errorCode ? (
    <ErrorState isInline errorCode={query.errorCode} onRetry={query.loadMore} />
  ) : (
    <Skeleton style={styles.skeleton}>
      {blockHeights.map((height, index) => (
        <SkeletonBlock key={index} height={height} radius={RADII.card} />
      ))}
    </Skeleton>
  );

const styles = StyleSheet.create({
  skeleton: {gap: SPACING.md, paddingTop: SPACING.sm},
});

export default QueryFallback;
