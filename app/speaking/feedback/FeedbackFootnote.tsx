import { ReportMistakeButton } from '@/components/ReportMistakeButton';
import { Row, Text } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import type { SpeakingSession, Turn } from '@/domain/speaking/session';
import { countMispronouncedWords, listMispronouncedWords } from '@/domain/speaking/wordFeedback';
import { useDictionary } from '@/hooks/useDictionary';

function describeTurn(turn: Turn): string {
  if (turn.role === 'ai') return `> ${turn.text}`;
  const findings = [
    turn.score,
    ...listMispronouncedWords(turn).map(({ text }) => text),
    ...turn.errors.map(({ original, fix }) => `${original} → ${fix}`),
  ];
  return `${turn.text} (${findings.join(', ')})`;
}

/** Says what went into the review queue, and offers to report the feedback. A report has no audio. */
export function FeedbackFootnote({ session }: { session: SpeakingSession }) {
  const strings = useDictionary(speakingDictionary);
  const wordCount = countMispronouncedWords(session);
  return (
    <Row wrap gap="none" justify={wordCount > 0 ? 'space-between' : 'center'}>
      {wordCount > 0 && (
        <Text variant="secondary" color="mutedText">
          {strings.addedToReview(wordCount)}
        </Text>
      )}
      <ReportMistakeButton
        getSubject={() => ({
          target: { type: 'tutorFeedback', feature: 'speaking', recordId: session.id },
          excerpt: session.turns.map(describeTurn).join('\n'),
        })}
      />
    </Row>
  );
}
