// Usage: npx tsx scripts/recordFormatFixture.js test/fixtures/format-<version>
import {cpSync, mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {commitDirectMessage} from '../test/support/chat';
import {assembleOrg} from '../test/support/orgActions';
import {startPhone} from '../test/support/phone';
import {
  PHOTO_PATH,
  commitPost,
  loadPostBodies,
  queuePost,
} from '../test/support/posts';

const prepareSmallPhoto = async phone => {
  const photoPath = path.join(phone.directory, 'photo.jpg');
  await sharp(PHOTO_PATH).resize(32).toFile(photoPath);
  return phone.org.media.prepareMedia({kind: 'photo', uri: photoPath});
};

/** Records before and after a key rotation, media, a direct message, an open invite, an unsent post and a draft. */
const writeContent = async ([owner, member, removed]) => {
  await assembleOrg([owner, member, removed]);
  await commitPost(member, 'Before the rotation', [
    await prepareSmallPhoto(member),
  ]);
  await owner.org.admin.removeMember(removed.userId);
  await commitPost(member, 'After the rotation');
  await commitDirectMessage(member, owner, 'Just between us');
  const {code} = await owner.org.invites.createInvite();
  await loadPostBodies(owner);
  owner.setOnline(false);
  owner.org.drafts.setDraft('post', {body: 'A draft', media: [], mentions: []});
  await queuePost(owner, 'Unsent', [await prepareSmallPhoto(owner)]);
  return code;
};

const archiveAllRecords = async context => {
  const {SEQUENCES_PER_ARCHIVE} =
    await import('../server/src/modules/archives/format.js');
  const {buildArchives} = await import('../server/src/modules/archives/job.js');
  await context.db.$client.query('update orgs set sequence = $1', [
    SEQUENCES_PER_ARCHIVE,
  ]);
  await buildArchives(context);
};

const recordFixture = async outputDirectory => {
  const {startTemporaryBackend} = await import('../server/dev/backend.js');
  const {exportRows} = await import('../server/test/support/databaseRows.js');
  const writeJson = (name, value) =>
    writeFileSync(
      path.join(outputDirectory, name),
      `${JSON.stringify(value, null, 2)}\n`,
    );
  // Throws when the directory exists, because a released fixture must never change.
  mkdirSync(outputDirectory);

  const backend = await startTemporaryBackend();
  const phones = await Promise.all(
    ['Ada', 'Ben', 'Cy'].map(name =>
      startPhone({
        apiUrl: backend.apiUrl,
        account: {name, email: `${name.toLowerCase()}@test.example`},
      }),
    ),
  );
  try {
    const inviteCode = await writeContent(phones);
    await archiveAllRecords(backend.context);
    const [{account, adapters, client, org}] = phones;
    const {recoveryKey} = client.identity.store.getState().identity;
    writeJson('owner.json', {
      account,
      orgId: org.orgId,
      recoveryKey,
      inviteCode,
    });
    writeJson('database.json', await exportRows(backend.context.db.$client));
    writeJson('keychain.json', Object.fromEntries(adapters.keychain.values));
    writeJson('storage.json', Object.fromEntries(adapters.storage.values));
    cpSync(
      adapters.files.documentDirectory,
      path.join(outputDirectory, 'documents'),
      {recursive: true},
    );
    cpSync(
      backend.google.fileStore.rootDirectory,
      path.join(outputDirectory, 'drive'),
      {recursive: true},
    );
  } finally {
    await Promise.all(phones.map(phone => phone.dispose()));
    await backend.stopBackend();
  }
};

recordFixture(process.argv[2]).then(() => process.exit(0));
