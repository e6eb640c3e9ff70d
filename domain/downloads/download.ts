import { z } from 'zod';

import type { Issue } from '@/domain/content/issue';
import { levelSchema } from '@/domain/level';
import { DAY_MS, MINUTE_MS } from '@/domain/time/duration';
import { timestampSchema } from '@/domain/time/timestampFields';

const downloadKindSchema = z.enum(['textbook', 'flashcard']);
export type DownloadKind = z.infer<typeof downloadKindSchema>;

export const OFFLINE_ACCESS_DAY_COUNT = 7;
/** Network time corrections move a clock back by seconds, which is no reason to lock files. */
const CLOCK_CORRECTION_TOLERANCE_MS = 5 * MINUTE_MS;

/** A PDF on this device, with enough of its issue to list it offline. */
export const downloadSchema = z.object({
  /** The issue's id. */
  mediaId: z.string(),
  kind: downloadKindSchema,
  mediaKey: z.string(),
  localPath: z.string(),
  bytes: z.number(),
  downloadedAt: timestampSchema,
  title: z.string(),
  level: levelSchema,
  month: z.string(),
  coverKey: z.string(),
  lastPageNumber: z.number().int(),
});
export type Download = z.infer<typeof downloadSchema>;
export type DownloadSource = Omit<Download, 'localPath' | 'downloadedAt' | 'lastPageNumber'>;

/** Both times are read from the device clock. */
export const accessVerificationSchema = z.object({
  /** When the server last confirmed access. Null if it never did, or has denied access since. */
  verifiedAt: timestampSchema.nullable().default(null),
  /** The latest time that the clock has shown since `verifiedAt`. */
  latestClockTime: timestampSchema.default(0),
});
export type AccessVerification = z.infer<typeof accessVerificationSchema>;

export function getDownloadId(issueId: string, kind: DownloadKind): string {
  return `${issueId}_${kind}`;
}

export function createDownloadSource(issue: Issue, kind: DownloadKind): DownloadSource {
  const { id: mediaId, title, level, month, coverKey } = issue;
  const file = { mediaKey: issue[`${kind}PdfKey`], bytes: issue[`${kind}PdfBytes`] };
  return { mediaId, kind, title, level, month, coverKey, ...file };
}

export function hasRoomForDownload(freeBytes: number, fileBytes: number): boolean {
  return freeBytes >= 2 * fileBytes;
}

/** Returns true if downloads may open without asking the server. A clock set backwards needs verification. */
export function hasOfflineAccess(
  { verifiedAt, latestClockTime }: AccessVerification,
  deviceTime: number,
): boolean {
  if (verifiedAt === null || deviceTime < latestClockTime - CLOCK_CORRECTION_TOLERANCE_MS) return false;
  return Math.max(deviceTime, latestClockTime) - verifiedAt < OFFLINE_ACCESS_DAY_COUNT * DAY_MS;
}
