import {createStore} from 'zustand/vanilla';

/**
 * Prepares a draft's picked assets. The state outlives the composer, so a reopened one still waits for them.
 * It maps a draft's name to `{pendingCount, fraction}`, where `fraction` is null unless a video is being compressed.
 */
export const createAttachmentStore = org => {
  const store = createStore(() => ({}));

  return {
    store,
    /** One unreadable asset goes to `onError` and does not stop the others. */
    prepareAssets: async (draftName, assets, {onItem, onError}) => {
      for (const [index, asset] of assets.entries()) {
        const setFraction = fraction =>
          store.setState({
            [draftName]: {pendingCount: assets.length - index, fraction},
          });
        setFraction(null);
        await org.media.prepareMedia(asset, setFraction).then(onItem, onError);
      }
      store.setState({[draftName]: undefined});
    },
  };
};
