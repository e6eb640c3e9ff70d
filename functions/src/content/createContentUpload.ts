import { randomUUID } from 'node:crypto';

import type { z } from 'zod';

import { AppError } from '@/domain/AppError';
import { formatContentKey } from '@/domain/content/storageKey';
import {
  checkMediaFile,
  findMediaField,
  getContentType,
  getFileExtension,
} from '@/domain/publishing/mediaField';
import type { createContentUploadCallable } from '@/domain/publishing/publishingCallables';

import type { ObjectStorage } from '../storage/ObjectStorage';

/** The upload has to start within this time, not finish. */
const UPLOAD_URL_LIFETIME_SEC = 600;

export async function createContentUpload(
  objectStorage: ObjectStorage,
  request: z.output<typeof createContentUploadCallable.requestSchema>,
) {
  const { ownerCollection, contentId, fieldPath, fileName, byteCount } = request;
  const field = findMediaField(fieldPath);
  if (!field) throw new AppError('invalidInput', `fieldPath "${fieldPath.join('.')}" holds no file.`);
  const contentType = getContentType(field, fileName);
  const refusal = checkMediaFile(field, fileName, byteCount);
  if (refusal || contentType === null) throw new AppError('invalidInput', `"${fileName}": ${refusal?.en}`);

  // A new key for every upload keeps the bytes of a key constant, which the app's caches rely on.
  const key = formatContentKey({
    area: field.area,
    collection: ownerCollection,
    documentId: contentId,
    fileName: `${randomUUID()}.${getFileExtension(fileName)}`,
  });
  const url = await objectStorage.createUploadUrl(key, {
    contentType,
    byteCount,
    expiresInSec: UPLOAD_URL_LIFETIME_SEC,
  });
  return { key, url, contentType };
}
