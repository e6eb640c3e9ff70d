import type { Message, Messaging, SendResponse } from 'firebase-admin/messaging';
import * as logger from 'firebase-functions/logger';

import type { PushMessage, PushOutcome, PushSender } from './PushSender';

/** The channel that the app creates for its notifications. */
const CHANNEL_ID = 'default';

const INVALID_TOKEN_CODES = [
  'messaging/registration-token-not-registered',
  'messaging/invalid-registration-token',
];

function convertToFcmMessage({ token, title, body, data, collapseId }: PushMessage): Message {
  return {
    token,
    notification: { title, body },
    data,
    android: { notification: { channelId: CHANNEL_ID, tag: collapseId } },
  };
}

function getOutcome({ error }: SendResponse): PushOutcome {
  if (!error) return 'sent';
  if (INVALID_TOKEN_CODES.includes(error.code)) return 'invalidToken';
  logger.warn(`FCM refused a message with code ${error.code}: ${error.message}`);
  return 'failed';
}

/** Sends to Android devices. `sendEach` takes at most 500 messages, which is more than a page of devices. */
export function createFcmSender(messaging: Messaging): PushSender {
  return {
    async sendMessages(messages) {
      const { responses } = await messaging.sendEach(messages.map(convertToFcmMessage));
      return responses.map(getOutcome);
    },
  };
}
