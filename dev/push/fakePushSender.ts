import type { PushMessage, PushSender } from '@/functions/src/push/PushSender';

/** Hands each message to `onSend`. A token that starts with "invalid" or "failing" has that outcome. */
export function createFakePushSender(onSend: (message: PushMessage) => void): PushSender {
  return {
    async sendMessages(messages) {
      return messages.map((message) => {
        if (message.token.startsWith('invalid')) return 'invalidToken';
        if (message.token.startsWith('failing')) return 'failed';
        onSend(message);
        return 'sent';
      });
    },
  };
}
