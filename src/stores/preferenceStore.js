import {createStore} from 'zustand/vanilla';
import {runInBackground} from '../services/concurrency';

const STORAGE_NAME = 'preferences';

/** Settings of this phone. They apply to every organisation and survive sign-out. */
export const createPreferenceStore = ({storage}) => {
  const store = createStore(() => ({
    appearance: 'automatic',
    areNotificationsOn: true,
    mutedRuleIds: [],
  }));

  const updatePreferences = changes => {
    store.setState(changes);
    runInBackground(storage.setItem(STORAGE_NAME, store.getState()));
  };

  return {
    store,
    updatePreferences,
    load: async () =>
      store.setState((await storage.getItem(STORAGE_NAME)) ?? {}),
    setRuleMuted: (ruleId, isMuted) => {
      const otherIds = store
        .getState()
        .mutedRuleIds.filter(id => id !== ruleId);
      updatePreferences({
        mutedRuleIds: isMuted ? [...otherIds, ruleId] : otherIds,
      });
    },
  };
};
