import {describe, expect, it} from 'vitest';
import {buildOrgCreation} from './support/factories.js';
import {listSortedStatuses} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const {backend, createUser, grantDriveAccess, createOrgFixture} = setUpServer();

const createDriveUser = async () => {
  const user = await createUser();
  await grantDriveAccess(user);
  return user;
};

describe('creating an organisation', () => {
  it('requires drive access', async () => {
    const response = await (
      await createUser()
    ).sendRequest('POST', '/orgs', buildOrgCreation());

    expect(response.body.code).toBe('drive_access_required');
  });

  it('makes one folder when the request is repeated', async () => {
    const user = await createDriveUser();
    const request = buildOrgCreation();

    await user.sendRequest('POST', '/orgs', request);
    const response = await user.sendRequest('POST', '/orgs', request);

    expect(backend.google.fileStore.listFolders(user.email)).toMatchObject([
      {id: response.body.driveFolderId},
    ]);
  });

  it('lets a free account own one under concurrent requests', async () => {
    const user = await createDriveUser();

    const responses = await Promise.all(
      [1, 2, 3].map(() =>
        user.sendRequest('POST', '/orgs', buildOrgCreation()),
      ),
    );

    expect(listSortedStatuses(responses)).toEqual([200, 403, 403]);
  });

  it('leaves no folder when it is refused after creating one', async () => {
    const {org} = await createOrgFixture();
    const user = await createDriveUser();
    await user.sendRequest('POST', '/orgs', buildOrgCreation(org.id));

    await backend.context.fileCleaner.deleteDueFiles();

    expect(backend.google.fileStore.listFolders(user.email)).toEqual([]);
  });
});
