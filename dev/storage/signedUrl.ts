import { createHmac } from 'node:crypto';

/** Protects nothing: the signature only makes the fake refuse the same requests that a bucket would. */
const SIGNING_KEY = 'moonread-dev';

export interface SignedRequest {
  method: 'GET' | 'PUT';
  key: string;
  expiresAt: number;
  contentType?: string;
  byteCount?: number;
}

export function signRequest({ method, key, expiresAt, contentType, byteCount }: SignedRequest): string {
  const canonicalRequest = JSON.stringify([method, key, expiresAt, contentType, byteCount]);
  return createHmac('sha256', SIGNING_KEY).update(canonicalRequest).digest('hex');
}

export function createSignedUrl(baseUrl: string, request: SignedRequest): string {
  return `${baseUrl}/${request.key}?expiresAt=${request.expiresAt}&signature=${signRequest(request)}`;
}
