import {useCallback} from 'react';
import {useStore} from 'zustand';
import {useOrg} from './useOrg';

/** Like `useState`, kept on the phone under `name`. `emptyDraft` must be a constant; setting undefined clears the draft. */
export const useDraft = (name, emptyDraft) => {
  const {drafts} = useOrg();
  const draft = useStore(drafts.store, state => state[name] ?? emptyDraft);
  const setDraft = useCallback(
    update =>
      drafts.setDraft(
        name,
        typeof update === 'function'
          ? update(drafts.store.getState()[name] ?? emptyDraft)
          : update,
      ),
    [drafts, emptyDraft, name],
  );
  return [draft, setDraft];
};
