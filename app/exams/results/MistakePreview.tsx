import { ListCard, ListRow, SectionHeader } from '@/components/ui';
import { examResultsDictionary } from '@/constants/i18n/examResults';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { punctuationDictionary } from '@/constants/i18n/punctuation';
import type { Attempt } from '@/domain/exams/attempt';
import { getBlankSentence, type Question } from '@/domain/exams/question';
import { isMistake } from '@/domain/exams/scoreAttempt';
import { useDictionary } from '@/hooks/useDictionary';

interface MistakePreviewProps {
  attempt: Attempt;
  questions: Question[];
  onSelect: (itemId: string) => void;
}

const MAX_ROW_COUNT = 5;

/** The first mistakes by their wording, for which a large screen has room under the grid. */
export function MistakePreview({ attempt, questions, onSelect }: MistakePreviewProps) {
  const { mistakesTitle } = useDictionary(examResultsDictionary);
  const { joinFacts } = useDictionary(punctuationDictionary);
  const { formatQuestion } = useDictionary(mockTestDictionary);
  const mistakes = questions
    .filter(({ item }) => isMistake(item, attempt.itemPoints))
    .slice(0, MAX_ROW_COUNT);
  if (mistakes.length === 0) return null;

  return (
    <>
      <SectionHeader title={mistakesTitle} />
      <ListCard>
        {mistakes.map((question) => {
          const { item, section } = question;
          return (
            <ListRow
              key={item.id}
              title={joinFacts(section.name, formatQuestion(item.number))}
              subtitle={item.stem || getBlankSentence(question)}
              onPress={() => onSelect(item.id)}
            />
          );
        })}
      </ListCard>
    </>
  );
}
