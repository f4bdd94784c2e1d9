import {describe, expect, it} from 'vitest';
import {DAY_MS} from '../src/durations.js';
import {addHistoryEntry} from '../src/modules/history/entries.js';
import {purgeExpiredHistory} from '../src/modules/history/retention.js';
import {
  getHistoryPage,
  listHistoryActions,
  setRole,
  setTeamMembers,
  updateOrg,
} from './support/adminRequests.js';
import {createRecord} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const {backend, addMember, createOrgFixture} = setUpServer();

const FIXTURE_ACTIONS = ['member.joined', 'invite.created', 'org.created'];

const getPastDate = dayCount => new Date(Date.now() - dayCount * DAY_MS);

const insertEntry = (org, entry) =>
  addHistoryEntry({db: backend.context.db, org}, {actorId: null, ...entry});

const insertAgedEntries = async (org, dayCounts) => {
  for (const dayCount of dayCounts) {
    await insertEntry(org, {
      action: `age.${dayCount}`,
      at: getPastDate(dayCount),
    });
  }
};

describe('the history', () => {
  it('pages from the newest entry', async () => {
    const {org, owner} = await createOrgFixture();

    const firstPage = await getHistoryPage(owner, org, {limit: 2});
    const lastPage = await getHistoryPage(owner, org, {
      limit: 2,
      before: firstPage.entries.at(-1).id,
    });

    expect([firstPage, lastPage]).toMatchObject([
      {
        entries: [{action: 'member.joined'}, {action: 'invite.created'}],
        hasMore: true,
      },
      {entries: [{action: 'org.created'}], hasMore: false},
    ]);
  });

  it('shows an entry with viewerIds to those admins only', async () => {
    const {org, owner} = await createOrgFixture();
    const reviewer = await addMember(org, owner, 'admin');
    await insertEntry(org, {
      action: 'report.created',
      viewerIds: [reviewer.id],
    });

    expect(await listHistoryActions(reviewer, org)).toContain('report.created');
    expect(await listHistoryActions(owner, org)).not.toContain(
      'report.created',
    );
  });

  it('filters by the person who made a change or was its target', async () => {
    const {org, owner, member} = await createOrgFixture();
    await setRole(owner, org, member, 'admin');
    await setTeamMembers(
      owner,
      await createRecord(org, owner, {type: 'team'}),
      [member],
    );
    await updateOrg(member, org, {isPaused: true});

    expect(await listHistoryActions(owner, org, {userId: member.id})).toEqual([
      'org.paused',
      'team.members_added',
      'member.promoted',
      'member.joined',
    ]);
  });

  it('filters by action', async () => {
    const {org, owner} = await createOrgFixture();

    expect(
      await listHistoryActions(owner, org, {
        actions: 'org.created,member.joined',
      }),
    ).toEqual(['member.joined', 'org.created']);
  });

  it('filters by date', async () => {
    const {org, owner} = await createOrgFixture();
    await insertAgedEntries(org, [9, 5]);

    expect(
      await listHistoryActions(owner, org, {
        from: getPastDate(7).toISOString(),
        to: getPastDate(1).toISOString(),
      }),
    ).toEqual(['age.5']);
  });

  it.each([
    'before=1e30',
    'before=x',
    'limit=101',
    'from=today',
    'actions=%00',
  ])('rejects the query %s', async query => {
    const {org, owner} = await createOrgFixture();

    expect(
      (await owner.sendRequest('GET', `/orgs/${org.id}/history?${query}`))
        .status,
    ).toBe(400);
  });
});

describe('the retention job', () => {
  it.each([
    [30, ['age.29']],
    [90, ['age.29', 'age.31']],
    [365, ['age.29', 'age.31', 'age.91']],
  ])('keeps %i days', async (historyRetentionDays, expectedActions) => {
    const {org, owner} = await createOrgFixture({historyRetentionDays});
    await insertAgedEntries(org, [366, 91, 31, 29]);

    await purgeExpiredHistory(backend.context);

    expect(await listHistoryActions(owner, org)).toEqual([
      ...expectedActions,
      ...FIXTURE_ACTIONS,
    ]);
  });
});
