import type { ReviewCardDraft } from '@/domain/review/reviewCard';

import { isAnswered } from './answer';
import type { Attempt } from './attempt';
import { isChoiceType } from './exam';
import type { AnswerKey } from './paper';
import { BLANK_TEXT, fillBlanks } from './passage';
import { formatAnswer, getItemOptions, type Question } from './question';
import { isMistake } from './scoreAttempt';

/** Returns the passage with every blank solved, except that of the question itself. */
function fillOtherBlanks({ item, group }: Question, answerKey: AnswerKey): string {
  return fillBlanks(group.passage, (itemIndex) => {
    const blankItem = group.items[itemIndex];
    const key = blankItem && answerKey.items[blankItem.id];
    if (!key || blankItem === item) return BLANK_TEXT;
    return key.acceptedAnswers[0] ?? formatAnswer(blankItem, group, key.answerIndexes);
  });
}

/** Returns a review card for each objective item that was answered wrongly or left unanswered. */
export function createMistakeCards(attempt: Attempt, questions: Question[]): ReviewCardDraft[] {
  const { answerKey } = attempt;
  if (answerKey === null) return [];

  return questions.flatMap((question): ReviewCardDraft[] => {
    const { item, group } = question;
    const key = answerKey.items[item.id];
    if (!key || !isMistake(item, attempt.itemPoints)) return [];
    const isChoice = isChoiceType(item.type);
    const content = {
      kind: 'examItem' as const,
      paperId: attempt.paperId,
      itemId: item.id,
      stem: item.stem,
      passage: fillOtherBlanks(question, answerKey) || (answerKey.transcripts[group.id] ?? null),
      audioKey: group.audioKey,
      imageKey: group.imageKey,
      options: isChoice ? getItemOptions(item, group) : [],
      answerIndexes: isChoice ? key.answerIndexes : [],
      answerTexts: isChoice ? [] : key.acceptedAnswers,
      explanation: key.explanation,
    };
    return [
      {
        content,
        sentence: null,
        source: { type: 'testAttempt', attemptId: attempt.id },
        sourceTitle: attempt.paperTitle,
      },
    ];
  });
}

/** Leaves out skipped items, so that an abandoned test does not flood the review queue. */
export function createAnsweredMistakeCards(attempt: Attempt, questions: Question[]): ReviewCardDraft[] {
  return createMistakeCards(
    attempt,
    questions.filter(({ item }) => isAnswered(attempt.answers[item.id])),
  );
}
