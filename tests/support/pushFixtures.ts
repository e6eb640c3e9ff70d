import type { PushMessage } from '@/functions/src/push/PushSender';

export function createPushMessage(token: string): PushMessage {
  return {
    token,
    title: '1 月號出刊了',
    body: '一起來讀吧',
    data: { path: '/issues/a' },
    collapseId: 'issue-2027-01',
  };
}
