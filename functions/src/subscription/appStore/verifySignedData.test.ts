import { X509Certificate } from 'node:crypto';

import { z } from 'zod';

import { DAY_MS } from '@/domain/time/duration';
import { createAppStoreSigner, type AppStoreSigner } from '@/tests/support/stores/createAppStoreSigner';

import { verifySignedData } from './verifySignedData';

const payloadSchema = z.object({ productId: z.string() });
const payload = { productId: 'value' };
const REFUSAL = expect.objectContaining({ code: 'purchaseRefused' });
let appStore: AppStoreSigner;
let stranger: AppStoreSigner;

function verify(signedData: string, trustedSigner = appStore) {
  const root = new X509Certificate(Buffer.from(trustedSigner.rootCertificate, 'base64'));
  return verifySignedData(signedData, root, payloadSchema);
}

beforeAll(async () => {
  appStore = await createAppStoreSigner();
  stranger = await createAppStoreSigner();
});

it('returns the payload that the trusted chain signed', () => {
  expect(verify(appStore.sign(payload))).toEqual(payload);
});

it('refuses a chain with another root', () => {
  expect(() => verify(stranger.sign(payload))).toThrow(REFUSAL);
});

it('refuses the trusted chain with the signature of another key', () => {
  expect(() => verify(stranger.sign(payload, appStore.x5c))).toThrow(REFUSAL);
});

it('refuses a leaf that the trusted intermediate did not issue', () => {
  expect(() => verify(stranger.sign(payload, [stranger.x5c[0]!, ...appStore.x5c.slice(1)]))).toThrow(REFUSAL);
});

it('refuses a payload that was changed after signing', () => {
  const [header, , signature] = appStore.sign(payload).split('.');
  const changedPayload = appStore.sign({ productId: 'smart' }).split('.')[1];

  expect(() => verify([header, changedPayload, signature].join('.'))).toThrow(REFUSAL);
});

it.each([{ leafOid: '1.2.3' }, { intermediateOid: '1.2.3' }, { isIntermediateAuthority: false }])(
  'refuses a chain under the trusted root with %j',
  async (options) => {
    const signer = await createAppStoreSigner(options);

    expect(() => verify(signer.sign(payload), signer)).toThrow(REFUSAL);
  },
);

it('refuses data signed after the certificates expired', () => {
  expect(() => verify(appStore.sign({ ...payload, signedDate: Date.now() + 2 * DAY_MS }))).toThrow(REFUSAL);
});

it.each(['', 'text', 'a.b.c'])('refuses the malformed input "%s"', (signedData) => {
  expect(() => verify(signedData)).toThrow(REFUSAL);
});
