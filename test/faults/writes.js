import {getDirectId} from '../support/chat';
import {buildPost} from '../support/orgActions';
import {PHOTO_ASSET} from '../support/posts';
import {selectItem} from './plan';

// A small window makes members act on the same records.
const RECENT_RECORD_COUNT = 12;
const EMOJI = ['👍', '🎉', '😂', '🔥', '👀'];

const listRecentRecords = (phone, type) =>
  phone.org.records.listRecords(type).slice(-RECENT_RECORD_COUNT);

const selectOwnRecord = ({phone, choice}, types) =>
  selectItem(
    types
      .flatMap(type => listRecentRecords(phone, type))
      .filter(record => record.authorId === phone.userId),
    choice,
  );

/** Runs `write`, which resolves to a record id, and enters it in the ledger. It replaces the record's failed writes. */
const trackWrite = async ({environment, phone}, fields, value, write) => {
  const earlierEntries = [...phone.org.records.listOutboxEntries()];
  const failedIds = earlierEntries
    .filter(entry => entry.errorCode)
    .map(entry => entry.id);
  const id = (await write()) ?? fields.id;
  if (failedIds.includes(id)) {
    environment.ledger.abandonWrites(
      earlierEntries.filter(entry => entry.id === id),
    );
  }
  environment.ledger.addWrite({...fields, id}, value);
};

const saveRecord = (step, {readerIds, ...record}) =>
  trackWrite(
    step,
    {...record, readerIds},
    record.data.body ?? record.data.emoji,
    () => step.phone.org.records.saveRecord(record),
  );

const buildBody = ({environment}) => `step ${environment.stepIndex}`;

const createPost = (step, media) =>
  saveRecord(step, buildPost(buildBody(step), media));

/** Applies `write` to the result of `selectTarget`. Creates a post when there is none, so that every step writes. */
const defineWrite = (weight, selectTarget, write) => ({
  weight,
  run: step => {
    const target = selectTarget(step);
    return target ? write(step, target) : createPost(step);
  },
});

const selectRecentPost = ({phone, choice}) =>
  selectItem(listRecentRecords(phone, 'post'), choice);

const selectAnyOwnPost = ({phone, choice}) => {
  const {org, userId} = phone;
  return selectItem(
    org.records.listRecords('post').filter(post => post.authorId === userId),
    choice,
  );
};

const selectPeer = ({environment, phone, choice}) =>
  selectItem(
    environment.phones.filter(
      peer => peer !== phone && getDirectId(phone, peer),
    ),
    choice,
  );

const editRecord = (step, {id, type, data}) =>
  saveRecord(step, {id, type, data: {...data, body: buildBody(step)}});

const deleteRecord = (step, {id, type}) => {
  const {chat, feed, records} = step.phone.org;
  const actionsByType = {
    post: feed.deleteContent,
    comment: feed.deleteContent,
    message: chat.deleteMessage,
    reaction: records.deleteRecord,
  };
  return trackWrite(step, {id}, null, () => actionsByType[type](id));
};

/** What members do. `run` receives `{environment, phone, choice}`. */
export const WRITES = {
  createPost: {weight: 150, run: step => createPost(step)},
  createPhotoPost: {
    weight: 10,
    run: async step =>
      createPost(step, [await step.phone.org.media.prepareMedia(PHOTO_ASSET)]),
  },
  createComment: defineWrite(170, selectRecentPost, (step, post) =>
    saveRecord(step, {
      type: 'comment',
      parentId: post.id,
      data: {body: buildBody(step)},
    }),
  ),
  setReaction: defineWrite(160, selectRecentPost, (step, post) =>
    saveRecord(step, {
      type: 'reaction',
      parentId: post.id,
      data: {emoji: selectItem(EMOJI, step.choice)},
    }),
  ),
  sendMessage: defineWrite(190, selectPeer, (step, peer) =>
    saveRecord(step, {
      type: 'message',
      parentId: getDirectId(step.phone, peer),
      readerIds: [step.phone.userId, peer.userId],
      data: {body: buildBody(step)},
    }),
  ),
  editRecentRecord: defineWrite(
    140,
    step => selectOwnRecord(step, ['post', 'comment', 'message']),
    editRecord,
  ),
  deleteRecentRecord: defineWrite(
    90,
    step => selectOwnRecord(step, ['post', 'comment', 'message', 'reaction']),
    deleteRecord,
  ),
  // These two invalidate archives.
  editOldPost: defineWrite(10, selectAnyOwnPost, editRecord),
  deleteOldPost: defineWrite(10, selectAnyOwnPost, deleteRecord),
};
