import {MAX_NAME_LENGTH} from '../../constants/limits';
import {deriveRecordId} from '../../domain/records';
import {encryptEnvelope} from '../crypto/envelope';
import {deriveInviteSecrets, unwrapOrgKeys} from '../crypto/invite';
import {getGrantPsk, wrapKey} from '../crypto/keyWrapping';
import {
  KEY_BYTES,
  generateId,
  generateRandomBytes,
  importAesKey,
} from '../crypto/primitives';

/** Wraps `orgKeys` to the user, and encrypts their profile under the last of them. */
const buildEnrollment = async ({orgId, orgKeys, user, identity}) => {
  const getFirstKeyBytes = () =>
    orgKeys.find(key => key.keyId === orgId).keyBytes;
  const grants = await Promise.all(
    orgKeys.map(async ({keyId, keyBytes}) => {
      const grant = {orgId, scopeId: orgId, keyId, userId: user.id};
      const psk = await getGrantPsk(grant, identity, getFirstKeyBytes);
      return {
        keyId,
        wrappedKey: await wrapKey(keyBytes, identity.publicKey, {
          ...grant,
          psk,
        }),
      };
    }),
  );

  const {keyId, keyBytes} = orgKeys.at(-1);
  const routing = {type: 'member_profile', parentId: null, authorId: user.id};
  const envelope = await encryptEnvelope(await importAesKey(keyBytes), orgId, {
    ...routing,
    id: deriveRecordId(orgId, routing),
    data: {
      displayName: user.displayName.slice(0, MAX_NAME_LENGTH),
      publicKey: identity.publicKey,
    },
  });
  return {grants, profile: {mutationId: generateId(), keyId, envelope}};
};

/** Generates the organisation's first key and returns the body of `POST /orgs`. */
export const buildOrgCreation = async ({orgId, name, user, identity}) => {
  const orgKeys = [{keyId: orgId, keyBytes: generateRandomBytes(KEY_BYTES)}];
  const {grants, profile} = await buildEnrollment({
    orgId,
    orgKeys,
    user,
    identity,
  });
  return {id: orgId, name, wrappedKey: grants[0].wrappedKey, profile};
};

/** Returns `{orgId, orgName, memberCount, lookupToken, orgKeys}` for a canonical invite code. */
export const resolveInvite = async ({api, scrypt}, code) => {
  const {lookupToken, wrappingKey} = await deriveInviteSecrets(scrypt, code);
  const {wrappedKeys, ...summary} = await api.lookUpInvite(lookupToken);
  return {
    ...summary,
    lookupToken,
    orgKeys: await unwrapOrgKeys(wrappingKey, summary.orgId, wrappedKeys),
  };
};

export const buildInviteRedemption = async ({invite, user, identity}) => {
  const {orgId, lookupToken, orgKeys} = invite;
  return {
    orgId,
    lookupToken,
    ...(await buildEnrollment({orgId, orgKeys, user, identity})),
  };
};
