import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { issueSchema } from '@/domain/content/issue';
import { getTaipeiMonth } from '@/domain/time/taipeiTime';

import { parseDocument } from '../core/documents';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { readPages } from '../core/readPages';
import { ANNOUNCED_MONTH_FIELD, announceToDevices } from './announceToDevices';
import type { AnnouncedIssue } from './buildIssueMessage';

/** Keeps a device that always fails from making every day's run read all tokens again. */
export const MAX_ATTEMPT_COUNT = 6;

const announcedIssueSchema = issueSchema.pick({
  id: true,
  level: true,
  month: true,
  title: true,
  titleZh: true,
});

/** `issueAnnouncements/{issueId}` holds `attemptCount` and `isComplete`. */
function getAnnouncementReference(firestore: Firestore, issue: AnnouncedIssue) {
  return firestore.doc(`issueAnnouncements/${issue.id}`);
}

async function findUnannouncedIssues(firestore: Firestore, month: string): Promise<AnnouncedIssue[]> {
  const query = firestore.collection('issues').where('month', '==', month).where('isPublished', '==', true);
  const issues: AnnouncedIssue[] = [];
  for (const snapshot of (await query.get()).docs) {
    const issue = parseDocument(snapshot, announcedIssueSchema);
    const announcement = await getAnnouncementReference(firestore, issue).get();
    const attemptCount: number = announcement.get('attemptCount') ?? 0;
    if (!announcement.get('isComplete') && attemptCount < MAX_ATTEMPT_COUNT) issues.push(issue);
  }
  return issues;
}

async function updateAnnouncements(firestore: Firestore, issues: AnnouncedIssue[], changes: object) {
  await Promise.all(
    issues.map((issue) => getAnnouncementReference(firestore, issue).set(changes, { merge: true })),
  );
}

/**
 * Announces this month's published issues, at most once to each device. Rejects if a push failed, so that
 * the scheduler runs it again for those devices.
 */
export async function announceNewIssues(dependencies: FunctionDependencies): Promise<void> {
  const { firestore, getNow } = dependencies;
  const month = getTaipeiMonth(getNow());
  const issues = await findUnannouncedIssues(firestore, month);
  if (issues.length === 0) return;
  await updateAnnouncements(firestore, issues, { attemptCount: FieldValue.increment(1) });

  let failedCount = 0;
  for await (const page of readPages(firestore.collectionGroup('pushTokens').select(ANNOUNCED_MONTH_FIELD))) {
    const devices = page
      .filter((device) => device.get(ANNOUNCED_MONTH_FIELD) !== month)
      .map(({ ref }) => ref);
    if (devices.length > 0) failedCount += await announceToDevices(dependencies, issues, devices);
  }

  if (failedCount > 0) throw new Error(`${failedCount} pushes for month ${month} failed.`);
  await updateAnnouncements(firestore, issues, { isComplete: true });
}
