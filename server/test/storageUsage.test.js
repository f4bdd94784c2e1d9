import {randomBytes} from 'node:crypto';
import {statSync} from 'node:fs';
import {expect, it} from 'vitest';
import {createRecord, uploadMedia} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const {backend, createOrgFixture} = setUpServer();

it('reports the size of the files in the drive folder', async () => {
  const {org, owner} = await createOrgFixture();
  const {fileStore} = backend.google;
  await createRecord(org, owner);
  await uploadMedia(owner, org, randomBytes(5000));
  const folderBytes = fileStore
    .listFiles(org.driveFolderId)
    .reduce(
      (total, file) => total + statSync(fileStore.getFilePath(file)).size,
      0,
    );

  const response = await owner.sendRequest(
    'GET',
    `/orgs/${org.id}/storage-usage`,
  );

  expect(response.body).toEqual({
    mediaBytes: 5000,
    recordBytes: folderBytes - 5000,
  });
});
