import {X509Certificate} from 'node:crypto';
import {X509Certificate as ParsedCertificate} from '@peculiar/x509';
import {compactVerify, decodeJwt, decodeProtectedHeader} from 'jose';
import {createInvalidReceiptError} from '../errors.js';

const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';

const assertCondition = (condition, message) => {
  if (!condition) {
    throw new Error(message);
  }
};

// node:crypto does not expose a certificate's custom extensions.
const hasExtension = (certificate, oid) =>
  new ParsedCertificate(certificate.raw).getExtension(oid) !== null;

const isIssuedBy = (certificate, issuer) =>
  issuer.ca &&
  certificate.checkIssued(issuer) &&
  certificate.verify(issuer.publicKey);

const isValidAt = (certificate, timeMs) =>
  Date.parse(certificate.validFrom) <= timeMs &&
  timeMs <= Date.parse(certificate.validTo);

/** Returns the public key of the leaf of the chain `x5c`. */
const verifyChain = (x5c, rootFingerprint, signedDate) => {
  assertCondition(
    x5c?.length === 3 && x5c.every(item => typeof item === 'string'),
    'x5c must hold 3 certificates',
  );
  const chain = x5c.map(
    base64 => new X509Certificate(Buffer.from(base64, 'base64')),
  );
  const [leaf, intermediate, root] = chain;
  assertCondition(
    root.fingerprint256 === rootFingerprint,
    'x5c does not end in the pinned root certificate',
  );
  assertCondition(
    isIssuedBy(intermediate, root) && isIssuedBy(leaf, intermediate),
    'x5c is not a certificate chain',
  );
  assertCondition(
    hasExtension(intermediate, INTERMEDIATE_OID) &&
      hasExtension(leaf, RECEIPT_SIGNING_OID),
    'x5c lacks the extensions for App Store signing',
  );
  assertCondition(
    chain.every(certificate => isValidAt(certificate, signedDate)),
    `x5c is not valid at signedDate ${signedDate}`,
  );
  return leaf.publicKey;
};

/** Resolves to the payload of a JWS that the App Store signed. */
export const verifyAppleSignature = async (jws, rootFingerprint) => {
  try {
    const payload = decodeJwt(jws);
    const publicKey = verifyChain(
      decodeProtectedHeader(jws).x5c,
      rootFingerprint,
      payload.signedDate,
    );
    await compactVerify(jws, publicKey, {algorithms: ['ES256']});
    return payload;
  } catch (error) {
    throw createInvalidReceiptError(error.message);
  }
};
