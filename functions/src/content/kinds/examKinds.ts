import type { ContentKind } from '../ContentKind';

export const examKinds: ContentKind[] = [];
