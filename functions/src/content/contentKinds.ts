import { AppError } from '@/domain/AppError';

import type { ContentKind } from './ContentKind';
import { examKinds } from './kinds/examKinds';
import { issueKind } from './kinds/issueKind';
import { speakingKinds } from './kinds/speakingKinds';
import { themeVideoKind } from './kinds/themeVideoKind';
import { writingKinds } from './kinds/writingKinds';

export const CONTENT_KINDS: ContentKind[] = [
  issueKind,
  themeVideoKind,
  ...examKinds,
  ...writingKinds,
  ...speakingKinds,
];

export function getContentKind(name: string): ContentKind {
  const kind = CONTENT_KINDS.find((candidate) => candidate.name === name);
  if (!kind) throw new AppError('invalidInput', `kind "${name}" is not a content kind.`);
  return kind;
}
