import {StyleSheet} from 'react-native';
import ErrorState from '../../../components/ErrorState';
import Skeleton from '../../../components/Skeleton';
import SkeletonRows from '../../../components/SkeletonRows';
import {GUTTER, SPACING} from '../../../constants/theme';

/**
 * What a query shows until it has loaded: its error, or a skeleton of `children` and `rowCount` rows.
 * Inside a scrolling screen, pass `isInline`.
 */
const QueryFallback = ({query, rowCount, isInline = false, children}) =>
  query.errorCode ? (
    <ErrorState
      isInline={isInline}
      errorCode={query.errorCode}
      onRetry={query.loadMore}
    />
  ) : (
    <Skeleton style={[styles.skeleton, !isInline && styles.screen]}>
      {children}
      <SkeletonRows rowCount={rowCount} imageSize={40} />
    </Skeleton>
  );

const styles = StyleSheet.create({
  skeleton: {gap: SPACING.xl, paddingTop: SPACING.lg},
  screen: {flex: 1, overflow: 'hidden', paddingHorizontal: GUTTER},
});

export default QueryFallback;
