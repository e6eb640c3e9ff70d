import type { NarrationLine } from '@/dev/media/writeNarration';
import type { Level } from '@/domain/level';

import type { Shot } from './createStoryboard';
import { loadRespellings } from './loadSources';

const PACE_BY_LEVEL: Record<Level, { speed: number; pauseAfterSec: number }> = {
  beginner: { speed: 0.76, pauseAfterSec: 1.7 },
  intermediate: { speed: 0.82, pauseAfterSec: 1 },
  upper: { speed: 0.9, pauseAfterSec: 0.8 },
};

/** The pause leaves the learner time to say the word. */
const REPEATED_WORD_PACE = { speed: 0.8, pauseAfterSec: 2 };

const respellings = Object.entries(loadRespellings());

export function respellText(text: string): string {
  return respellings.reduce(
    (result, [spelling, respelling]) => result.replace(new RegExp(`\\b${spelling}\\b`, 'g'), respelling),
    text,
  );
}

export function createNarrationLines(sentences: Shot['sentences'], level: Level): NarrationLine[] {
  return sentences.map(({ en, voice, isRepeated }) => ({
    text: respellText(en),
    voice,
    ...(isRepeated ? REPEATED_WORD_PACE : PACE_BY_LEVEL[level]),
  }));
}
