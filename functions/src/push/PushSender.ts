import type { PushPlatform } from '@/domain/user/pushToken';

export interface PushMessage {
  token: string;
  title: string;
  body: string;
  /** `path` is the screen that a tap opens. */
  data: { path: string };
  /** Messages with the same id replace each other on the device. */
  collapseId: string;
}

/** `invalidToken` is permanent: the app was uninstalled. `failed` may succeed on a later attempt. */
export type PushOutcome = 'sent' | 'invalidToken' | 'failed';

export interface PushSender {
  /** Returns one outcome per message, in order. Rejects only if it sent none of them. */
  sendMessages(messages: readonly PushMessage[]): Promise<PushOutcome[]>;
}

export type PushSenders = Record<PushPlatform, PushSender>;
