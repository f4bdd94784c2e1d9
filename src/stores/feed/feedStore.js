import {resolveMentions} from '../../domain/mentions';
import {buildPostData} from '../../domain/posts';
import {UNCOMMITTED_SEQUENCE} from '../../services/sync/recordView';
import {FEED_QUERY, SEARCH_QUERY} from './queries';

// These hold nothing that a member typed.
const RESPONSE_TYPES = [
  'reaction',
  'poll_vote',
  'announcement',
  'acknowledgement',
];

/** Whether the server has yet to accept the record's first write. */
export const isUncommitted = record =>
  record.createdSequence >= UNCOMMITTED_SEQUENCE;

export const createFeedStore = org => {
  const {records, userId} = org;
  const getMembers = () => org.members.store.getState().members;

  /** An edit of a synced record fails if another phone changed it since the form opened. */
  const getEditFields = original => ({
    id: original?.id,
    expectedVersion:
      original?.syncState === 'synced' ? original.version : undefined,
  });

  const unpinPost = () =>
    Promise.all(
      records
        .listRecords('announcement')
        .map(({id}) => records.deleteRecord(id)),
    );

  const hasOlderPosts = () =>
    [FEED_QUERY, SEARCH_QUERY].every(
      query => records.getQueryProgress(query)?.hasMore !== false,
    );

  return {
    hasOlderPosts,
    /** Extends the search. It continues past pages whose posts the feed has already loaded. */
    loadOlderPosts: async () => {
      const postCount = records.listRecords('post').length;
      while (
        hasOlderPosts() &&
        records.listRecords('post').length === postCount
      ) {
        await records.loadNextPage(SEARCH_QUERY);
      }
    },
    /** Creates a post, or replaces the `original` record. */
    savePost: (draft, original) =>
      records.saveRecord({
        ...getEditFields(original),
        type: 'post',
        data: buildPostData(draft, getMembers()),
      }),
    saveComment: (postId, draft, original) =>
      records.saveRecord({
        ...getEditFields(original),
        type: 'comment',
        parentId: postId,
        data: {
          body: draft.body,
          mentions: resolveMentions(draft, getMembers()),
        },
      }),
    /** A post or comment that the server does not have is dropped from the outbox, so that nobody is notified of it. */
    deleteContent: async id => {
      const record = records.getRecord(id);
      const isRejected =
        record?.syncState === 'failed' && isUncommitted(record);
      await (isRejected || records.isRecordUnsent(id)
        ? records.discardRecord(id)
        : records.deleteRecord(id));
    },
    /** Sets the member's one reaction to a record, or removes it when it already is `emoji`. */
    toggleReaction: (parentId, emoji) => {
      const ownReaction = records
        .listRecords('reaction', parentId)
        .find(reaction => reaction.authorId === userId);
      return ownReaction?.data.emoji === emoji
        ? records.deleteRecord(ownReaction.id)
        : records.saveRecord({type: 'reaction', parentId, data: {emoji}});
    },
    castVote: (postId, optionIndex) =>
      records.saveRecord({
        type: 'poll_vote',
        parentId: postId,
        data: {optionIndex},
      }),
    unpinPost,
    /** Replaces the current announcement. */
    pinPost: async postId => {
      await unpinPost();
      return records.saveRecord({
        type: 'announcement',
        parentId: postId,
        data: {},
      });
    },
    acknowledgeAnnouncement: announcementId =>
      records.saveRecord({
        type: 'acknowledgement',
        parentId: announcementId,
        data: {},
      }),
    /** Drops responses to deleted records, which no screen can show and no retry can send. */
    synchronize: () =>
      Promise.all(
        records
          .listOutboxEntries()
          .filter(
            entry =>
              RESPONSE_TYPES.includes(entry.type) &&
              entry.errorCode === 'parent_not_found',
          )
          .map(entry => records.discardRecord(entry.id)),
      ),
  };
};
