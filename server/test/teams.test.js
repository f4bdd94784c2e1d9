import {describe, expect, it} from 'vitest';
import {
  findSnapshotMember,
  getHistoryPage,
  setTeamMembers,
} from './support/adminRequests.js';
import {createRecord, deleteRecord, getSnapshot} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const {createOrgFixture, createUser} = setUpServer();

describe('team membership', () => {
  const createTeamFixture = async () => {
    const fixture = await createOrgFixture();
    const team = await createRecord(fixture.org, fixture.owner, {type: 'team'});
    await setTeamMembers(fixture.owner, team, [fixture.member]);
    return {...fixture, team};
  };

  it('is replaced by the given members', async () => {
    const {org, owner, team} = await createTeamFixture();

    await setTeamMembers(owner, team, [owner, owner]);

    const {members} = await getSnapshot(owner, org);
    expect(members.map(member => member.teamIds)).toEqual([[team.id], []]);
  });

  it('logs only the members who changed', async () => {
    const {org, owner, member, team} = await createTeamFixture();

    await setTeamMembers(owner, team, [member, owner]);

    expect((await getHistoryPage(owner, org)).entries[0]).toMatchObject({
      action: 'team.members_added',
      details: {userIds: [owner.id]},
    });
  });

  it('excludes a user outside the organisation', async () => {
    const {owner, team} = await createTeamFixture();

    expect(
      (await setTeamMembers(owner, team, [await createUser()])).status,
    ).toBe(404);
  });

  it("cannot be set on another organisation's team", async () => {
    const {team} = await createTeamFixture();
    const {org, owner} = await createOrgFixture();

    expect(
      (await setTeamMembers(owner, {...team, orgId: org.id}, [owner])).status,
    ).toBe(404);
  });

  it('ends when the team is deleted', async () => {
    const {org, owner, member, team} = await createTeamFixture();

    await deleteRecord(owner, team);

    expect((await findSnapshotMember(owner, org, member)).teamIds).toEqual([]);
  });
});
