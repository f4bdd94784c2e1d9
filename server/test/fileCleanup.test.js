import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {expect, it, vi} from 'vitest';
import {unreferencedFiles} from '../src/db/schema/records.js';
import {
  blockDriveCall,
  countDriveFiles,
  createBarrier,
} from './support/drive.js';
import {buildEnvelope, buildRecord} from './support/factories.js';
import {createRecord, deleteRecord, putRecord} from './support/requests.js';
import {setUpServer} from './support/testServer.js';

const {backend, createOrgFixture, createUser} = setUpServer();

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

it("deletes an owner's files while another owner's deletions wait", async () => {
  const {context} = backend;
  const slow = await createOrgFixture();
  const {org, member} = await createOrgFixture();
  const initialCount = countDriveFiles(backend, org);
  const deleteFile = vi
    .spyOn(context.getOwnerDrive(slow.owner.id), 'deleteFile')
    .mockReturnValueOnce(createBarrier().promise);
  await deleteRecord(slow.member, await createRecord(slow.org, slow.member));
  await expect.poll(() => deleteFile).toHaveBeenCalled();

  await deleteRecord(member, await createRecord(org, member));

  await expect.poll(() => countDriveFiles(backend, org)).toBe(initialCount);
});

it("ends an owner's run after a batch in which every deletion fails", async () => {
  const {context} = backend;
  const userWithoutGrant = await createUser();
  await context.db.insert(unreferencedFiles).values(
    Array.from({length: 100}, () => ({
      driveFileId: randomUUID(),
      ownerId: userWithoutGrant.id,
      deleteAfter: new Date(0),
      isUpload: false,
    })),
  );
  const deleteFile = vi.spyOn(
    context.getOwnerDrive(userWithoutGrant.id),
    'deleteFile',
  );

  await context.fileCleaner.deleteDueFiles();

  expect(deleteFile).toHaveBeenCalledTimes(20);
});
