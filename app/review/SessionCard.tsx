import { useRef, useState } from 'react';
import { Keyboard, type ScrollView, StyleSheet } from 'react-native';

import { Button, FadeIn, IconButton, Notice, ProgressBar, Screen, Text } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { reviewDictionary } from '@/constants/i18n/review';
import { spacing } from '@/constants/layout';
import { checkResponse, EMPTY_RESPONSE, hasResponse } from '@/domain/review/cardResponse';
import type { ReviewCard } from '@/domain/review/reviewCard';
import type { ReviewRating } from '@/domain/review/scheduleCard';
import { useDictionary } from '@/hooks/useDictionary';
import { useHaptics } from '@/hooks/useHaptics';
import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';
import { usePronunciation } from '@/hooks/usePronunciation';

import { CardFace } from './cards/CardFace';
import { RatingButtons } from './RatingButtons';
import { SourceLink } from './SourceLink';

interface SessionCardProps {
  title: string;
  card: ReviewCard;
  doneCount: number;
  totalCount: number;
  onRate(rating: ReviewRating): void;
  /** Undefined on the first card. */
  onUndo: (() => void) | undefined;
}

/** One card of a session: its question, then its answer and the ratings. */
export function SessionCard({ title, card, doneCount, totalCount, onRate, onUndo }: SessionCardProps) {
  const strings = useDictionary(reviewDictionary);
  const commonStrings = useDictionary(commonDictionary);
  const { playSelection, playSuccess, playError } = useHaptics();
  const pronounce = usePronunciation();
  const scrollRef = useRef<ScrollView>(null);
  const [response, setResponse] = useState(EMPTY_RESPONSE);
  const [isRevealed, setIsRevealed] = useState(false);
  const { content } = card;
  const verdict = checkResponse(content, response);
  const progress = strings.progress(doneCount, totalCount);

  function revealAnswer(): void {
    Keyboard.dismiss();
    setIsRevealed(true);
    if (verdict === null) playSelection();
    else if (verdict === 'correct') playSuccess();
    else playError();
    if (content.kind === 'pronunciation') pronounce({ term: content.term, audioKey: null });
    // The answer is added below the question, which may be a long passage.
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }

  const rateByVerdict = () => onRate(verdict === 'incorrect' ? 'again' : 'good');
  useKeyboardShortcuts({ Space: isRevealed ? rateByVerdict : revealAnswer });

  function renderFooter() {
    if (!isRevealed) {
      return (
        <Button label={hasResponse(response) ? strings.check : strings.showAnswer} onPress={revealAnswer} />
      );
    }
    if (verdict === 'incorrect') {
      return (
        <>
          <Notice tone="error" message={strings.incorrectNotice} />
          <Button label={commonStrings.continue} onPress={rateByVerdict} />
        </>
      );
    }
    return (
      <>
        {verdict === 'correct' && <Notice tone="success" message={strings.correctNotice} />}
        <RatingButtons card={card} onRate={onRate} />
      </>
    );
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
      footer={renderFooter()}
    >
      <Text variant="secondary" font="bold" color="mutedText" align="center">
        {strings.instructions[content.kind]}
      </Text>
      <FadeIn offset={spacing.xl} style={styles.face}>
        <CardFace
          card={card}
          isRevealed={isRevealed}
          input={{ response, onChange: setResponse, onSubmit: revealAnswer }}
        />
      </FadeIn>
      <SourceLink card={card} />
    </Screen>
  );
}

const styles = StyleSheet.create({ face: { flexGrow: 1, gap: spacing.md } });
