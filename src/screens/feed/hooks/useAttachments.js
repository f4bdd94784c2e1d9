import {useState} from 'react';
import {MAX_POST_MEDIA_COUNT} from '../../../constants/limits';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useMediaPicker} from '../../../hooks/useMediaPicker';
import {useOrg} from '../../../hooks/useOrg';
import {useOverlays} from '../../../hooks/useOverlays';

/** Adds and removes a draft's `media`. The files of `savedMedia` belong to a record, so they are never deleted here. */
export const useAttachments = (draft, setDraft, savedMedia = []) => {
  const {media} = useOrg();
  const {showError} = useOverlays();
  const pickMedia = useMediaPicker();
  const [compressionProgress, setCompressionProgress] = useState(null);
  const remainingCount = MAX_POST_MEDIA_COUNT - draft.media.length;

  const appendItem = item =>
    setDraft(current => ({...current, media: [...current.media, item]}));

  const [addMedia, isPreparing] = useAsyncAction(async source => {
    const assets = await pickMedia({
      source,
      limit: remainingCount,
      allowsVideo: true,
    });
    // One unreadable file does not stop the others.
    for (const asset of assets) {
      await media
        .prepareMedia(asset, setCompressionProgress)
        .then(appendItem, showError);
      setCompressionProgress(null);
    }
  });

  const [removeMedia] = useAsyncAction(async item => {
    setDraft(current => ({
      ...current,
      media: current.media.filter(other => other !== item),
    }));
    if (!savedMedia.includes(item)) {
      await media.discardMedia([item]);
    }
  });

  return {
    addMedia,
    removeMedia,
    isPreparing,
    compressionProgress,
    canAddMedia: remainingCount > 0 && !isPreparing,
  };
};
