import type { CardResponse } from '@/domain/review/cardResponse';
import type { ReviewCard, ReviewContent } from '@/domain/review/reviewCard';

/** The learner's input in a session. The card list shows a card without it. */
export interface ResponseInput {
  response: CardResponse;
  onChange(response: CardResponse): void;
  onSubmit(): void;
}

export interface FaceProps<Kind extends ReviewContent['kind']> {
  content: Extract<ReviewContent, { kind: Kind }>;
  sentence: ReviewCard['sentence'];
  isRevealed: boolean;
  input?: ResponseInput;
}
