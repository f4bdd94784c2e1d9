import {describe, expect, it} from 'vitest';
import {getHistoryPage, updateOrg} from './support/adminRequests.js';
import {getSnapshot} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const {createOrgFixture} = setUpServer();

describe('a settings update', () => {
  it('logs each changed setting with its previous value', async () => {
    const {org, owner} = await createOrgFixture();

    await updateOrg(owner, org, {
      name: ' Dockside ',
      isPaused: false,
      historyRetentionDays: 30,
    });

    expect(
      (await getHistoryPage(owner, org, {limit: 3})).entries,
    ).toMatchObject([
      {
        action: 'org.retention_changed',
        details: {previousValue: 90, value: 30},
      },
      {
        action: 'org.renamed',
        details: {previousValue: org.name, value: 'Dockside'},
      },
      {action: 'member.joined'},
    ]);
  });

  it('accepts a name that was truncated inside an emoji', async () => {
    const {org, owner} = await createOrgFixture();

    await updateOrg(owner, org, {name: 'Runners 🏃'.slice(0, -1)});

    expect((await getSnapshot(owner, org)).name).toBe('Runners');
  });

  it.each([{historyRetentionDays: 7}, {name: ' '}, {plan: 'pro'}])(
    'rejects %o',
    async settings => {
      const {org, owner} = await createOrgFixture();

      expect((await updateOrg(owner, org, settings)).status).toBe(400);
    },
  );
});
