import {eq} from 'drizzle-orm';
import {expect, it} from 'vitest';
import {unreferencedFiles} from '../src/db/schema/records.js';
import {blockDriveCall, countDriveFiles} from './support/drive.js';
import {buildEnvelope, buildRecord} from './support/factories.js';
import {putRecord} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const {backend, createOrgFixture} = setUpServer();

const uploadUncommittedFile = org =>
  backend.context.recordFiles.writeFile(org, buildEnvelope());

const expireReservations = condition =>
  backend.context.db
    .update(unreferencedFiles)
    .set({deleteAfter: new Date(0)})
    .where(condition);

const deleteUnreferencedFiles = async condition => {
  await expireReservations(condition);
  await backend.context.fileCleaner.deleteDueFiles();
};

it('deletes the file of an expired upload and no other', async () => {
  const {org} = await createOrgFixture();
  const listFileIds = () =>
    backend.google.fileStore.listFiles(org.driveFolderId).map(file => file.id);
  await uploadUncommittedFile(org);
  const expectedFileIds = listFileIds();
  const {driveFileId} = await uploadUncommittedFile(org);

  await deleteUnreferencedFiles(eq(unreferencedFiles.driveFileId, driveFileId));

  expect(listFileIds()).toEqual(expectedFileIds);
});

it('deletes a file that Drive creates after the call has timed out', async () => {
  const {org, owner} = await createOrgFixture();
  const initialCount = countDriveFiles(backend, org);
  const blockedWrite = blockDriveCall(backend, owner, 'write');
  const {status} = await putRecord(owner, buildRecord(org, owner));
  blockedWrite.release();
  await expect.poll(() => countDriveFiles(backend, org)).toBe(initialCount + 1);

  await deleteUnreferencedFiles();

  expect([status, countDriveFiles(backend, org)]).toEqual([503, initialCount]);
});

it('retries a deletion that Drive refused with 403', async () => {
  const {org, owner} = await createOrgFixture();
  const initialCount = countDriveFiles(backend, org);
  await uploadUncommittedFile(org);
  backend.google.faults.setSwitches(owner.email, {
    failures: [{status: 403, reason: 'forbidden', operation: 'delete'}],
  });
  await deleteUnreferencedFiles();

  await deleteUnreferencedFiles();

  expect(countDriveFiles(backend, org)).toBe(initialCount);
});
