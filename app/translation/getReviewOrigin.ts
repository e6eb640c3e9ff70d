import type { ReviewCardDraft } from '@/domain/review/reviewCard';
import type { TranslationAttempt } from '@/domain/writing/translationAttempt';

export function getReviewOrigin({
  id,
  sourceZh,
  modelAnswer,
}: TranslationAttempt): Omit<ReviewCardDraft, 'content'> {
  return {
    sentence: { en: modelAnswer, zh: sourceZh },
    source: { type: 'translationAttempt', attemptId: id },
    sourceTitle: sourceZh,
  };
}
