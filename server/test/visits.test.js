import {expect, it} from 'vitest';
import {createRecord, deleteRecord} from './support/requests.js';
import {assertSuccess, setUpServer} from './support/testServer.js';

const {addMember, createOrgFixture} = setUpServer();

const getNewRecordCount = async user =>
  assertSuccess(await user.sendRequest('GET', '/orgs')).orgs[0].newRecordCount;

it("counts other members' posts as new", async () => {
  const {org, owner, member} = await createOrgFixture();

  await createRecord(org, owner);
  await createRecord(org, member);

  expect(await getNewRecordCount(member)).toBe(1);
});

it('counts from the last visit', async () => {
  const {org, owner, member} = await createOrgFixture();
  await createRecord(org, owner);
  assertSuccess(await member.sendRequest('POST', `/orgs/${org.id}/visits`));

  await createRecord(org, owner);

  expect(await getNewRecordCount(member)).toBe(1);
});

it('does not count posts from before the member joined', async () => {
  const {org, owner} = await createOrgFixture();
  await createRecord(org, owner);

  expect(await getNewRecordCount(await addMember(org, owner))).toBe(0);
});

it('does not count a deleted post', async () => {
  const {org, owner, member} = await createOrgFixture();

  await deleteRecord(owner, await createRecord(org, owner));

  expect(await getNewRecordCount(member)).toBe(0);
});
