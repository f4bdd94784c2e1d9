import {createSnapshotStore} from '../snapshotStore';

const OWNER = {userId: 'owner', status: 'active'};
const JOIN = {member: {userId: 'member', status: 'active'}, memberCount: 2};

const buildStore = (members = [OWNER]) => {
  const api = {
    getSnapshot: jest.fn(async () => ({
      members,
      memberCount: 1,
      keyGrants: [],
    })),
  };
  const cacheStorage = {
    setMany: jest.fn(),
    getItem: jest.fn().mockRejectedValue(new Error('Row too big')),
  };
  return {...createSnapshotStore({client: {api}, cacheStorage}), api};
};

it('ensures a first snapshot with the request that is in flight', async () => {
  const {refreshSnapshot, ensureSnapshot, api} = buildStore();

  await Promise.all([refreshSnapshot(), ensureSnapshot()]);

  expect(api.getSnapshot).toHaveBeenCalledTimes(1);
});

it('applies a join after a response that was in flight', async () => {
  const {refreshSnapshot, applyJoin, getSnapshot} = buildStore();
  await refreshSnapshot();
  const refresh = refreshSnapshot();
  await Promise.resolve();

  await Promise.all([applyJoin(JOIN), refresh]);

  expect(getSnapshot().members).toEqual([OWNER, JOIN.member]);
});

it('does not restore a member whose join arrives after their removal', async () => {
  const members = [OWNER, {...JOIN.member, status: 'removed'}];
  const {refreshSnapshot, applyJoin, getSnapshot} = buildStore(members);
  await refreshSnapshot();

  await applyJoin(JOIN);

  expect(getSnapshot().members).toEqual(members);
});

it('starts without a snapshot when the stored one is unreadable', async () => {
  const {load, getSnapshot} = buildStore();

  await load();

  expect(getSnapshot()).toBeNull();
});
