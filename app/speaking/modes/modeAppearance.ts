import type { IllustrationName } from '@/components/ui';
import type { SpeakingMode } from '@/domain/speaking/modes';

export const MODE_ILLUSTRATIONS: Record<SpeakingMode, IllustrationName> = {
  word: 'input-latin-letters',
  repeat: 'parrot',
  roleplay: 'performing-arts',
  free: 'robot',
};

export const MODE_ROUTES = {
  word: 'SpeakingWord',
  repeat: 'SpeakingRepeat',
  roleplay: 'SpeakingScenarios',
  free: 'SpeakingTopics',
} as const;
