import type { Issue } from '@/domain/content/issue';
import type { Language } from '@/domain/language';

import type { PushMessage } from './PushSender';

export type AnnouncedIssue = Pick<Issue, 'id' | 'level' | 'month' | 'title' | 'titleZh'>;

const englishMonthFormat = new Intl.DateTimeFormat('en-US', { month: 'long', timeZone: 'UTC' });

export function buildIssueMessage(issue: AnnouncedIssue, language: Language, token: string): PushMessage {
  const firstDay = new Date(`${issue.month}-01T00:00:00Z`);
  const textByLanguage: Record<Language, Pick<PushMessage, 'title' | 'body'>> = {
    'zh-TW': {
      title: `${firstDay.getUTCMonth() + 1} 月號出刊了`,
      body: `本期主題「${issue.titleZh}」，一起來讀吧！`,
    },
    en: {
      title: `The ${englishMonthFormat.format(firstDay)} issue is here`,
      body: `This month: ${issue.title}`,
    },
  };
  return {
    ...textByLanguage[language],
    token,
    data: { path: `/issues/${issue.id}` },
    collapseId: `issue-${issue.month}`,
  };
}
