import { FieldValue, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { pushTokenSchema, type PushPlatform } from '@/domain/user/pushToken';
import { userProfileSchema } from '@/domain/user/userProfile';

import { parseDocument } from '../core/documents';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { buildIssueMessage, type AnnouncedIssue } from './buildIssueMessage';
import type { PushMessage, PushOutcome, PushSender } from './PushSender';

/** The field of a push token document that holds the month of the last issue announced to the device. */
export const ANNOUNCED_MONTH_FIELD = 'announcedMonth';

const recipientSchema = userProfileSchema.pick({ level: true, language: true, notifyNewIssue: true });

interface Delivery {
  device: DocumentReference;
  platform: PushPlatform;
  message: PushMessage;
}

function getProfileReference(firestore: Firestore, device: DocumentReference): DocumentReference {
  return firestore.doc(device.path.split('/', 2).join('/'));
}

/** Marks each device before its push is sent, so that no retry or overlapping run sends it a second one. */
async function claimDeliveries(firestore: Firestore, issues: AnnouncedIssue[], devices: DocumentReference[]) {
  const profiles = await firestore.getAll(
    ...devices.map((device) => getProfileReference(firestore, device)),
    {
      fieldMask: Object.keys(recipientSchema.shape),
    },
  );

  return firestore.runTransaction(async (transaction) =>
    (await transaction.getAll(...devices)).flatMap((device, index): Delivery[] => {
      const profile = profiles[index];
      const recipient = profile && parseDocument(profile, recipientSchema);
      const pushToken = parseDocument(device, pushTokenSchema);
      const issue = issues.find(({ level }) => level === recipient?.level);
      if (!recipient?.notifyNewIssue || !pushToken || !issue) return [];
      if (device.get(ANNOUNCED_MONTH_FIELD) === issue.month) return [];

      transaction.update(device.ref, { [ANNOUNCED_MONTH_FIELD]: issue.month });
      const message = buildIssueMessage(issue, recipient.language, pushToken.token);
      return [{ device: device.ref, platform: pushToken.platform, message }];
    }),
  );
}

async function sendDeliveries(sender: PushSender, deliveries: Delivery[]): Promise<PushOutcome[]> {
  try {
    return await sender.sendMessages(deliveries.map(({ message }) => message));
  } catch (error) {
    logger.error(error);
    return deliveries.map(() => 'failed');
  }
}

/** Deletes a dead token, or releases a failed device for the next attempt, unless its token has changed. */
function recordFailures(firestore: Firestore, failures: (Delivery & { outcome?: PushOutcome })[]) {
  return firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...failures.map(({ device }) => device));
    failures.forEach(({ device, message, outcome }, index) => {
      if (snapshots[index]?.get('token') !== message.token) return;
      if (outcome === 'invalidToken') transaction.delete(device);
      else transaction.update(device, { [ANNOUNCED_MONTH_FIELD]: FieldValue.delete() });
    });
  });
}

/** Announces to each of `devices` the issue of its user's level. Returns how many pushes need a retry. */
export async function announceToDevices(
  { firestore, pushSenders }: FunctionDependencies,
  issues: AnnouncedIssue[],
  devices: DocumentReference[],
): Promise<number> {
  const claimedDeliveries = await claimDeliveries(firestore, issues, devices);
  let failedCount = 0;

  for (const [platform, sender] of Object.entries(pushSenders)) {
    const deliveries = claimedDeliveries.filter((delivery) => delivery.platform === platform);
    if (deliveries.length === 0) continue;
    const outcomes = await sendDeliveries(sender, deliveries);
    const failures = deliveries
      .map((delivery, index) => ({ ...delivery, outcome: outcomes[index] }))
      .filter(({ outcome }) => outcome !== 'sent');
    if (failures.length > 0) await recordFailures(firestore, failures);
    failedCount += outcomes.filter((outcome) => outcome === 'failed').length;
  }
  return failedCount;
}
