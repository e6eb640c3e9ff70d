import type { ContentKind } from '../ContentKind';

export const writingKinds: ContentKind[] = [];
