import 'reflect-metadata';

import { X509Certificate } from 'node:crypto';

import * as x509 from '@peculiar/x509';
import jwt from 'jsonwebtoken';
import { z } from 'zod';

import { AppError } from '@/domain/AppError';

/** Apple's root also certifies developers' keys. Only the App Store's certificates carry these extensions. */
const APP_STORE_LEAF_OID = '1.2.840.113635.100.6.11.1';
const APP_STORE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z
  .string()
  .transform((base64) => new X509Certificate(Buffer.from(base64, 'base64')));

const unverifiedDataSchema = z.object({
  // The third certificate is the sender's claim of a root, which the configured one replaces.
  header: z.object({ x5c: z.tuple([certificateSchema, certificateSchema, z.string()]) }),
  payload: z.object({ signedDate: z.number() }),
});

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);
}

function isValidAt(certificate: X509Certificate, timestamp: number): boolean {
  return Date.parse(certificate.validFrom) <= timestamp && timestamp <= Date.parse(certificate.validTo);
}

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new x509.X509Certificate(certificate.toString()).getExtension(oid) !== null;
}

/** Returns the payload of a JWS that the App Store signed. Throws `purchaseRefused` for any other input. */
export function verifySignedData<T>(
  signedData: string,
  root: X509Certificate,
  payloadSchema: z.ZodType<T>,
): T {
  try {
    const { header, payload } = unverifiedDataSchema.parse(jwt.decode(signedData, { complete: true }));
    const [leaf, intermediate] = header.x5c;
    const isTrusted =
      isIssuedBy(leaf, intermediate) &&
      isIssuedBy(intermediate, root) &&
      hasExtension(leaf, APP_STORE_LEAF_OID) &&
      hasExtension(intermediate, APP_STORE_INTERMEDIATE_OID) &&
      [leaf, intermediate, root].every((certificate) => isValidAt(certificate, payload.signedDate));
    if (!isTrusted) throw new Error("The x5c header is not the App Store's certificate chain.");

    return payloadSchema.parse(jwt.verify(signedData, leaf.publicKey, { algorithms: ['ES256'] }));
  } catch (cause) {
    throw new AppError('purchaseRefused', 'The data is not valid App Store signed data.', { cause });
  }
}
