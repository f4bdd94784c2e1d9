import {getEventQuota} from '../../../domain/events/quota';
import {useSnapshot} from '../../../hooks/useOrg';
import {useRecords} from '../../../hooks/useRecords';

export const useEventQuota = nowMs =>
  getEventQuota({
    events: useRecords('event'),
    plan: useSnapshot(snapshot => snapshot.plan),
    nowMs,
  });
