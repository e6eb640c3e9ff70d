import type { EditorKind } from './EditorKind';
import { examPaperKind } from './examPaper/examPaperKind';
import { issueKind } from './issue/issueKind';
import { themeVideoKind } from './video/themeVideoKind';

export const EDITOR_KINDS: EditorKind[] = [issueKind, themeVideoKind, examPaperKind];

export function findEditorKind(name: string): EditorKind | undefined {
  return EDITOR_KINDS.find((kind) => kind.name === name);
}
