import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  NoSuchKey,
  NotFound,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { getSignedUrl } from '@aws-sdk/s3-request-presigner';
import pLimit from 'p-limit';
import { z } from 'zod';

import { AppError } from '@/domain/AppError';
import { assertStorageKey, assertStoragePrefix } from '@/domain/media/storageKey';

import type { ObjectStorage, ObjectSummary } from './ObjectStorage';

export interface S3Configuration {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const MAX_CONCURRENT_DELETES = 20;

const listedObjectSchema = z
  .object({ Key: z.string(), LastModified: z.date() })
  .transform(({ Key, LastModified }) => ({ key: Key, modifiedAt: LastModified.getTime() }));

/** Stores objects in one bucket of any S3-compatible service. */
export function createS3Storage(configuration: S3Configuration): ObjectStorage {
  const { endpoint, region, bucket, accessKeyId, secretAccessKey } = configuration;
  const client = new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // By default the SDK signs the checksum of an empty body into an upload URL, which no real upload matches.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });

  function getLocation(key: string) {
    assertStorageKey(key);
    return { Bucket: bucket, Key: key };
  }

  async function listObjects(prefix: string): Promise<ObjectSummary[]> {
    assertStoragePrefix(prefix);
    const objects: ObjectSummary[] = [];
    for await (const { Contents = [] } of paginateListObjectsV2(
      { client },
      { Bucket: bucket, Prefix: prefix },
    )) {
      objects.push(...listedObjectSchema.array().parse(Contents));
    }
    return objects;
  }

  return {
    async createReadUrl(key, expiresInSec) {
      return getSignedUrl(client, new GetObjectCommand(getLocation(key)), { expiresIn: expiresInSec });
    },
    async createUploadUrl(key, { contentType, byteCount, expiresInSec }) {
      const command = new PutObjectCommand({
        ...getLocation(key),
        ContentType: contentType,
        ContentLength: byteCount,
      });
      return getSignedUrl(client, command, {
        expiresIn: expiresInSec,
        signableHeaders: new Set(['content-type', 'content-length']),
      });
    },
    async putObject(key, body, contentType) {
      await client.send(new PutObjectCommand({ ...getLocation(key), Body: body, ContentType: contentType }));
    },
    async getObject(key) {
      try {
        const { Body } = await client.send(new GetObjectCommand(getLocation(key)));
        return (await Body?.transformToByteArray()) ?? new Uint8Array();
      } catch (error) {
        throw error instanceof NoSuchKey ? new AppError('notFound', `No object has key "${key}".`) : error;
      }
    },
    async getObjectSize(key) {
      try {
        return (await client.send(new HeadObjectCommand(getLocation(key)))).ContentLength ?? 0;
      } catch (error) {
        if (error instanceof NotFound) return null;
        throw error;
      }
    },
    async deleteObject(key) {
      await client.send(new DeleteObjectCommand(getLocation(key)));
    },
    listObjects,
    async deletePrefix(prefix) {
      // Services disagree on the checksum of a multi-object delete, and some lack it. Single deletes work on all.
      const limit = pLimit(MAX_CONCURRENT_DELETES);
      const objects = await listObjects(prefix);
      await Promise.all(
        objects.map(({ key }) =>
          limit(() => client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }))),
        ),
      );
    },
  };
}
