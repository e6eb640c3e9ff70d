import { ALL_SPEAKING_MODES_UNLOCKED } from '@/dev/accounts/testLogins';

import { ebookIssue } from '../speakingFixtures';
import type { Backend } from './fixtures';

export const SPEAKER = { subscription: 'smart', profile: ALL_SPEAKING_MODES_UNLOCKED } as const;

/** Makes "think", which has an audio fixture, the first word of the intermediate level. */
export function writeWordList(backend: Backend) {
  return backend.writeDocument('ebookIssues/speaking-words', {
    ...ebookIssue,
    id: 'speaking-words',
    month: '2999-01',
  });
}
