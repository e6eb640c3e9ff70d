import { Button, Notice, Text } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { reviewDictionary } from '@/constants/i18n/review';
import { type CardResponse, checkResponse, hasResponse } from '@/domain/review/cardResponse';
import type { ReviewCard, ReviewRating } from '@/domain/review/reviewCard';
import { useDictionary } from '@/hooks/useDictionary';
import { HAS_KEYBOARD_SHORTCUTS, useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';

import { useQuestionLayout } from '@/app/exams/question/useQuestionLayout';
import { RatingButtons } from './RatingButtons';

interface SessionFooterProps {
  card: ReviewCard;
  response: CardResponse;
  isRevealed: boolean;
  onReveal(): void;
  onRate(rating: ReviewRating): void;
}

/** Reveals the answer, then rates the card. A wrong answer can only be rated as forgotten. */
export function SessionFooter({ card, response, isRevealed, onReveal, onRate }: SessionFooterProps) {
  const strings = useDictionary(reviewDictionary);
  const commonStrings = useDictionary(commonDictionary);
  const { isLarge, isLandscape } = useQuestionLayout();
  const verdict = isRevealed ? checkResponse(card.content, response) : null;
  const rateByVerdict = () => onRate(verdict === 'incorrect' ? 'again' : 'good');
  useKeyboardShortcuts({ Space: isRevealed ? rateByVerdict : onReveal });

  function renderButtons() {
    if (!isRevealed)
      return <Button label={hasResponse(response) ? strings.check : strings.showAnswer} onPress={onReveal} />;
    if (verdict === 'incorrect') return <Button label={commonStrings.continue} onPress={rateByVerdict} />;
    return <RatingButtons card={card} onRate={onRate} />;
  }

  return (
    <>
      {verdict === 'correct' && <Notice tone="success" message={strings.correctNotice} />}
      {verdict === 'incorrect' && <Notice tone="error" message={strings.incorrectNotice} />}
      {renderButtons()}
      {HAS_KEYBOARD_SHORTCUTS && isLarge && isLandscape && (
        <Text variant="caption" color="mutedText" align="center">
          {strings.shortcuts}
        </Text>
      )}
    </>
  );
}
