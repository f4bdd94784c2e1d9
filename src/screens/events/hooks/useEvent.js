import {useRecordQuery} from '../../../hooks/useRecordQuery';

/** Returns the state of the event's query with `event`, which is undefined until it loads and once it is deleted. */
export const useEvent = eventId => {
  const query = useRecordQuery({
    type: 'event',
    id: eventId,
    includeChildren: false,
  });
  return {...query, event: query.records[0]};
};
