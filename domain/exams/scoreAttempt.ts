import type { Answers } from './answer';
import type { AttemptScore, ItemPoints } from './attempt';
import { isWritingType, type Scale } from './exam';
import type { AnswerKey, ExamItem } from './paper';
import { roundPoints, sumPoints } from './points';
import { groupQuestionsBySection, type Question } from './question';
import { estimateScaleScore } from './scale';
import { scoreItem } from './scoreItem';

export type ItemOutcome = 'correct' | 'partial' | 'wrong' | 'ungraded';

export function scoreItems(questions: Question[], answerKey: AnswerKey, answers: Answers): ItemPoints {
  return Object.fromEntries(
    questions.map((question) => {
      const itemId = question.item.id;
      const key = answerKey.items[itemId];
      if (key === undefined) throw new Error(`answerKey has no entry for itemId "${itemId}".`);
      return [itemId, scoreItem(question, key, answers[itemId])];
    }),
  );
}

export function getItemOutcome(item: ExamItem, itemPoints: ItemPoints): ItemOutcome {
  const points = itemPoints[item.id];
  if (points === null || points === undefined) return 'ungraded';
  if (points === item.points) return 'correct';
  return points > 0 ? 'partial' : 'wrong';
}

/** An objective item that earned less than its full points. */
export function isMistake(item: ExamItem, itemPoints: ItemPoints): boolean {
  return !isWritingType(item.type) && getItemOutcome(item, itemPoints) !== 'correct';
}

/**
 * Totals the points of each section and of the attempt. Ungraded items count towards neither the points
 * nor the maximum. `scale` is null for practice, since one section predicts no exam score.
 */
export function totalScore(questions: Question[], itemPoints: ItemPoints, scale: Scale | null): AttemptScore {
  const sectionScores = groupQuestionsBySection(questions).map(([section, sectionQuestions], order) => {
    const items = sectionQuestions.map((question) => question.item);
    const gradedItems = items.filter((item) => getItemOutcome(item, itemPoints) !== 'ungraded');
    return {
      name: section.name,
      order,
      skill: section.skill,
      correct: items.filter((item) => getItemOutcome(item, itemPoints) === 'correct').length,
      total: items.length,
      isGraded: gradedItems.length === items.length,
      points: sumPoints(gradedItems.map((item) => itemPoints[item.id] ?? 0)),
      maxPoints: sumPoints(gradedItems.map((item) => item.points)),
    };
  });

  return {
    scoreBySection: Object.fromEntries(sectionScores.map(({ name, ...score }) => [name, score])),
    points: sumPoints(sectionScores.map((score) => score.points)),
    maxPoints: sumPoints(sectionScores.map((score) => score.maxPoints)),
    scaleScore: scale === null ? null : estimateScaleScore(scale, sectionScores),
    itemPoints,
  };
}

interface Total {
  points: number;
  maxPoints: number;
}

/** Returns the gain in points, with `previous` rescaled in case the two maximums differ. */
export function getPointsChange(current: Total, previous: Total): number | null {
  if (current.maxPoints === 0 || previous.maxPoints === 0) return null;
  return roundPoints(current.points - (previous.points * current.maxPoints) / previous.maxPoints);
}
