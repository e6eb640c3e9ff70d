import { ReportMistakeButton } from '@/components/ReportMistakeButton';
import { ErrorCard } from '@/components/tutor/ErrorCard';
import {
  Card,
  Columns,
  IconButton,
  Illustration,
  Row,
  SectionHeader,
  Stack,
  Text,
  useNativeAnnouncement,
} from '@/components/ui';
import { translationDictionary } from '@/constants/i18n/translation';
import { toneColors } from '@/constants/theme';
import { splitAtSpans } from '@/domain/writing/splitAtSpans';
import type { TranslationAttempt } from '@/domain/writing/translationAttempt';
import { useDictionary } from '@/hooks/useDictionary';
import { usePronunciation } from '@/hooks/usePronunciation';

import { SourceCard } from './SourceCard';
import { VocabularyTips } from './VocabularyTips';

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

function ModelAnswer({ text }: { text: string }) {
  const strings = useDictionary(translationDictionary);
  const pronounce = usePronunciation();
  return (
    <>
      <SectionHeader title={strings.modelAnswer} />
      <Card>
        <Row>
          <Text variant="reading" selectable style={{ flex: 1 }}>
            {text}
          </Text>
          <IconButton
            icon="volume-high"
            color="accent"
            label={strings.listen}
            onPress={() => pronounce({ term: text, audioKey: null })}
          />
        </Row>
      </Card>
    </>
  );
}

export function TranslationFeedback({ attempt }: { attempt: TranslationAttempt }) {
  const strings = useDictionary(translationDictionary);
  const { id, verdict, errors, modelAnswer, sourceZh, userEn, correctedEn } = attempt;
  const { tone, illustration } = VERDICT_APPEARANCES[verdict];
  useNativeAnnouncement(strings.verdicts[verdict]);

  const references = (
    <>
      <ModelAnswer text={modelAnswer} />
      <VocabularyTips attempt={attempt} />
      <ReportMistakeButton
        getSubject={() => ({
          target: { type: 'tutorFeedback', feature: 'translation', recordId: id },
          excerpt: [sourceZh, userEn, `${verdict}: ${correctedEn}`].join('\n'),
        })}
      />
    </>
  );

  const corrections = (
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
    </>
  );

  return <Columns widthRatio={3 / 2} first={corrections} second={references} />;
}
