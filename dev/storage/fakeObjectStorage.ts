import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AppError } from '@/domain/AppError';
import { assertStorageKey, assertStoragePrefix } from '@/domain/media/storageKey';
import { SECOND_MS } from '@/domain/time/duration';
import type { ObjectStorage } from '@/functions/src/storage/ObjectStorage';

import { createSignedUrl } from './signedUrl';

export interface FakeObjectStorageOptions {
  directory: string;
  /** Where `startMediaServer` serves `directory`. */
  baseUrl: string;
}

/** Keeps each object as a file in `directory`. A file's extension stands for its content type. */
export function createFakeObjectStorage({ directory, baseUrl }: FakeObjectStorageOptions): ObjectStorage {
  function getFilePath(key: string): string {
    assertStorageKey(key);
    return path.join(directory, key);
  }

  async function getObjectSize(key: string): Promise<number | null> {
    const stats = statSync(getFilePath(key), { throwIfNoEntry: false });
    return stats?.isFile() ? stats.size : null;
  }

  return {
    async createReadUrl(key, expiresInSec) {
      assertStorageKey(key);
      return createSignedUrl(baseUrl, {
        method: 'GET',
        key,
        expiresAt: Date.now() + expiresInSec * SECOND_MS,
      });
    },
    async createUploadUrl(key, { contentType, byteCount, expiresInSec }) {
      assertStorageKey(key);
      const expiresAt = Date.now() + expiresInSec * SECOND_MS;
      return createSignedUrl(baseUrl, { method: 'PUT', key, expiresAt, contentType, byteCount });
    },
    async putObject(key, body) {
      const filePath = getFilePath(key);
      await mkdir(path.dirname(filePath), { recursive: true });
      // As in a bucket, a reader sees the whole object or none of it.
      const temporaryPath = path.join(directory, `.${randomUUID()}`);
      await writeFile(temporaryPath, body);
      await rename(temporaryPath, filePath);
    },
    async getObject(key) {
      if ((await getObjectSize(key)) === null) throw new AppError('notFound', `No object has key "${key}".`);
      return readFile(getFilePath(key));
    },
    getObjectSize,
    async listObjects(prefix) {
      assertStoragePrefix(prefix);
      const prefixPath = path.join(directory, prefix);
      if (!existsSync(prefixPath)) return [];
      return (await readdir(prefixPath, { recursive: true })).flatMap((relativePath) => {
        const stats = statSync(path.join(prefixPath, relativePath));
        const key = prefix + relativePath.replaceAll(path.sep, '/');
        return stats.isFile() ? { key, modifiedAt: stats.mtime.getTime() } : [];
      });
    },
    async deleteObject(key) {
      await rm(getFilePath(key), { force: true });
    },
    async deletePrefix(prefix) {
      assertStoragePrefix(prefix);
      await rm(path.join(directory, prefix), { recursive: true, force: true });
    },
  };
}
