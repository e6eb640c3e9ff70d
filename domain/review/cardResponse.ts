import { isTypedAnswerAccepted } from '@/domain/typedAnswer';

import type { ReviewContent } from './reviewCard';

/** What the learner chose or typed before seeing the answer. */
export interface CardResponse {
  optionIndexes: number[];
  text: string;
}

export const EMPTY_RESPONSE: CardResponse = { optionIndexes: [], text: '' };

export function hasResponse({ optionIndexes, text }: CardResponse): boolean {
  return optionIndexes.length > 0 || text.trim() !== '';
}

/** Returns null where only the learner can tell: a sentence has more right forms than the stored one. */
export function checkResponse(
  content: ReviewContent,
  response: CardResponse,
): 'correct' | 'incorrect' | null {
  if (content.kind === 'correction') {
    // The comparison ignores case and final punctuation, which may be the very mistake.
    const needsExactMatch = isTypedAnswerAccepted(content.original, [content.corrected]);
    const isCorrect = needsExactMatch
      ? response.text.trim() === content.corrected
      : isTypedAnswerAccepted(response.text, [content.corrected]);
    return isCorrect ? 'correct' : null;
  }
  if (content.kind !== 'examItem') return null;

  const { options, answerIndexes, answerTexts } = content;
  const isCorrect =
    options.length === 0
      ? isTypedAnswerAccepted(response.text, answerTexts)
      : answerIndexes.length === response.optionIndexes.length &&
        answerIndexes.every((index) => response.optionIndexes.includes(index));
  return isCorrect ? 'correct' : 'incorrect';
}
