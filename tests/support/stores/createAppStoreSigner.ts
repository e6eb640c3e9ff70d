import 'reflect-metadata';

import { KeyObject, webcrypto } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import jwt from 'jsonwebtoken';

import { DAY_MS } from '@/domain/time/duration';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = Uint8Array.of(5, 0);

interface CertificateOptions {
  name: string;
  isAuthority: boolean;
  oid?: string;
  issuer?: { name: string; keys: CryptoKeyPair };
}

async function createCertificate({ name, isAuthority, oid, issuer }: CertificateOptions) {
  const keys = (await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify'])) as CryptoKeyPair;
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: `CN=${issuer?.name ?? name}`,
      notBefore: new Date(Date.now() - DAY_MS),
      notAfter: new Date(Date.now() + DAY_MS),
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      signingAlgorithm: ALGORITHM,
      extensions: [
        new BasicConstraintsExtension(isAuthority),
        ...(oid ? [new Extension(oid, false, ASN1_NULL)] : []),
      ],
    },
    webcrypto as Crypto,
  );
  return { name, keys, base64: certificate.toString('base64') };
}

/** Creates a root, an intermediate and a leaf certificate, and signs as the App Store does with its own. */
export async function createAppStoreSigner({
  leafOid = '1.2.840.113635.100.6.11.1',
  intermediateOid = '1.2.840.113635.100.6.2.1',
  isIntermediateAuthority = true,
} = {}) {
  const root = await createCertificate({ name: 'Root', isAuthority: true });
  const intermediate = await createCertificate({
    name: 'Intermediate',
    isAuthority: isIntermediateAuthority,
    oid: intermediateOid,
    issuer: root,
  });
  const leaf = await createCertificate({
    name: 'Leaf',
    isAuthority: false,
    oid: leafOid,
    issuer: intermediate,
  });
  const x5c = [leaf.base64, intermediate.base64, root.base64];

  return {
    rootCertificate: root.base64,
    x5c,
    sign: (payload: object, chain = x5c) =>
      jwt.sign(
        { signedDate: Date.now(), ...payload },
        KeyObject.from(leaf.keys.privateKey as webcrypto.CryptoKey),
        {
          algorithm: 'ES256',
          header: { alg: 'ES256', x5c: chain },
        },
      ),
  };
}

export type AppStoreSigner = Awaited<ReturnType<typeof createAppStoreSigner>>;
