import type { ReviewContent } from '@/domain/review/reviewCard';

import { applyFixes, type WritingError } from './writingError';

const SENTENCE_PATTERN = /[^.!?\n]+[.!?"”]*/g;
/** A run-on of more than this is no use as a card. */
const MAX_SENTENCE_LENGTH = 400;

type Correction = Extract<ReviewContent, { kind: 'correction' }>;

/** Returns each sentence of `text` that has errors, with its corrected form and the reasons. */
export function listCorrections(text: string, errors: WritingError[]): Correction[] {
  return Array.from(text.matchAll(SENTENCE_PATTERN)).flatMap(({ 0: sentence, index: offset }) => {
    const sentenceErrors = errors
      .filter(({ span }) => span.start >= offset && span.end <= offset + sentence.length)
      .map((error) => ({
        ...error,
        span: { start: error.span.start - offset, end: error.span.end - offset },
      }));
    if (sentenceErrors.length === 0 || sentence.length > MAX_SENTENCE_LENGTH) return [];
    return {
      kind: 'correction',
      original: sentence.trim(),
      corrected: applyFixes(sentence, sentenceErrors).trim(),
      reasons: sentenceErrors.map(({ reason }) => reason),
    };
  });
}
