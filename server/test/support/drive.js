import {eq} from 'drizzle-orm';
import {expect, onTestFinished} from 'vitest';
import {checkStorage} from './requests.js';

/** Also waits for the background folder check that the fixture's requests started. */
export const createIdleOrgFixture = async (server, columns) => {
  const fixture = await server.createOrgFixture(columns);
  await checkStorage(fixture.member, fixture.org);
  return fixture;
};

export const countDriveFiles = ({google}, org) =>
  google.fileStore.listFiles(org.driveFolderId).length;

/** Returns the path in the fake Drive of the file of a row of `records` or `media`. */
export const getDriveFilePath = async (
  {context, google: {fileStore}},
  table,
  id,
) => {
  const [row] = await context.db.select().from(table).where(eq(table.id, id));
  return fileStore.getFilePath(fileStore.findItem(row.driveFileId));
};

/** Returns `{promise, release}`. The end of the test also releases it. */
export const createBarrier = () => {
  let release;
  const promise = new Promise(resolve => {
    release = resolve;
  });
  onTestFinished(release);
  return {promise, release};
};

/** Blocks the owner's next Drive call of `operation`. Returns `{waitForCall, release}`. */
export const blockDriveCall = ({google: {faults}}, owner, operation) => {
  const {promise, release} = createBarrier();
  const failures = [{barrier: promise, operation}];
  faults.setSwitches(owner.email, {failures});
  return {
    waitForCall: () => expect.poll(() => failures.length).toBe(0),
    release,
  };
};
