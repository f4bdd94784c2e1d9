import {describe, expect, it} from 'vitest';
import {PAST, buildChildFields} from './support/events.js';
import {createRecord, createRecords, deleteRecord} from './support/requests.js';
import {assertSuccess, setUpServer} from './support/testServer.js';

const {createOrgFixture} = setUpServer();

describe('the gallery summary', () => {
  const getSummary = async (user, org, event) =>
    assertSuccess(
      await user.sendRequest(
        'GET',
        `/orgs/${org.id}/events/${event.id}/gallery-summary`,
      ),
    );

  it('counts the remaining items and their authors', async () => {
    const {org, owner, member} = await createOrgFixture();
    const event = await createRecord(org, owner, PAST);
    const fields = buildChildFields('gallery_item', event);
    const [item] = await createRecords(3, org, member, fields);
    await createRecord(org, owner, fields);
    await deleteRecord(member, item);

    expect(await getSummary(member, org, event)).toEqual({
      itemCount: 3,
      contributorCount: 2,
    });
  });

  it("counts nothing for another organisation's event", async () => {
    const {org, owner} = await createOrgFixture();
    const other = await createOrgFixture();
    const event = await createRecord(org, owner, PAST);
    await createRecord(org, owner, buildChildFields('gallery_item', event));

    expect(await getSummary(other.member, other.org, event)).toEqual({
      itemCount: 0,
      contributorCount: 0,
    });
  });
});
