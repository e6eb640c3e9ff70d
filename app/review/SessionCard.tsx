import { useEffect, useRef, useState } from 'react';
import { Keyboard, type ScrollView, StyleSheet } from 'react-native';

import { useQuestionLayout } from '@/app/exams/question/useQuestionLayout';
import { FadeIn, IconButton, ProgressBar, Screen, Text } from '@/components/ui';
import { reviewDictionary } from '@/constants/i18n/review';
import { spacing } from '@/constants/layout';
import { checkResponse, EMPTY_RESPONSE } from '@/domain/review/cardResponse';
import type { ReviewCard, ReviewRating } from '@/domain/review/reviewCard';
import { useDictionary } from '@/hooks/useDictionary';
import { useHaptics } from '@/hooks/useHaptics';
import { usePronunciation } from '@/hooks/usePronunciation';

import { CardFace } from './cards/CardFace';
import { SessionFooter } from './SessionFooter';
import { SourceLink } from './SourceLink';

interface SessionCardProps {
  title: string;
  card: ReviewCard;
  /** The number of ratings so far. A change starts the card afresh, while the screen around it stays mounted. */
  reviewIndex: number;
  doneCount: number;
  totalCount: number;
  onRate(rating: ReviewRating): void;
  /** Undefined on the first card. */
  onUndo: (() => void) | undefined;
}

const INITIAL_ANSWER = { response: EMPTY_RESPONSE, isRevealed: false };

/** The current card of a session: its question, then its answer and the ratings. */
export function SessionCard({
  title,
  card,
  reviewIndex,
  doneCount,
  totalCount,
  onRate,
  onUndo,
}: SessionCardProps) {
  const strings = useDictionary(reviewDictionary);
  const { isLarge, isShort } = useQuestionLayout();
  const { playSelection, playSuccess, playError } = useHaptics();
  const pronounce = usePronunciation();
  const scrollRef = useRef<ScrollView>(null);
  const [answer, setAnswer] = useState({ ...INITIAL_ANSWER, reviewIndex });
  if (answer.reviewIndex !== reviewIndex) setAnswer({ ...INITIAL_ANSWER, reviewIndex });
  const { response, isRevealed } = answer;
  const { content } = card;
  const progress = strings.progress(doneCount, totalCount);

  useEffect(() => {
    // The answer is added below the question, which may be a long passage.
    const frame = requestAnimationFrame(() =>
      isRevealed ? scrollRef.current?.scrollToEnd() : scrollRef.current?.scrollTo({ y: 0, animated: false }),
    );
    return () => cancelAnimationFrame(frame);
  }, [isRevealed, reviewIndex]);

  function revealAnswer(): void {
    Keyboard.dismiss();
    setAnswer({ ...answer, isRevealed: true });
    const verdict = checkResponse(content, response);
    if (verdict === null) playSelection();
    else if (verdict === 'correct') playSuccess();
    else playError();
    if (content.kind === 'pronunciation') pronounce({ term: content.term, audioKey: null });
  }

  return (
    <Screen
      header="close"
      title={title}
      subtitle={progress}
      width="narrow"
      scrollRef={scrollRef}
      headerTrailing={onUndo && <IconButton icon="arrow-undo" label={strings.undo} onPress={onUndo} />}
      toolbar={<ProgressBar value={doneCount / totalCount} label={progress} />}
      footer={
        <SessionFooter
          card={card}
          response={response}
          isRevealed={isRevealed}
          onReveal={revealAnswer}
          onRate={onRate}
        />
      }
      contentStyle={isLarge && styles.centered}
    >
      {!isShort && (
        <Text variant={isLarge ? 'label' : 'secondary'} font="bold" color="mutedText" align="center">
          {strings.instructions[content.kind]}
        </Text>
      )}
      <FadeIn
        key={reviewIndex}
        offset={spacing.xl}
        style={[styles.face, isLarge ? styles.largeFace : styles.fullFace]}
      >
        <CardFace
          card={card}
          isRevealed={isRevealed}
          input={{
            response,
            onChange: (newResponse) => setAnswer({ ...answer, response: newResponse }),
            onSubmit: revealAnswer,
          }}
        />
      </FadeIn>
      <SourceLink card={card} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  face: { gap: spacing.md },
  fullFace: { flexGrow: 1 },
  // Room for the answer, so that revealing it does not move the question.
  largeFace: { minHeight: 500 },
});
