import {createStore} from 'zustand/vanilla';
import {coalesceCalls, runInBackground} from '../../services/concurrency';

/** Unsent input by name. Drafts survive leaving a screen, a restart and an expired session. */
export const createDraftStore = ({durableStorage}) => {
  const store = createStore(() => ({}));
  const saveDrafts = coalesceCalls(() =>
    durableStorage.setItem('drafts', store.getState()),
  );

  return {
    store,
    load: async () =>
      store.setState((await durableStorage.getItem('drafts')) ?? {}),
    /** An undefined `value` removes the draft. */
    setDraft: (name, value) => {
      store.setState({[name]: value});
      runInBackground(saveDrafts());
    },
  };
};
