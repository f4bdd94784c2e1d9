import {buildEnvelope} from './factories.js';
import {createRecord} from './requests.js';
import {assertSuccess} from './testServer.js';

export const createActivity = async (org, author) => {
  const event = await createRecord(org, author, {
    type: 'event',
    effectiveAt: new Date().toISOString(),
  });
  return createRecord(org, author, {type: 'activity', parentId: event.id});
};

export const postGame = (user, activity) =>
  user.sendRequest('POST', `/orgs/${activity.orgId}/games`, {
    activityId: activity.id,
  });

/** Wraps a socket with the frames of `game`. Each function resolves to the payload of the response frame. */
export const bindGameSocket = ({frames, sendFrame}, org, game) => {
  const sendGameFrame = async (type, payload) =>
    (await sendFrame(type, {gameId: game.id, ...payload})).payload;
  const buildFields = () => ({
    questionIndex: 0,
    keyId: org.id,
    envelope: buildEnvelope(),
  });
  return {
    sendGameFrame,
    publishState: (phase, overrides) =>
      sendGameFrame('game.state', {
        ...buildFields(),
        phase,
        timeLimitSec: 20,
        ...overrides,
      }),
    submitAnswer: overrides =>
      sendGameFrame('game.answer', {...buildFields(), ...overrides}),
    /** The ping's round trip ensures that every earlier push has arrived. */
    listPushes: async type => {
      await sendFrame('ping', {});
      return frames
        .filter(frame => frame.type === type)
        .map(frame => frame.payload);
    },
  };
};

/** The owner wrote the activity and `member` hosts it. `host` and `player` are the joined sockets of `member` and `playerUser`. */
export const createGameFixture = async (server, phase = 'lobby') => {
  const {org, owner, member} = await server.createOrgFixture();
  const playerUser = await server.addMember(org, owner);
  const activity = await createActivity(org, owner);
  const game = assertSuccess(await postGame(member, activity));
  const connectUser = async user =>
    bindGameSocket(await user.connectSocket(), org, game);
  const host = await connectUser(member);
  const player = await connectUser(playerUser);
  await host.sendGameFrame('game.join');
  await player.sendGameFrame('game.join');
  await host.publishState(phase);
  return {
    org,
    owner,
    member,
    playerUser,
    activity,
    game,
    host,
    player,
    connectUser,
  };
};
