import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import Text from '../../../components/Text';
import {GUTTER, SPACING} from '../../../constants/theme';
import {useRecordSelector} from '../../../hooks/useRecords';

const selectFailedComment = records =>
  records
    .listOutboxEntries()
    .filter(entry => entry.type === 'comment' && entry.errorCode)
    .map(entry => records.getRecord(entry.id))
    .find(comment => comment?.data);

/** A comment can fail after its screen has closed, or after its post was deleted. */
const FailedCommentNotice = () => {
  const {t} = useTranslation();
  const comment = useRecordSelector(selectFailedComment);
  return (
    comment && (
      <View style={styles.notice}>
        <Text
          selectable
          variant="bodySmall"
          color="onSurfaceVariant"
          numberOfLines={4}>
          {t('feed.comments.own', {body: comment.data.body})}
        </Text>
        <FailedWriteNotice record={comment} />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.sm,
    marginHorizontal: GUTTER,
    marginVertical: SPACING.sm,
  },
});

export default FailedCommentNotice;
