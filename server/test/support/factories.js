import {randomBytes, randomUUID} from 'node:crypto';
import {deriveRecordId} from '../../src/modules/records/authorization.js';
import {RECORD_POLICIES} from '../../src/modules/records/policies/index.js';

// The server cannot tell ciphertext from random bytes.
export const generateBase64 = byteCount =>
  randomBytes(byteCount).toString('base64');

export const buildEnvelope = () => ({
  formatVersion: 1,
  iv: generateBase64(12),
  ciphertext: generateBase64(272),
});

const buildProfile = keyId => ({
  mutationId: randomUUID(),
  keyId,
  envelope: buildEnvelope(),
});

export const buildOrgCreation = (id = randomUUID()) => ({
  id,
  name: 'Harbourside Runners',
  wrappedKey: generateBase64(80),
  profile: buildProfile(id),
});

export const buildInvite = (org, overrides) => ({
  id: randomUUID(),
  keyId: org.id,
  lookupToken: generateBase64(32),
  wrappedKeys: generateBase64(120),
  wrappedCode: generateBase64(36),
  usesLeft: 1,
  expiresInDays: 7,
  ...overrides,
});

export const buildRedemption = (org, invite) => ({
  orgId: org.id,
  lookupToken: invite.lookupToken,
  grants: [{keyId: org.id, wrappedKey: generateBase64(80)}],
  profile: buildProfile(org.id),
});

export const buildKeyCreation = (scopeId, users) => ({
  keyId: randomUUID(),
  scopeId,
  grants: users.map(user => ({
    userId: user.id,
    wrappedKey: generateBase64(80),
  })),
  skippedUserIds: [],
});

/** A new post by `author`, unless `overrides` say otherwise. */
export const buildRecord = (org, author, overrides) => {
  const record = {
    orgId: org.id,
    type: 'post',
    parentId: null,
    authorId: author.id,
    expectedVersion: 0,
    mutationId: randomUUID(),
    keyId: org.id,
    envelope: buildEnvelope(),
    ...overrides,
  };
  return {
    id: RECORD_POLICIES[record.type]?.uniqueBy
      ? deriveRecordId(org.id, record)
      : randomUUID(),
    ...record,
  };
};

/** The write that follows `record`. */
export const buildUpdate = (record, overrides) => ({
  ...record,
  expectedVersion: record.expectedVersion + 1,
  mutationId: randomUUID(),
  envelope: buildEnvelope(),
  ...overrides,
});

export const buildIdentity = () => ({
  publicKey: generateBase64(32),
  wrappedPrivateKey: generateBase64(60),
});
