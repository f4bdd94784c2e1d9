import {useStore} from 'zustand';
import {MAX_POST_MEDIA_COUNT} from '../../../constants/limits';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useMediaPicker} from '../../../hooks/useMediaPicker';
import {useOrg} from '../../../hooks/useOrg';
import {useOverlays} from '../../../hooks/useOverlays';

/** Adds and removes a draft's `media`. The files of `savedMedia` belong to a record, so they are never deleted here. */
export const useAttachments = ({
  draftName,
  draft,
  setDraft,
  savedMedia = [],
}) => {
  const {feed, media} = useOrg();
  const {showError} = useOverlays();
  const pickMedia = useMediaPicker();
  const preparation = useStore(
    feed.attachments.store,
    state => state[draftName],
  );
  const remainingCount = MAX_POST_MEDIA_COUNT - draft.media.length;

  const [addMedia, isAdding] = useAsyncAction(async source =>
    feed.attachments.prepareAssets(
      draftName,
      await pickMedia({source, limit: remainingCount, allowsVideo: true}),
      {
        onItem: item =>
          setDraft(current => ({...current, media: [...current.media, item]})),
        onError: showError,
      },
    ),
  );

  const removeMedia = item => {
    setDraft(current => ({
      ...current,
      media: current.media.filter(other => other !== item),
    }));
    if (!savedMedia.includes(item)) {
      media.discardMedia([item]).catch(showError);
    }
  };

  // The picker copies the chosen files before it returns them, which takes seconds for a video.
  const pendingCount = preparation?.pendingCount ?? (isAdding ? 1 : 0);

  return {
    addMedia,
    removeMedia,
    pendingCount,
    isPreparing: pendingCount > 0,
    compressedFraction: preparation?.fraction ?? null,
    canAddMedia: remainingCount > 0 && pendingCount === 0,
  };
};
