import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import SectionHeader from '../../../components/SectionHeader';
import {SPACING} from '../../../constants/theme';

const PastEventsHeader = () => {
  const {t} = useTranslation();
  return <SectionHeader title={t('events.list.past')} style={styles.header} />;
};

const styles = StyleSheet.create({
  header: {paddingTop: SPACING.lg, paddingBottom: SPACING.xs},
});

export default PastEventsHeader;
