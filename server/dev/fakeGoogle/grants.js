import {openJsonFile} from './jsonFile.js';

/** Self-describing tokens. Revocation increments the account's generation, which invalidates earlier tokens. */
export const createGrants = filePath => {
  const generations = openJsonFile(filePath);
  const getGeneration = email => generations.get(email) ?? 0;

  return {
    issueToken: ({email, scope}) =>
      new URLSearchParams({
        email,
        scope,
        generation: getGeneration(email),
      }).toString(),
    /** Returns `{email, scope}`, or null for an invalid or revoked token. */
    verifyToken: token => {
      const {email, scope, generation} = Object.fromEntries(
        new URLSearchParams(token),
      );
      return email && Number(generation) === getGeneration(email)
        ? {email, scope}
        : null;
    },
    revokeAccess: email => generations.set(email, getGeneration(email) + 1),
  };
};
