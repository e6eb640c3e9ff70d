import type { DocumentReference, Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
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
  month: string;
  message: PushMessage;
}

function getProfileReference(firestore: Firestore, device: DocumentReference): DocumentReference {
  return firestore.doc(device.path.split('/', 2).join('/'));
}

async function planDeliveries(
  firestore: Firestore,
  issues: AnnouncedIssue[],
  devices: QueryDocumentSnapshot[],
): Promise<Delivery[]> {
  const profileReferences = devices.map(({ ref }) => getProfileReference(firestore, ref));
  const profiles = await firestore.getAll(...profileReferences, {
    fieldMask: Object.keys(recipientSchema.shape),
  });

  return devices.flatMap((device, index) => {
    const profile = profiles[index];
    const recipient = profile && parseDocument(profile, recipientSchema);
    const issue = issues.find(({ level }) => level === recipient?.level);
    if (!recipient?.notifyNewIssue || !issue) return [];

    const { token, platform, language = recipient.language } = parseDocument(device, pushTokenSchema);
    return {
      device: device.ref,
      platform,
      month: issue.month,
      message: buildIssueMessage(issue, language, token),
    };
  });
}

async function sendDeliveries(sender: PushSender, deliveries: Delivery[]): Promise<PushOutcome[]> {
  try {
    return await sender.sendMessages(deliveries.map(({ message }) => message));
  } catch (error) {
    logger.error(error);
    return deliveries.map(() => 'failed');
  }
}

/** Marks the devices that were reached and deletes dead tokens, unless the token has changed meanwhile. */
function recordOutcomes(firestore: Firestore, deliveries: Delivery[], outcomes: PushOutcome[]) {
  return firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...deliveries.map(({ device }) => device));
    deliveries.forEach(({ device, message, month }, index) => {
      if (snapshots[index]?.get('token') !== message.token) return;
      if (outcomes[index] === 'sent') transaction.update(device, { [ANNOUNCED_MONTH_FIELD]: month });
      if (outcomes[index] === 'invalidToken') transaction.delete(device);
    });
  });
}

/**
 * Announces to each of `devices` the issue of its user's level. Returns how many pushes need a retry.
 * A device is marked only after its push, so a killed run misses none. If the retry repeats a push, its
 * `collapseId` makes it replace the first.
 */
export async function announceToDevices(
  { firestore, pushSenders }: FunctionDependencies,
  issues: AnnouncedIssue[],
  devices: QueryDocumentSnapshot[],
): Promise<number> {
  const plannedDeliveries = await planDeliveries(firestore, issues, devices);
  let failedCount = 0;

  for (const [platform, sender] of Object.entries(pushSenders)) {
    const deliveries = plannedDeliveries.filter((delivery) => delivery.platform === platform);
    if (deliveries.length === 0) continue;
    const outcomes = await sendDeliveries(sender, deliveries);
    await recordOutcomes(firestore, deliveries, outcomes);
    failedCount += outcomes.filter((outcome) => outcome === 'failed').length;
  }
  return failedCount;
}
