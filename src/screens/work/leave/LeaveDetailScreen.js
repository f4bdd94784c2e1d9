import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import {SkeletonBlock} from '../../../components/Skeleton';
import StateView from '../../../components/StateView';
import {SPACING} from '../../../constants/theme';
import QueryFallback from '../components/QueryFallback';
import {useLeave} from '../hooks/useWorkQueries';
import LeaveDetails from './components/LeaveDetails';

/** Params: `requestId`, and `focusesNote` to start in the note of a decision. */
const LeaveDetailScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const query = useLeave({type: 'leave_request', id: route.params.requestId});
  const [request] = query.requests;

  if (request) {
    return (
      <LeaveDetails request={request} focusesNote={route.params.focusesNote} />
    );
  }
  return (
    <Screen header={<OrgAppBar title={t('work.leave.detailTitle')} />}>
      {query.isLoaded ? (
        <StateView
          illustration="empty-leave"
          title={t('work.leave.missingTitle')}
          body={t('work.leave.missingBody')}>
          <Button
            label={t('work.leave.seeAll')}
            onPress={() => navigation.popTo('Leave')}
          />
        </StateView>
      ) : (
        <QueryFallback query={query} rowCount={2}>
          <View style={styles.summary}>
            <SkeletonBlock width={64} height={64} />
            <SkeletonBlock width="50%" height={24} />
            <SkeletonBlock width="40%" />
          </View>
        </QueryFallback>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: SPACING.md},
});

export default LeaveDetailScreen;
