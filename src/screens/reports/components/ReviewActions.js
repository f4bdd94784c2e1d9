import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import {SPACING} from '../../../constants/theme';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useOrg} from '../../../hooks/useOrg';
import OutcomeSheet from './OutcomeSheet';

const ReviewActions = ({report}) => {
  const {t} = useTranslation();
  const {reports} = useOrg();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [startReview, isStarting] = useAsyncAction(() =>
    reports.startReview(report.id),
  );
  const isOpen = report.status === 'open';

  return (
    <View style={styles.actions}>
      <Button
        variant={isOpen ? 'secondary' : 'primary'}
        label={t('reports.close.title')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      />
      {isOpen && (
        <Button
          label={t('reports.detail.startReview')}
          isLoading={isStarting}
          onPress={startReview}
          style={styles.button}
        />
      )}
      <OutcomeSheet
        report={report}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  button: {flexGrow: 1},
});

export default ReviewActions;
