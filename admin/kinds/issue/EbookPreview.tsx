import { CatalogImage } from '@/components/CatalogImage';
import { Card, Notice, OptionCard, Stack, Text } from '@/components/ui';
import { WordCard } from '@/components/WordCard';
import type { EbookIssue, QuizQuestion } from '@/domain/content/ebookIssue';
import { getOptionLetter } from '@/domain/exams/exam';

export function EbookPreview({ ebook }: { ebook: EbookIssue }) {
  return ebook.pages.map((page) => (
    <Card key={page.id}>
      {page.type === 'article' ? (
        <Stack>
          {page.pictureKey && <CatalogImage mediaKey={page.pictureKey} style={{ maxWidth: 360 }} />}
          <Text role="heading" variant="title" font="display">
            {page.title}
          </Text>
          {page.paragraphs.map(({ en, zh }, index) => (
            <Stack key={index} gap="xs">
              <Text variant="reading">{en}</Text>
              <Text color="mutedText">{zh}</Text>
            </Stack>
          ))}
        </Stack>
      ) : (
        <Stack gap="xl">
          {page.questions.map((question, index) => (
            <AnsweredQuestion key={index} question={question} />
          ))}
        </Stack>
      )}
    </Card>
  ));
}

function AnsweredQuestion({ question }: { question: QuizQuestion }) {
  return (
    <Stack gap="sm">
      <Text variant="label">{question.prompt}</Text>
      {question.options.map((option, index) => (
        <OptionCard
          key={index}
          marker={getOptionLetter(index)}
          label={option}
          isSelected={index === question.answerIndex}
          result={index === question.answerIndex ? 'correct' : undefined}
        />
      ))}
      <Notice tone="gold" icon="bulb" message={question.feedback} />
    </Stack>
  );
}

export function WordListPreview({ ebook }: { ebook: EbookIssue }) {
  const source = { type: 'ebook', issueId: ebook.issueId } as const;
  return ebook.wordList.map(({ word, example, ...fields }, index) => (
    <WordCard
      key={index}
      text={word}
      entry={{ term: word, forms: [], ...fields }}
      origin={{ sentence: example, source, sourceTitle: ebook.title }}
    />
  ));
}
