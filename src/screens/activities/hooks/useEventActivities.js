import {getActivityQuota} from '../../../domain/events/quota';
import {useSnapshot} from '../../../hooks/useOrg';
import {useRecordQuery} from '../../../hooks/useRecordQuery';

/** Returns the `query` of an event's activities and their `quota`, which omits `excludedActivityId`. */
export const useEventActivities = (eventId, excludedActivityId) => {
  const plan = useSnapshot(snapshot => snapshot.plan);
  const query = useRecordQuery(
    {type: 'activity', parentId: eventId, includeChildren: false},
    {loadsAllPages: true},
  );
  const activities = query.records.filter(({id}) => id !== excludedActivityId);
  return {query, quota: getActivityQuota({activities, plan})};
};
