import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../constants/theme';
import {formatError} from '../i18n/formatters';
import Button from './Button';
import Spinner from './Spinner';
import Text from './Text';

/** The end of a paged list. `query` is the result of `useRecordQuery`. */
const PagingFooter = ({query}) => {
  const {t} = useTranslation();
  if (query.errorCode) {
    return (
      <View style={styles.footer}>
        <Text variant="bodySmall" color="onSurfaceVariant" isCentered>
          {formatError(query.errorCode)}
        </Text>
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('common.tryAgain')}
          onPress={query.loadMore}
        />
      </View>
    );
  }
  return (
    (query.hasMore || query.isLoading) && <Spinner style={styles.footer} />
  );
};

const styles = StyleSheet.create({
  footer: {alignItems: 'center', gap: SPACING.md, padding: SPACING.xl},
});

export default PagingFooter;
