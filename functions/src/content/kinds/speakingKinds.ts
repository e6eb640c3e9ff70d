import type { ContentKind } from '../ContentKind';

export const speakingKinds: ContentKind[] = [];
