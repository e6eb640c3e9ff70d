import { useState } from 'react';

import { FadeIn, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { spacing } from '@/constants/layout';
import type { Assessment } from '@/domain/speaking/assessment';
import { listLearnerTurns, type SpeakingSession } from '@/domain/speaking/session';
import { findWeakestWordIndex } from '@/domain/speaking/wordFeedback';
import { useDictionary } from '@/hooks/useDictionary';

import { AssessedText } from '../feedback/AssessedText';
import { FeedbackFootnote } from '../feedback/FeedbackFootnote';
import { ScoreRing } from '../feedback/scoreViews';
import { WordFeedback } from '../feedback/WordFeedback';
import { PhraseCard, usePhraseTextProps, type PhraseContent } from './PhraseCard';

const CRITERIA = ['accuracy', 'fluency', 'completeness'] as const;

function CriteriaBars({ assessment }: { assessment: Assessment }) {
  const { criteria } = useDictionary(speakingDictionary);
  return (
    <Stack gap="sm" flex={1} style={{ maxWidth: 180 }}>
      {CRITERIA.map((criterion) => (
        <Stack key={criterion} gap="xs">
          <Row justify="space-between" aria-hidden>
            <Text variant="caption" color="mutedText">
              {criteria[criterion]}
            </Text>
            <Text variant="caption" font="bold">
              {assessment[criterion]}
            </Text>
          </Row>
          <ProgressBar value={assessment[criterion] / 100} label={criteria[criterion]} />
        </Stack>
      ))}
    </Stack>
  );
}

/** The result of a Word or Repeat session. Without `phrase`, the device speaks the model. */
export function PhraseResult({ session, phrase }: { session: SpeakingSession; phrase?: PhraseContent }) {
  const [pressedIndex, setPressedIndex] = useState<number | null>(null);
  const [turn] = listLearnerTurns(session.turns);
  const textProps = usePhraseTextProps(turn?.text ?? '');
  if (!turn?.assessment) return null;

  const { text, zh, assessment } = turn;
  const isWord = session.mode === 'word';
  const selectedIndex = isWord ? 0 : (pressedIndex ?? findWeakestWordIndex(assessment.words));
  const selectedWord = selectedIndex === null ? undefined : assessment.words[selectedIndex];

  return (
    <FadeIn>
      <Stack>
        <Row justify="center" gap="xl" style={{ paddingVertical: spacing.xs }}>
          <ScoreRing score={assessment.score} />
          {!isWord && <CriteriaBars assessment={assessment} />}
        </Row>
        <PhraseCard phrase={phrase ?? { text, zh, kk: null, audioKey: null }} recordingKey={turn.audioKey}>
          <AssessedText
            words={assessment.words}
            selectedIndex={selectedIndex}
            onSelectWord={setPressedIndex}
            {...textProps}
          />
        </PhraseCard>
        {selectedWord && <WordFeedback key={selectedIndex} word={selectedWord} />}
        <FeedbackFootnote session={session} />
      </Stack>
    </FadeIn>
  );
}
