import pLimit from 'p-limit';

import { createS3Storage } from '@/functions/src/storage/createS3Storage';
import { describeObjectStorage } from '@/tests/support/describeObjectStorage';

import { SEAWEED_CONFIGURATION, startSeaweedFs } from './startSeaweedFs';

const storage = createS3Storage(SEAWEED_CONFIGURATION);
let stopServer: (() => Promise<void>) | undefined;

beforeAll(async () => {
  stopServer = await startSeaweedFs();
});
afterAll(() => stopServer?.());

describeObjectStorage('S3 storage on SeaweedFS', () => storage);

it('deletes a prefix that holds more than the 1,000 keys of one listing', async () => {
  const keys = Array.from({ length: 1100 }, (_, index) => `recordings/user/session/${index}.wav`);
  const limit = pLimit(20);
  await Promise.all(keys.map((key) => limit(() => storage.putObject(key, Uint8Array.of(1), 'audio/wav'))));

  await storage.deletePrefix('recordings/user/');

  const sizes = await Promise.all(keys.map((key) => limit(() => storage.getObjectSize(key))));
  expect(sizes.filter((size) => size !== null)).toEqual([]);
});

it('does not take a refusal of its credentials for an absent object', async () => {
  const unauthorizedStorage = createS3Storage({ ...SEAWEED_CONFIGURATION, secretAccessKey: 'wrong' });

  await expect(unauthorizedStorage.getObjectSize('content/a/b.mp4')).rejects.toMatchObject({
    $metadata: { httpStatusCode: 403 },
  });
});
