import { Badge, Row, Stack, Text } from '@/components/ui';
import { examResultsDictionary } from '@/constants/i18n/examResults';
import type { WritingGrade } from '@/domain/exams/writingGrade';
import { countWords } from '@/domain/writing/countWords';
import { MAX_BAND } from '@/domain/writing/essayGrade';
import type { WritingError } from '@/domain/writing/writingError';
import { MIN_ESSAY_WORD_COUNT } from '@/domain/writing/writingLimits';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';

import { ReviewNote } from './ReviewNote';

function ErrorList({ errors }: { errors: WritingError[] }) {
  const language = useLanguage();
  return errors.map(({ span, original, fix, reason }) => (
    <Stack key={span.start} gap="none">
      <Text font="bold">
        <Text color="error" style={{ textDecorationLine: 'line-through' }}>
          {original}
        </Text>
        {fix !== '' && <Text color="success">{` → ${fix}`}</Text>}
      </Text>
      <Text variant="secondary" color="mutedText">
        {reason[language]}
      </Text>
    </Stack>
  ));
}

export function WritingFeedback({ grade, text }: { grade: WritingGrade; text: string }) {
  const strings = useDictionary(examResultsDictionary);
  const language = useLanguage();
  const noteProps = { icon: 'sparkles', tone: 'accent', title: strings.feedbackTitle } as const;

  if (grade.type === 'refused') return <ReviewNote {...noteProps} text={strings.notEnglish} />;
  if (grade.type === 'translation') {
    return (
      <ReviewNote {...noteProps} text={strings.verdicts[grade.verdict]}>
        <ErrorList errors={grade.errors} />
      </ReviewNote>
    );
  }

  const { cap, structure, errors } = grade.feedback;
  const warnings = [
    cap?.reason[language],
    countWords(text) < MIN_ESSAY_WORD_COUNT && strings.formatShortEssay(MIN_ESSAY_WORD_COUNT),
  ];
  return (
    <ReviewNote {...noteProps}>
      <Row>
        <Badge tone="gold" label={strings.formatBand(grade.band, MAX_BAND)} />
      </Row>
      {warnings.map(
        (warning) =>
          warning && (
            <Text key={warning} variant="secondary" color="error">
              {warning}
            </Text>
          ),
      )}
      {structure.map((note) => (
        <Text key={note.text.en} variant="secondary">
          {note.text[language]}
        </Text>
      ))}
      <ErrorList errors={errors} />
    </ReviewNote>
  );
}
