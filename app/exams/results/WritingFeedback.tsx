import { ErrorCard } from '@/components/tutor/ErrorCard';
import { Badge, Row, Text } from '@/components/ui';
import { examResultsDictionary } from '@/constants/i18n/examResults';
import { listWritingErrors, type WritingGrade } from '@/domain/exams/writingGrade';
import { countWords } from '@/domain/writing/countWords';
import { MAX_BAND } from '@/domain/writing/essayGrade';
import { MIN_ESSAY_WORD_COUNT } from '@/domain/writing/writingLimits';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';

import { ReviewNote } from './ReviewNote';

function GradeSummary({ grade, text }: { grade: WritingGrade; text: string }) {
  const strings = useDictionary(examResultsDictionary);
  const language = useLanguage();
  const noteProps = { icon: 'sparkles', tone: 'accent', title: strings.feedbackTitle } as const;

  if (grade.type === 'refused') return <ReviewNote {...noteProps} text={strings.notEnglish} />;
  if (grade.type === 'translation') {
    return <ReviewNote {...noteProps} text={strings.verdicts[grade.verdict]} />;
  }

  const { cap, structure } = grade.feedback;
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
    </ReviewNote>
  );
}

export function WritingFeedback({ grade, text }: { grade: WritingGrade; text: string }) {
  return (
    <>
      <GradeSummary grade={grade} text={text} />
      {listWritingErrors(grade).map((error) => (
        <ErrorCard key={error.span.start} error={error} />
      ))}
    </>
  );
}
