import { Buffer } from 'node:buffer';
import { X509Certificate } from 'node:crypto';
import { decodeProtectedHeader, jwtVerify } from 'jose';
import { z } from 'zod';

// Apple's root also certifies developers' own keys. These extensions mark the App Store's.
// node:crypto does not list extensions, so they are matched by their DER-encoded identifiers.
/** 1.2.840.113635.100.6.11.1 */
const LEAF_EXTENSION_ID = Buffer.from('060a2a864886f76364060b01', 'hex');
/** 1.2.840.113635.100.6.2.1 */
const INTERMEDIATE_EXTENSION_ID = Buffer.from('060a2a864886f76364060201', 'hex');

const certificateSchema = z
  .string()
  .transform(base64 => new X509Certificate(Buffer.from(base64, 'base64')));
/** The third certificate is the sender's copy of the root, which proves nothing. */
const headerSchema = z.object({ x5c: z.tuple([certificateSchema, certificateSchema, z.string()]) });

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt(certificate: X509Certificate, epochMs: number): boolean {
  return Date.parse(certificate.validFrom) <= epochMs && epochMs <= Date.parse(certificate.validTo);
}

/** Returns the payload of a JWS that the App Store signed, or null for any other text. */
export async function verifySignedData(jws: string, root: X509Certificate): Promise<object | null> {
  try {
    const [leaf, intermediate] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
    const { payload } = await jwtVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
    const signedAtMs = z.number().parse(payload.signedDate);

    const isTrusted =
      isIssuedBy(intermediate, root) &&
      isIssuedBy(leaf, intermediate) &&
      intermediate.raw.includes(INTERMEDIATE_EXTENSION_ID) &&
      leaf.raw.includes(LEAF_EXTENSION_ID) &&
      // A yearly subscription can expire after the certificate that signed it.
      [leaf, intermediate, root].every(certificate => isValidAt(certificate, signedAtMs));
    return isTrusted ? payload : null;
  } catch {
    return null;
  }
}
