import {expect, it, vi} from 'vitest';
import {unreferencedFiles} from '../src/db/schema/records.js';
import {WRITE_PRIORITY} from '../src/drive/ownerQueue.js';
import {buildEnvelope} from './support/factories.js';
import {setUpServer} from './support/testServer.js';

const server = setUpServer({environment: {DRIVE_WRITES_PER_SECOND: 1}});

it('leaves no reservation to clean up for a write that the queue refuses', async () => {
  const {org, owner} = await server.createOrgFixture();
  const {db, driveStorage, getOwnerDrive, recordFiles} = server.backend.context;
  vi.spyOn(driveStorage, 'deleteFile').mockResolvedValue();
  Promise.allSettled(
    Array.from({length: 20}, () =>
      getOwnerDrive(owner.id).deleteFile('queued'),
    ),
  );

  await expect(
    recordFiles.writeFile(org, buildEnvelope(), WRITE_PRIORITY.background),
  ).rejects.toMatchObject({code: 'drive_busy'});

  expect(await db.$count(unreferencedFiles)).toBe(0);
});
