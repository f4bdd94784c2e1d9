import {X509Certificate} from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import {SignJWT} from 'jose';

const ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};
const DER_NULL = new Uint8Array([5, 0]);

/** Self-signed without an `issuer`. */
export const issueCertificate = async ({
  name,
  issuer,
  isCa = true,
  oid,
  notAfter = new Date('2049-01-01'),
}) => {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date('2020-01-01'),
    notAfter,
    publicKey: keys.publicKey,
    signingKey: (issuer ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(isCa),
      ...(oid ? [new Extension(oid, false, DER_NULL)] : []),
    ],
  });
  return {
    name,
    privateKey: keys.privateKey,
    base64: certificate.toString('base64'),
    fingerprint: new X509Certificate(certificate.toString()).fingerprint256,
  };
};

/** Resolves to `signPayload(payload)`, with a chain like Apple's under `root`. `overrides` change a certificate. */
export const createAppleSigner = async (root, overrides = {}) => {
  const intermediate = await issueCertificate({
    name: 'Test intermediate',
    issuer: root,
    oid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await issueCertificate({
    name: 'Test receipt signing',
    issuer: intermediate,
    isCa: false,
    oid: '1.2.840.113635.100.6.11.1',
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({base64}) => base64);
  return payload =>
    new SignJWT({signedDate: Date.now(), ...payload})
      .setProtectedHeader({alg: 'ES256', x5c, ...overrides.header})
      .sign(leaf.privateKey);
};
