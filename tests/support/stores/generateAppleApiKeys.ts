import { generateKeyPairSync } from 'node:crypto';

/** Returns a P-256 key pair in PEM form, as Apple issues for its APIs. */
export function generateAppleApiKeys() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}
