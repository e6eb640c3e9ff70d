import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { MINUTE_MS } from '@/domain/time/duration';
import type { ObjectStorage } from '@/functions/src/storage/ObjectStorage';

const CONTENT = '0123456789';
const UPLOAD = { contentType: 'video/mp4', byteCount: CONTENT.length, expiresInSec: 600 };

/** The contract of `ObjectStorage`, which both the fake and the S3 implementation have to meet. */
export function describeObjectStorage(name: string, getStorage: () => ObjectStorage): void {
  describe(name, () => {
    let storage: ObjectStorage;
    let prefix: string;
    let key: string;

    const putObject = (objectKey: string) => storage.putObject(objectKey, Buffer.from(CONTENT), 'video/mp4');

    async function upload(body: string, contentType: string): Promise<Response> {
      const url = await storage.createUploadUrl(`${prefix}/upload.mp4`, UPLOAD);
      return fetch(url, { method: 'PUT', body, headers: { 'Content-Type': contentType } });
    }

    beforeEach(async () => {
      storage = getStorage();
      prefix = `content/${randomUUID()}`;
      key = `${prefix}/video.mp4`;
      await putObject(key);
    });

    it('returns the bytes that were put', async () => {
      expect(Buffer.from(await storage.getObject(key)).toString()).toBe(CONTENT);
    });

    it('reports the size of an object', async () => {
      expect(await storage.getObjectSize(key)).toBe(10);
    });

    it('reports no size for an absent object', async () => {
      expect(await storage.getObjectSize(`${prefix}/absent.mp4`)).toBeNull();
    });

    it('rejects the read of an absent object', () =>
      expect(storage.getObject(`${prefix}/absent.mp4`)).rejects.toMatchObject({ code: 'notFound' }));

    it('serves a range, with its content type, at a read URL', async () => {
      const response = await fetch(await storage.createReadUrl(key, 600), {
        headers: { Range: 'bytes=2-4' },
      });

      expect([response.status, response.headers.get('Content-Type'), await response.text()]).toEqual([
        206,
        'video/mp4',
        '234',
      ]);
    });

    it('refuses a read URL that has expired', async () => {
      const url = await storage.createReadUrl(key, 1);
      await setTimeout(2100);

      expect((await fetch(url)).status).toBe(403);
    });

    it('refuses a read URL whose key was changed', async () => {
      await putObject(`${prefix}/other.mp4`);
      const url = await storage.createReadUrl(key, 600);

      expect((await fetch(url.replace('video.mp4', 'other.mp4'))).status).toBe(403);
    });

    it('refuses a write to a read URL', async () => {
      expect((await fetch(await storage.createReadUrl(key, 600), { method: 'PUT', body: 'x' })).status).toBe(
        403,
      );
    });

    it('stores what is sent to an upload URL', async () => {
      await upload(CONTENT, 'video/mp4');

      expect(await storage.getObjectSize(`${prefix}/upload.mp4`)).toBe(10);
    });

    it.each([
      ['size', `${CONTENT}!`, 'video/mp4'],
      ['content type', CONTENT, 'text/html'],
    ])('refuses an upload of another %s', async (_description, body, contentType) => {
      expect((await upload(body, contentType)).status).toBe(403);
    });

    it('lists what is under a prefix, and not what only starts like it', async () => {
      await Promise.all([`${prefix}/nested/turn.wav`, `${prefix}2/video.mp4`].map(putObject));

      const objects = await storage.listObjects(`${prefix}/`);

      expect(objects.map((object) => object.key).sort()).toEqual([`${prefix}/nested/turn.wav`, key]);
    });

    it('lists when each object was written', async () => {
      const [object] = await storage.listObjects(`${prefix}/`);

      expect(Math.abs(Date.now() - object!.modifiedAt)).toBeLessThan(MINUTE_MS);
    });

    it('lists nothing under an unused prefix', async () => {
      expect(await storage.listObjects(`${prefix}/unused/`)).toEqual([]);
    });

    it('deletes an object, also twice', async () => {
      await storage.deleteObject(key);
      await storage.deleteObject(key);

      expect(await storage.getObjectSize(key)).toBeNull();
    });

    it('deletes what is under a prefix, and not what only starts like it', async () => {
      const keys = [key, `${prefix}/nested/turn.wav`, `${prefix}2/video.mp4`];
      await Promise.all(keys.map(putObject));

      await storage.deletePrefix(`${prefix}/`);

      expect(await Promise.all(keys.map(storage.getObjectSize))).toEqual([null, null, 10]);
    });

    it.each(['', '/', 'content/', 'content/a'])('refuses to delete prefix "%s"', (invalidPrefix) =>
      expect(storage.deletePrefix(invalidPrefix)).rejects.toMatchObject({ code: 'invalidInput' }),
    );

    it.each(['content/../a.mp4', '/content/a.mp4', 'content/a b.mp4'])('refuses key "%s"', (invalidKey) =>
      expect(putObject(invalidKey)).rejects.toMatchObject({ code: 'invalidInput' }),
    );
  });
}
