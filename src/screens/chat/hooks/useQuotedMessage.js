import {useEffect} from 'react';
import {useIsOffline} from '../../../hooks/useClient';
import {useOrg} from '../../../hooks/useOrg';
import {useRecord} from '../../../hooks/useRecords';
import {runInBackground} from '../../../services/concurrency';

/**
 * The message that `message` replies to, fetched if it is not on the phone. A reply holds only its id,
 * so a quote cannot be forged and disappears with the original.
 */
export const useQuotedMessage = message => {
  const {records} = useOrg();
  const isOffline = useIsOffline();
  const id = message.data?.replyToId;
  const quoted = useRecord(id);
  const isMissing = Boolean(id) && !quoted;

  useEffect(() => {
    if (isMissing && !isOffline) {
      runInBackground(
        records.loadNextPage({type: 'message', id, includeChildren: false}),
      );
    }
  }, [id, isMissing, isOffline, records]);

  return quoted?.parentId === message.parentId ? quoted : undefined;
};
