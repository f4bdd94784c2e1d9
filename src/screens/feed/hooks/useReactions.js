import {useMemo} from 'react';
import {groupReactions} from '../../../domain/reactions';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useAdapters} from '../../../hooks/useClient';
import {useOrg} from '../../../hooks/useOrg';
import {useOwnRecord} from '../../../hooks/useOwnRecord';
import {useRecords} from '../../../hooks/useRecords';

/** The reactions to a post or a comment, and `toggleReaction(emoji)`. */
export const useReactions = recordId => {
  const {feed, userId} = useOrg();
  const {haptics} = useAdapters();
  const reactions = useRecords('reaction', recordId);
  const ownReaction = useOwnRecord('reaction', recordId);
  const groups = useMemo(
    () => groupReactions(reactions, userId),
    [reactions, userId],
  );
  const [toggleReaction] = useAsyncAction(emoji => {
    haptics.playFeedback('selection');
    return feed.toggleReaction(recordId, emoji);
  });
  return {reactions, groups, ownReaction, toggleReaction};
};
