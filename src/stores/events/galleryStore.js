import {createStore} from 'zustand/vanilla';

export const IDLE_IMPORT = {totalCount: 0, unpreparedCount: 0};

/** Adds picked media to galleries, and holds the server's count of each. Both are keyed by event id. */
export const createGalleryStore = org => {
  const store = createStore(() => ({imports: {}, summaries: {}}));

  const updateImport = (eventId, update) =>
    store.setState(({imports}) => ({
      imports: {...imports, [eventId]: update(imports[eventId] ?? IDLE_IMPORT)},
    }));

  const addAsset = async (eventId, asset) => {
    const media = await org.media.prepareMedia(asset);
    try {
      await org.records.saveRecord({
        type: 'gallery_item',
        parentId: eventId,
        data: {media},
      });
    } catch (error) {
      await org.media.discardMedia([media]);
      throw error;
    }
  };

  return {
    store,

    /** Queues one record per asset. A failure does not stop the others; resolves to the errors. */
    addAssets: async (eventId, assets) => {
      const errors = [];
      updateImport(eventId, ({unpreparedCount}) => ({
        totalCount: unpreparedCount + assets.length,
        unpreparedCount: unpreparedCount + assets.length,
      }));
      for (const asset of assets) {
        await addAsset(eventId, asset).catch(error => errors.push(error));
        updateImport(eventId, current => ({
          ...current,
          unpreparedCount: current.unpreparedCount - 1,
        }));
      }
      return errors;
    },

    refreshSummary: async eventId => {
      const summary = await org.client.api.getGallerySummary(
        org.orgId,
        eventId,
      );
      store.setState(({summaries}) => ({
        summaries: {...summaries, [eventId]: summary},
      }));
    },
  };
};
