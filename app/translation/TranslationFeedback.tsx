import { ReportMistakeButton } from '@/components/ReportMistakeButton';
import { ErrorCard } from '@/components/tutor/ErrorCard';
import {
  Card,
  IconButton,
  Illustration,
  Row,
  SectionHeader,
  Stack,
  Text,
  useAnnouncement,
} from '@/components/ui';
import { WordCard } from '@/components/WordCard';
import { translationDictionary } from '@/constants/i18n/translation';
import { toneColors } from '@/constants/theme';
import { splitAtSpans } from '@/domain/writing/splitAtSpans';
import type { TranslationAttempt } from '@/domain/writing/translationAttempt';
import { useDictionary } from '@/hooks/useDictionary';
import { usePronunciation } from '@/hooks/usePronunciation';

import { SourceCard } from './SourceCard';
import { getReviewOrigin } from './getReviewOrigin';

const VERDICT_APPEARANCES = {
  correct: { tone: 'success', illustration: 'party-popper' },
  almost: { tone: 'gold', illustration: 'flexed-biceps' },
  incorrect: { tone: 'error', illustration: 'thinking-face' },
} as const;

/** The learner's sentence with each error struck through and followed by its fix. */
function CorrectedSentence({ attempt }: { attempt: TranslationAttempt }) {
  return (
    <Text variant="reading" aria-label={attempt.correctedEn}>
      {splitAtSpans(attempt.userEn, attempt.errors).map(({ text, start, mark }) =>
        mark ? (
          <Text key={start}>
            <Text color="error" style={{ textDecorationLine: 'line-through' }}>
              {text}
            </Text>
            <Text color="success" font="bold">
              {mark.fix && ` ${mark.fix}`}
            </Text>
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

export function TranslationFeedback({ attempt }: { attempt: TranslationAttempt }) {
  const strings = useDictionary(translationDictionary);
  const pronounce = usePronunciation();
  const { verdict, errors, tips, modelAnswer, sourceZh, userEn, correctedEn } = attempt;
  const { tone, illustration } = VERDICT_APPEARANCES[verdict];
  useAnnouncement(strings.verdicts[verdict]);

  return (
    <>
      <SourceCard sourceZh={sourceZh} />
      <Card tone={tone}>
        <Stack gap="sm">
          <Row gap="md">
            <Illustration name={illustration} size={40} />
            <Text role="status" variant="subheading" color={toneColors[tone].text} style={{ flex: 1 }}>
              {strings.verdicts[verdict]}
            </Text>
          </Row>
          <CorrectedSentence attempt={attempt} />
        </Stack>
      </Card>
      {errors.map((error) => (
        <ErrorCard key={error.span.start} error={error} />
      ))}
      <SectionHeader title={strings.modelAnswer} />
      <Card>
        <Row>
          <Text variant="reading" selectable style={{ flex: 1 }}>
            {modelAnswer}
          </Text>
          <IconButton
            icon="volume-high"
            color="accent"
            label={strings.listen}
            onPress={() => pronounce({ term: modelAnswer, audioKey: null })}
          />
        </Row>
      </Card>
      <SectionHeader title={strings.tips} />
      {tips.map((tip) => (
        <WordCard key={tip.term} text={tip.term} entry={tip} origin={getReviewOrigin(attempt)} />
      ))}
      <ReportMistakeButton
        getSubject={() => ({
          target: { type: 'tutorFeedback', feature: 'translation' },
          excerpt: [sourceZh, userEn, `${verdict}: ${correctedEn}`].join('\n'),
        })}
      />
    </>
  );
}
