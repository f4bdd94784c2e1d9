import {removeMember, setRole, updateOrg} from '../support/adminRequests.js';
import {assertSuccess} from '../support/testServer.js';

const changeMemberAccess = sendRequest => async fixture => {
  assertSuccess(await sendRequest(fixture));
  return fixture.member;
};

/** Each resolves to the user who makes the attempt. All but the outsider are the fixture's `member`. */
const ACTOR_FACTORIES = {
  outsider: ({server}) => server.createUser(),
  removedMember: changeMemberAccess(({org, owner, member}) =>
    removeMember(owner, org, member),
  ),
  pausedMember: changeMemberAccess(({org, owner}) =>
    updateOrg(owner, org, {isPaused: true}),
  ),
  member: ({member}) => member,
  admin: changeMemberAccess(({org, owner, member}) =>
    setRole(owner, org, member, 'admin'),
  ),
};

/**
 * Resolves to the result of `makeAttempt(fixture)` by actor name, each in a new organisation. `arrange(fixture)`
 * runs first, while `member` is an ordinary member, and its result is merged into the fixture with `actor`.
 */
export const attemptAsEachActor = async (server, {arrange, makeAttempt}) =>
  Object.fromEntries(
    await Promise.all(
      Object.entries(ACTOR_FACTORIES).map(async ([name, createActor]) => {
        const fixture = {server, ...(await server.createOrgFixture())};
        const values = await arrange?.(fixture);
        const actor = await createActor(fixture);
        return [name, await makeAttempt({...fixture, ...values, actor})];
      }),
    ),
  );

// An outcome is ALLOWED or an error code.
export const ALLOWED = 'allowed';

const expectForAll = outcome =>
  Object.fromEntries(Object.keys(ACTOR_FACTORIES).map(name => [name, outcome]));

/** Every member has `memberOutcome`. The outsider and the removed member get `nonMemberCode`. */
export const expectForMembers = (
  memberOutcome,
  nonMemberCode = 'not_member',
) => ({
  ...expectForAll(memberOutcome),
  outsider: nonMemberCode,
  removedMember: nonMemberCode,
});

export const refuseWhilePaused = outcomes => ({
  ...outcomes,
  pausedMember: 'org_paused',
});

export const ANY_USER = expectForAll(ALLOWED);
export const MEMBERS = expectForMembers(ALLOWED);
export const UNPAUSED_MEMBERS = refuseWhilePaused(MEMBERS);
export const OWNER_ONLY = expectForMembers('forbidden');
export const ADMINS = {...OWNER_ONLY, admin: ALLOWED};
