export interface UploadConstraints {
  contentType: string;
  /** The exact size of the body. */
  byteCount: number;
  expiresInSec: number;
}

export interface ObjectSummary {
  key: string;
  modifiedAt: number;
}

/** A private bucket of media files. Keys are paths such as `covers/2027-01-beginner/cover.webp`. */
export interface ObjectStorage {
  /** Returns a URL that serves the object, with range requests, for `expiresInSec`. */
  createReadUrl(key: string, expiresInSec: number): Promise<string>;
  /** Returns a URL that accepts a PUT whose Content-Type and Content-Length match `constraints`. */
  createUploadUrl(key: string, constraints: UploadConstraints): Promise<string>;
  putObject(key: string, body: Uint8Array, contentType: string): Promise<void>;
  /** Rejects with `notFound` if the object is absent. */
  getObject(key: string): Promise<Uint8Array>;
  /** Returns the size in bytes, or null if the object is absent. */
  getObjectSize(key: string): Promise<number | null>;
  /** Returns every object under `prefix`, which must end in "/". */
  listObjects(prefix: string): Promise<ObjectSummary[]>;
  /** Succeeds also if the object is absent. */
  deleteObject(key: string): Promise<void>;
  /** Deletes every object under `prefix`, which must end in "/". */
  deletePrefix(prefix: string): Promise<void>;
}
