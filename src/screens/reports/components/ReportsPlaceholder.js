import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ErrorState from '../../../components/ErrorState';
import MissingState from '../../../components/MissingState';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import StateView from '../../../components/StateView';
import {GUTTER, RADII, SPACING} from '../../../constants/theme';

/** The loading, error or empty state of a `useReports` query that has no items. */
const ReportsPlaceholder = ({query, emptyKind}) => {
  const {t} = useTranslation();
  if (query.isLoading) {
    return (
      <Skeleton style={styles.skeleton}>
        {[0, 1, 2].map(index => (
          <SkeletonBlock key={index} height={100} radius={RADII.card} />
        ))}
      </Skeleton>
    );
  }
  const EmptyState = emptyKind === 'missing' ? MissingState : StateView;
  return query.isLoaded ? (
    <EmptyState
      illustration="empty-chats"
      title={t(`reports.empty.${emptyKind}.title`)}
      body={t(`reports.empty.${emptyKind}.body`)}
    />
  ) : (
    <ErrorState errorCode={query.errorCode} onRetry={query.loadMore} />
  );
};

const styles = StyleSheet.create({
  skeleton: {gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: 6},
});

export default ReportsPlaceholder;
