import {useCallback, useState} from 'react';
import {listMessageActions} from '../../../domain/chat/messages';
import {useAdapters} from '../../../hooks/useClient';
import {useCanWrite, useOrg} from '../../../hooks/useOrg';

/** `selectMessage({message, status, frame})` sets `selection`, adding `actionNames`, unless no action applies. */
export const useMessageSelection = isReadOnly => {
  const {client, userId} = useOrg();
  const {haptics} = useAdapters();
  const canWrite = useCanWrite();
  const [selection, setSelection] = useState(null);

  const selectMessage = useCallback(
    fields => {
      const actionNames = listMessageActions(fields.message, {
        userId,
        nowMs: client.getServerTimeMs(),
        isReadOnly,
        canWrite,
      });
      if (actionNames.length > 0) {
        haptics.playFeedback('medium');
        setSelection({...fields, actionNames});
      }
    },
    [canWrite, client, haptics, isReadOnly, userId],
  );

  return {selection, selectMessage, clearSelection: () => setSelection(null)};
};
