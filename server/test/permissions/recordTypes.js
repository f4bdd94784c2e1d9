import {createConversation} from '../support/chat.js';
import {createActivity, postGame} from '../support/games.js';
import {createRecord} from '../support/requests.js';
import {assertSuccess} from '../support/testServer.js';
import {getDateFromToday} from '../support/work.js';
import {createReport} from './chatRoutes.js';

const MEMBER_AND_ADMIN = ['member', 'admin'];
const ADMIN_ONLY = ['admin'];

// What a member and an admin may do with a record whose author is somebody else.
const HIDDEN = {member: [], admin: []};
const READ_ONLY = {member: ['read'], admin: ['read']};
const MODERATED = {member: ['read'], admin: ['read', 'delete']};
const ADMIN_MANAGED = {member: ['read'], admin: ['read', 'update', 'delete']};
const ADMIN_READABLE = {member: [], admin: ['read']};

const arrangeDate = () => ({effectiveAt: getDateFromToday(0)});

/** The parent is written by the fixture's user named `parentAuthorName`. */
const arrangeChild = (type, parentAuthorName, fields) => async fixture => {
  const parent = await createRecord(fixture.org, fixture[parentAuthorName], {
    type,
    ...(await RECORD_CASES[type].arrangeFields?.(fixture)),
  });
  return {parentId: parent.id, ...fields};
};

const arrangeConversation = async ({server, org, owner, author}) => {
  const {id, keyId} = await createConversation(
    org,
    author,
    await server.addMember(org, owner),
  );
  return {parentId: id, keyId};
};

const arrangeReport = async ({server, org, owner, author}) => {
  const reportId = await createReport(
    org,
    author,
    await server.addMember(org, owner),
  );
  return {parentId: reportId, keyId: reportId};
};

const arrangeHostedGame = async ({org, author}) => {
  const activity = await createActivity(org, author);
  const game = assertSuccess(await postGame(author, activity));
  return {
    parentId: activity.parentId,
    attributes: {gameId: game.id},
    ...arrangeDate(),
  };
};

const defineCase = (creators, operationsByRole, arrangeFields) => ({
  creators,
  operationsByRole,
  arrangeFields,
});

/**
 * Record type to its case. `creators` are the actors who may create one as its author.
 * `arrangeFields({...fixture, author})` creates what the record needs, and returns its routing fields.
 */
export const RECORD_CASES = {
  member_profile: defineCase(MEMBER_AND_ADMIN, READ_ONLY),
  team: defineCase(ADMIN_ONLY, ADMIN_MANAGED),
  org_settings: defineCase(ADMIN_ONLY, {
    member: ['read'],
    admin: ['read', 'update'],
  }),

  post: defineCase(MEMBER_AND_ADMIN, MODERATED),
  comment: defineCase(
    MEMBER_AND_ADMIN,
    MODERATED,
    arrangeChild('post', 'owner'),
  ),
  reaction: defineCase(
    MEMBER_AND_ADMIN,
    READ_ONLY,
    arrangeChild('post', 'owner'),
  ),
  poll_vote: defineCase(
    MEMBER_AND_ADMIN,
    READ_ONLY,
    arrangeChild('post', 'owner'),
  ),
  announcement: defineCase(
    ADMIN_ONLY,
    MODERATED,
    arrangeChild('post', 'author'),
  ),
  acknowledgement: defineCase(
    MEMBER_AND_ADMIN,
    ADMIN_READABLE,
    arrangeChild('announcement', 'owner'),
  ),

  message: defineCase(MEMBER_AND_ADMIN, HIDDEN, arrangeConversation),
  report_note: defineCase(
    ['pausedMember', ...MEMBER_AND_ADMIN],
    HIDDEN,
    arrangeReport,
  ),

  event: defineCase(MEMBER_AND_ADMIN, ADMIN_MANAGED, arrangeDate),
  rsvp: defineCase(MEMBER_AND_ADMIN, READ_ONLY, arrangeChild('event', 'owner')),
  activity: defineCase(
    MEMBER_AND_ADMIN,
    ADMIN_MANAGED,
    arrangeChild('event', 'owner'),
  ),
  gallery_item: defineCase(
    MEMBER_AND_ADMIN,
    MODERATED,
    arrangeChild('event', 'owner'),
  ),
  question_set: defineCase(
    MEMBER_AND_ADMIN,
    HIDDEN,
    arrangeChild('activity', 'author'),
  ),
  photo_submission: defineCase(
    MEMBER_AND_ADMIN,
    HIDDEN,
    arrangeChild('activity', 'owner'),
  ),
  game_result: defineCase(MEMBER_AND_ADMIN, MODERATED, arrangeHostedGame),

  attendance: defineCase(
    MEMBER_AND_ADMIN,
    {member: [], admin: ['read', 'delete']},
    arrangeDate,
  ),
  attendance_correction: defineCase(
    ADMIN_ONLY,
    {member: [], admin: ['read', 'update']},
    arrangeChild('attendance', 'author'),
  ),
  leave_request: defineCase(MEMBER_AND_ADMIN, ADMIN_READABLE, arrangeDate),
  leave_decision: defineCase(
    ADMIN_ONLY,
    ADMIN_READABLE,
    arrangeChild('leave_request', 'author', {
      attributes: {status: 'approved', requestVersion: 1, decisionCount: 0},
    }),
  ),
  leave_cancellation: defineCase(
    MEMBER_AND_ADMIN,
    ADMIN_READABLE,
    arrangeChild('leave_request', 'author'),
  ),
  shift: defineCase(
    ADMIN_ONLY,
    ADMIN_MANAGED,
    arrangeChild('team', 'owner', arrangeDate()),
  ),
};
