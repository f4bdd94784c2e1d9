import {createDecipheriv} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {describe, expect, it} from 'vitest';
import openApi from '../../server/openapi.json';
import {RECORD_TYPES} from '../../src/domain/records';
import {decodeJson} from '../../src/services/crypto/encoding';
import {decryptFromBase64} from '../../src/services/crypto/primitives';
import {setUpBackend} from '../support/backend';
import {
  commitDirectMessage,
  commitReaction,
  commitReport,
} from '../support/chat';
import {PHOTO_PATH, commitPost} from '../support/posts';

const GCM_FIRST_COUNTER = Buffer.from([0, 0, 0, 2]);
const {backend, createOrgPhones} = setUpBackend();

const readDriveFiles = ({org}) => {
  const {fileStore} = backend.google;
  return fileStore
    .listFiles(org.snapshot.getSnapshot().driveFolderId)
    .map(file => ({
      metadata: JSON.stringify(file),
      content: readFileSync(fileStore.getFilePath(file)),
    }));
};

/** Runs GCM's counter mode without its tag check, as a key holder can without knowing a record's routing fields. */
const decryptUnauthenticated = (keyBytes, {iv, ciphertext}) =>
  createDecipheriv(
    'aes-256-ctr',
    keyBytes,
    Buffer.concat([Buffer.from(iv, 'base64'), GCM_FIRST_COUNTER]),
  )
    .update(Buffer.from(ciphertext, 'base64'))
    .toString();

/** Returns the text obtained by applying every key of `owner`, and `extraKeys`, to every record file. */
const decryptDrive = async (owner, extraKeys = []) => {
  await owner.org.synchronize();
  const {keyring, snapshot} = owner.org;
  const heldKeys = await Promise.all(
    snapshot.getSnapshot().keyGrants.map(({keyId}) => keyring.getKey(keyId)),
  );
  const envelopes = readDriveFiles(owner)
    .filter(file => file.content.includes('"formatVersion"'))
    .map(file => JSON.parse(file.content));
  return [...heldKeys.map(key => key.keyBytes), ...extraKeys]
    .flatMap(keyBytes =>
      envelopes.map(envelope => decryptUnauthenticated(keyBytes, envelope)),
    )
    .join('\n');
};

const recordFrames = ({client}) => {
  const frames = [];
  for (const {type} of openApi['x-websocket-events']) {
    client.realtime.subscribe(type, payload => frames.push({type, payload}));
  }
  return frames;
};

/** Calls every GET route whose only parameter is the organisation, the change feed, and every record type's pages. */
const fetchAllResponses = async ({client, org}) => {
  const paths = Object.keys(openApi.paths)
    .filter(path => openApi.paths[path].get && path.startsWith('/orgs'))
    .map(path => path.replace('{orgId}', org.orgId))
    .filter(path => !path.includes('{'));
  const recordQueries = [
    'since=0',
    ...Object.keys(RECORD_TYPES).map(type => `type=${type}`),
  ].map(query => `/orgs/${org.orgId}/records?${query}`);
  const bodies = await Promise.all(
    [...paths, ...recordQueries].map(path =>
      client.httpClient.get(path).then(
        response => response.data,
        error => error.message,
      ),
    ),
  );
  return JSON.stringify(bodies);
};

describe('an admin who owns the drive', () => {
  const exchangeMessages = async () => {
    const [admin, ben, cy] = await createOrgPhones('Ada', 'Ben', 'Cy');
    await commitPost(admin, 'public-post');
    await admin.client.heartbeat.sendPing();
    const frames = recordFrames(admin);
    const photo = await ben.org.media.prepareMedia({
      kind: 'photo',
      uri: PHOTO_PATH,
    });
    const message = await commitDirectMessage(ben, cy, 'private-text', {
      media: [photo],
    });
    const reaction = await commitReaction(cy, message, '🦄');
    const privateIds = [
      message.id,
      message.parentId,
      message.keyId,
      reaction.id,
      photo.file.ref,
    ];
    return {admin, ben, cy, photo, frames, privateIds};
  };

  it('decrypts posts, but no message, reaction or photo key', async () => {
    const {admin, photo} = await exchangeMessages();

    const plaintext = await decryptDrive(admin);

    expect(
      ['public-post', 'private-text', '"emoji"', photo.file.key].filter(text =>
        plaintext.includes(text),
      ),
    ).toEqual(['public-post']);
  });

  it('finds no participant, id or photo in the drive files', async () => {
    const {admin, ben, cy, photo, privateIds} = await exchangeMessages();
    const jpeg = readFileSync(await cy.org.media.getFileUri(photo.file));
    const privateValues = [
      ...privateIds,
      ben.userId,
      cy.userId,
      jpeg.subarray(-32),
    ];

    const drive = Buffer.concat(
      readDriveFiles(admin).flatMap(file => [
        Buffer.from(file.metadata),
        file.content,
      ]),
    );

    expect(drive.length).toBeGreaterThan(jpeg.length);
    expect(privateValues.filter(value => drive.includes(value))).toEqual([]);
  });

  it('finds no id of the conversation in any API response', async () => {
    const {admin, privateIds} = await exchangeMessages();

    const responses = await fetchAllResponses(admin);

    expect(responses).toContain('"conversations":[]');
    expect(privateIds.filter(id => responses.includes(id))).toEqual([]);
  });

  it('receives no frame', async () => {
    const {admin, frames} = await exchangeMessages();

    await admin.client.heartbeat.sendPing();

    expect(frames).toEqual([]);
  });

  it('cannot download the photo, even with its reference and key', async () => {
    const {admin, photo} = await exchangeMessages();

    await expect(admin.org.media.getFileUri(photo.file)).rejects.toMatchObject({
      status: 404,
    });
  });
});

it("opens one conversation with a report's keys, without its later messages", async () => {
  const [admin, ben, cy, di] = await createOrgPhones('Ada', 'Ben', 'Cy', 'Di');
  await commitDirectMessage(cy, ben, 'reported-text');
  await commitDirectMessage(di, ben, 'other-conversation');
  const report = await commitReport(ben, cy);
  await commitDirectMessage(cy, ben, 'later-text');
  const {api} = admin.client;
  const {sharedKeys} = await api.getTranscript(admin.org.orgId, report.id);
  const {aesKey} = await admin.org.keyring.getKey(report.id);
  const label = `shared keys ${report.subjectId}`;
  const conversationKeys = decodeJson(
    await decryptFromBase64(aesKey, sharedKeys, label),
  ).map(([, encodedKey]) => Buffer.from(encodedKey, 'base64'));

  const plaintext = await decryptDrive(admin, conversationKeys);

  expect(
    ['reported-text', 'other-conversation', 'later-text'].filter(text =>
      plaintext.includes(text),
    ),
  ).toEqual(['reported-text']);
});

it('tells a reported admin nothing, by frame or by response', async () => {
  const [owner, ben, cy] = await createOrgPhones('Ada', 'Ben', 'Cy');
  await owner.org.admin.setRole(cy.userId, 'admin');
  await commitDirectMessage(ben, owner, 'Please stop');
  await ben.org.synchronize();
  await owner.client.heartbeat.sendPing();
  const frames = recordFrames(owner);

  const report = await commitReport(ben, owner);
  await cy.org.reports.startReview(report.id);

  await owner.client.heartbeat.sendPing();
  const responses = await fetchAllResponses(owner);
  expect(frames).toEqual([]);
  expect(responses).toContain('"openCount":0');
  expect(responses).not.toContain(report.id);
  expect(await fetchAllResponses(cy)).toContain('report.created');
});
