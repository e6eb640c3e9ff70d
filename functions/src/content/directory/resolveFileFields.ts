import { createHash } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import path from 'node:path';

import { formatContentKey, type OwnerCollection } from '@/domain/content/storageKey';
import type { FieldPath } from '@/domain/publishing/contentProblem';
import {
  checkMediaFile,
  findMediaField,
  getContentType,
  getFileExtension,
} from '@/domain/publishing/mediaField';

const HASH_LENGTH = 20;

export interface LocalFile {
  filePath: string;
  byteCount: number;
  contentType: string;
}

interface Resolution {
  /** The directory that the paths are relative to. */
  baseDirectory: string;
  collection: OwnerCollection;
  documentId: string;
  /** Receives each file under its storage key. */
  localFiles: Map<string, LocalFile>;
  reportProblem(fieldPath: FieldPath, message: string): void;
}

/** Returns a copy of `value` in which each `...File` path is a `...Key` named by the file's hash. */
export async function resolveFileFields(
  value: unknown,
  fieldPath: FieldPath,
  resolution: Resolution,
): Promise<unknown> {
  if (Array.isArray(value)) {
    return Promise.all(
      value.map((child, index) => resolveFileFields(child, [...fieldPath, index], resolution)),
    );
  }
  if (typeof value !== 'object' || value === null) return value;

  const fields = Object.entries(value).map(async ([name, child]) => {
    const keyName = name.replace(/File$/, 'Key');
    const keyPath = [...fieldPath, keyName];
    if (keyName === name || findMediaField(keyPath) === null) {
      return [name, await resolveFileFields(child, [...fieldPath, name], resolution)];
    }
    return [keyName, typeof child === 'string' ? await resolveFile(child, keyPath, resolution) : child];
  });
  return Object.fromEntries(await Promise.all(fields));
}

/** Returns the file's storage key, or `relativePath` after reporting why the file is refused. */
async function resolveFile(
  relativePath: string,
  keyPath: FieldPath,
  resolution: Resolution,
): Promise<string> {
  const { baseDirectory, collection, documentId } = resolution;
  const field = findMediaField(keyPath);
  const filePath = path.resolve(baseDirectory, relativePath.replaceAll('\\', '/'));
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!field || !stats?.isFile()) {
    resolution.reportProblem(keyPath, `"${relativePath}" does not exist.`);
    return relativePath;
  }
  const contentType = getContentType(field, filePath);
  const refusal = checkMediaFile(field, filePath, stats.size);
  if (refusal || contentType === null) {
    resolution.reportProblem(keyPath, `"${relativePath}": ${refusal?.en}`);
    return relativePath;
  }

  const fileName = `${await hashFile(filePath)}.${getFileExtension(filePath)}`;
  const key = formatContentKey({ area: field.area, collection, documentId, fileName });
  resolution.localFiles.set(key, { filePath, byteCount: stats.size, contentType });
  return key;
}

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  return hash.digest('hex').slice(0, HASH_LENGTH);
}
