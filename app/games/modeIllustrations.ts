import type { IllustrationName } from '@/components/ui';
import type { GameMode } from '@/domain/games/gameResult';

export const MODE_ILLUSTRATIONS: Record<GameMode, IllustrationName> = {
  matching: 'puzzle-piece',
  spelling: 'input-latin-letters',
};
