import {resolveMentions} from '../../src/domain/mentions';
import {buildPostData} from '../../src/domain/feed/posts';
import {POSTS} from './feedPosts';
import {getAssetPath, prepareDemoPhotos, seedRecord} from './seedRecord';

const getMembers = org => org.members.store.getState().members;

/** Saves the same child record as each of `logins`. */
const seedResponses = (orgsByLogin, logins, record) =>
  Promise.all(logins.map(login => seedRecord(orgsByLogin[login], record)));

const seedReactions = (orgsByLogin, parentId, loginsByEmoji = {}) =>
  Promise.all(
    Object.entries(loginsByEmoji).map(([emoji, logins]) =>
      seedResponses(orgsByLogin, logins, {
        type: 'reaction',
        parentId,
        data: {emoji},
      }),
    ),
  );

const seedVotes = (orgsByLogin, parentId, loginsByOption = {}) =>
  Promise.all(
    Object.values(loginsByOption).map((logins, optionIndex) =>
      seedResponses(orgsByLogin, logins, {
        type: 'poll_vote',
        parentId,
        data: {optionIndex},
      }),
    ),
  );

const seedComments = async (orgsByLogin, parentId, comments = []) => {
  for (const {author, age, body, reactions} of comments) {
    const org = orgsByLogin[author];
    const mentions = resolveMentions({body, mentions: []}, getMembers(org));
    const id = await seedRecord(
      org,
      {type: 'comment', parentId, data: {body, mentions}},
      age,
    );
    await seedReactions(orgsByLogin, id, reactions);
  }
};

const seedAnnouncement = async (
  orgsByLogin,
  postId,
  {author, age, acknowledgedBy},
) => {
  const parentId = await seedRecord(
    orgsByLogin[author],
    {type: 'announcement', parentId: postId, data: {}},
    age,
  );
  await seedResponses(orgsByLogin, acknowledgedBy, {
    type: 'acknowledgement',
    parentId,
    data: {},
  });
};

const seedPost = async (org, {age, body, photos = [], video, poll}) => {
  const media = await prepareDemoPhotos(org, photos);
  if (video) {
    media.push(
      await org.media.prepareMedia({kind: 'video', uri: getAssetPath(video)}),
    );
  }
  const draft = {
    body,
    media,
    mentions: [],
    pollOptions: poll && Object.keys(poll),
  };
  return seedRecord(
    org,
    {type: 'post', data: buildPostData(draft, getMembers(org))},
    age,
  );
};

export const seedFeed = async orgsByLogin => {
  for (const post of POSTS) {
    const postId = await seedPost(orgsByLogin[post.author], post);
    await Promise.all([
      seedReactions(orgsByLogin, postId, post.reactions),
      seedVotes(orgsByLogin, postId, post.poll),
      seedComments(orgsByLogin, postId, post.comments),
      post.acknowledgedBy && seedAnnouncement(orgsByLogin, postId, post),
    ]);
  }
};
