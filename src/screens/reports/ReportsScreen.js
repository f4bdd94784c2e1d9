import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ChipSelector from '../../components/ChipSelector';
import OrgAppBar from '../../components/OrgAppBar';
import Screen from '../../components/Screen';
import {SPACING} from '../../constants/theme';
import ReportList from './components/ReportList';

const STATUSES = ['open', 'reviewing', 'closed'];

/** The queue of reports that this admin may review. */
const ReportsScreen = () => {
  const {t} = useTranslation();
  const [status, setStatus] = useState('open');

  return (
    <Screen header={<OrgAppBar title={t('reports.title')} />}>
      <ChipSelector
        label={t('reports.status')}
        options={STATUSES.map(value => ({
          value,
          label: t(`reports.statuses.${value}`),
        }))}
        value={status}
        onChange={setStatus}
        style={styles.filters}
      />
      <ReportList role="reviewer" status={status} />
    </Screen>
  );
};

const styles = StyleSheet.create({filters: {marginVertical: SPACING.xs}});

export default ReportsScreen;
