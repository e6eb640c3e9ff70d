import { isTypedAnswerAccepted } from '@/domain/typedAnswer';

import { type Answer, getSelectedIndexes, getTypedText, isAnswered } from './answer';
import type { ItemKey } from './paper';
import { roundPoints } from './points';
import { getItemOptions, type Question } from './question';

/** The GSAT rule: (n − 2k) / n for n options of which k are judged wrongly, and never below 0. */
function getMultipleChoiceCredit(selectedIndexes: number[], answerIndexes: number[], optionCount: number) {
  const optionIndexes = Array.from({ length: optionCount }, (_value, index) => index);
  if (!optionIndexes.some((index) => selectedIndexes.includes(index))) return 0;
  const wrongCount = optionIndexes.filter(
    (index) => selectedIndexes.includes(index) !== answerIndexes.includes(index),
  ).length;
  return Math.max(0, (optionCount - 2 * wrongCount) / optionCount);
}

/** Returns the points that `answer` earns, or null for written work, which the tutor has to grade. */
export function scoreItem(
  { item, group }: Question,
  key: ItemKey,
  answer: Answer | undefined,
): number | null {
  switch (item.type) {
    case 'single':
      return typeof answer === 'number' && key.answerIndexes.includes(answer) ? item.points : 0;
    case 'multiple': {
      const optionCount = getItemOptions(item, group).length;
      const credit = getMultipleChoiceCredit(getSelectedIndexes(answer), key.answerIndexes, optionCount);
      return credit === 1 ? item.points : roundPoints(item.points * credit);
    }
    case 'fillIn':
      return isAnswered(answer) && isTypedAnswerAccepted(getTypedText(answer), key.acceptedAnswers)
        ? item.points
        : 0;
    case 'translation':
    case 'essay':
      return isAnswered(getTypedText(answer)) ? null : 0;
  }
}
