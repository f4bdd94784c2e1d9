import {buildPostData, collapseBlankLines} from '../../domain/feed/posts';
import {resolveMentions} from '../../domain/mentions';
import {getCommittedVersion} from '../../domain/syncState';
import {deleteOrDiscardRecord, toggleReaction} from '../records/actions';
import {createAttachmentStore} from './attachmentStore';
import {createSearchActions} from './searchActions';

// These hold nothing that a member typed.
const RESPONSE_TYPES = [
  'reaction',
  'poll_vote',
  'announcement',
  'acknowledgement',
];

export const createFeedStore = org => {
  const {records} = org;
  const getMembers = () => org.members.store.getState().members;

  /** An edit of a synced record fails if another phone changed it since the form opened. */
  const getEditFields = original => ({
    id: original?.id,
    expectedVersion: getCommittedVersion(original),
  });

  const unpinPost = () =>
    Promise.all(
      records
        .listRecords('announcement')
        .map(({id}) => records.deleteRecord(id)),
    );

  return {
    ...createSearchActions(org),
    attachments: createAttachmentStore(org),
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
          body: collapseBlankLines(draft.body),
          mentions: resolveMentions(draft, getMembers()),
        },
      }),
    deleteContent: id => deleteOrDiscardRecord(org, id),
    toggleReaction: (id, emoji) => toggleReaction(org, {id}, emoji),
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
