import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { issueSchema } from '@/domain/content/issue';
import { MINUTE_MS } from '@/domain/time/duration';
import { timestampSchema } from '@/domain/time/timestampFields';

import { parseDocument, serializeDocument } from '../core/documents';
import type { AnnouncedIssue } from './buildIssueMessage';

/** Keeps a device that always fails from making every day's run read all tokens again. */
export const MAX_ATTEMPT_COUNT = 6;

/** Longer than a page of devices takes, and shorter than the scheduler's delay before a retry. */
export const LEASE_MS = 4 * MINUTE_MS;

const announcedIssueSchema = issueSchema.pick({
  id: true,
  level: true,
  month: true,
  title: true,
  titleZh: true,
});

/** `issueAnnouncements/{issueId}`. */
const announcementSchema = z.object({
  attemptCount: z.number().default(0),
  isComplete: z.boolean().default(false),
  /** Until then, one run is announcing the issue and no other may. */
  leaseEndsAt: timestampSchema.default(0),
});
type Announcement = z.infer<typeof announcementSchema>;

function getAnnouncementReference(firestore: Firestore, issue: AnnouncedIssue) {
  return firestore.doc(`issueAnnouncements/${issue.id}`);
}

function isDue({ attemptCount, isComplete, leaseEndsAt }: Announcement, now: number): boolean {
  return !isComplete && attemptCount < MAX_ATTEMPT_COUNT && leaseEndsAt <= now;
}

/** Takes the lease of each published issue of `month` that is still to be announced, and returns them. */
export async function leaseIssues(
  firestore: Firestore,
  month: string,
  now: number,
): Promise<AnnouncedIssue[]> {
  const query = firestore.collection('issues').where('month', '==', month).where('isPublished', '==', true);
  const issues = (await query.get()).docs.map((snapshot) => parseDocument(snapshot, announcedIssueSchema));
  const leasedIssues: AnnouncedIssue[] = [];

  for (const issue of issues) {
    const reference = getAnnouncementReference(firestore, issue);
    const isLeased = await firestore.runTransaction(async (transaction) => {
      const announcement = parseDocument(await transaction.get(reference), announcementSchema);
      if (announcement && !isDue(announcement, now)) return false;
      const lease = { attemptCount: FieldValue.increment(1), leaseEndsAt: now + LEASE_MS };
      transaction.set(reference, serializeDocument(lease), { merge: true });
      return true;
    });
    if (isLeased) leasedIssues.push(issue);
  }
  return leasedIssues;
}

export async function updateAnnouncements(
  firestore: Firestore,
  issues: AnnouncedIssue[],
  changes: Partial<Announcement>,
): Promise<void> {
  const batch = firestore.batch();
  for (const issue of issues)
    batch.update(getAnnouncementReference(firestore, issue), serializeDocument(changes));
  await batch.commit();
}
