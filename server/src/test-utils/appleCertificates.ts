import 'reflect-metadata';
import { Buffer } from 'node:buffer';
import { webcrypto, X509Certificate } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

async function createCertificate({ subject, isCa, extensionId, issuer, notAfter = '2039-01-01' }) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: issuer?.subject ?? subject,
      notBefore: new Date('2020-01-01'),
      notAfter: new Date(notAfter),
      publicKey: keys.publicKey,
      signingKey: issuer?.privateKey ?? keys.privateKey,
      signingAlgorithm: ALGORITHM,
      extensions: [
        new BasicConstraintsExtension(isCa),
        ...(extensionId ? [new Extension(extensionId, false, DER_NULL)] : []),
      ],
    },
    webcrypto,
  );
  return { subject, privateKey: keys.privateKey, base64: certificate.toString('base64') };
}

/** Generates a chain shaped like the App Store's. `overrides` changes either lower certificate. */
export async function createCertificateChain(overrides = {}) {
  const root = await createCertificate({ subject: 'CN=Root', isCa: true });
  const intermediate = await createCertificate({
    subject: 'CN=Intermediate',
    isCa: true,
    extensionId: '1.2.840.113635.100.6.2.1',
    issuer: root,
    ...overrides.intermediate,
  });
  const leaf = await createCertificate({
    subject: 'CN=Leaf',
    isCa: false,
    extensionId: '1.2.840.113635.100.6.11.1',
    issuer: intermediate,
    ...overrides.leaf,
  });
  const certificates = [leaf.base64, intermediate.base64, root.base64];

  return {
    certificates,
    rootCertificate: new X509Certificate(Buffer.from(root.base64, 'base64')),
    signPayload: (payload, x5c = certificates) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
