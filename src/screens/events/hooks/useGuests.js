import {useMemo} from 'react';
import {groupGuestIds} from '../../../domain/events/guests';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useAdapters} from '../../../hooks/useClient';
import {useMembers} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {useRecordQuery} from '../../../hooks/useRecordQuery';

/** Returns the state of the RSVP query with `guestIds` by response, `ownRsvp` and `setResponse(response)`. */
export const useGuests = eventId => {
  const org = useOrg();
  const {haptics} = useAdapters();
  const members = useMembers();
  const query = useRecordQuery(
    {type: 'rsvp', parentId: eventId, includeChildren: false},
    {loadsAllPages: true},
  );
  const guestIds = useMemo(
    () => groupGuestIds(query.records, members),
    [members, query.records],
  );
  const ownRsvp = query.records.find(rsvp => rsvp.authorId === org.userId);

  const [setResponse] = useAsyncAction(async response => {
    if (response !== ownRsvp?.data.response) {
      haptics.playFeedback('selection');
      await org.events.setRsvp(eventId, response);
    }
  });

  return {...query, guestIds, ownRsvp, setResponse};
};
