import type { EditorKind } from './EditorKind';
import { examPaperKind } from './examPaper/examPaperKind';
import { issueKind } from './issue/issueKind';
import { speakingKinds } from './speaking/speakingKinds';
import { themeVideoKind } from './video/themeVideoKind';
import { essayPromptKind } from './writing/essayPromptKind';
import { translationPromptKind } from './writing/translationPromptKind';

export const EDITOR_KINDS: EditorKind[] = [
  issueKind,
  themeVideoKind,
  examPaperKind,
  translationPromptKind,
  essayPromptKind,
  ...speakingKinds,
];

export function findEditorKind(name: string): EditorKind | undefined {
  return EDITOR_KINDS.find((kind) => kind.name === name);
}
