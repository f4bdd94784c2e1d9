import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Notice from '../../../components/Notice';
import {GUTTER, SPACING} from '../../../constants/theme';
import {useRecordSelector} from '../../../hooks/useRecords';

const DamagedPostsNotice = () => {
  const {t} = useTranslation();
  const count = useRecordSelector(
    records =>
      records
        .listUnreadableRecords('post')
        .filter(post => post.unreadableReason === 'damaged').length,
  );
  return (
    count > 0 && (
      <Notice
        tone="warning"
        title={t('feed.damaged', {count})}
        body={t('feed.damagedBody')}
        style={styles.notice}
      />
    )
  );
};

const styles = StyleSheet.create({
  notice: {marginHorizontal: GUTTER, marginTop: SPACING.sm},
});

export default DamagedPostsNotice;
