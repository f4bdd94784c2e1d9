import {FREE_ACTIVITY_LIMIT} from '../../../constants/limits';
import {useSnapshot} from '../../../hooks/useOrg';
import {useRecordQuery} from '../../../hooks/useRecordQuery';

/** Whether the event's activities, other than `activityId`, fill the free plan's quota. */
export const useActivityLimit = (eventId, activityId) => {
  const isLimited = useSnapshot(snapshot => snapshot.plan === 'free');
  const {records} = useRecordQuery(
    {type: 'activity', parentId: eventId, includeChildren: false},
    {loadsAllPages: true},
  );
  const usedCount = records.filter(
    ({id, errorCode}) =>
      id !== activityId && errorCode !== 'activity_limit_reached',
  ).length;
  return isLimited && usedCount >= FREE_ACTIVITY_LIMIT;
};
