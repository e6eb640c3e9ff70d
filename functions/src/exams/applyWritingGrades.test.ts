import type { Answers } from '@/domain/exams/answer';
import { buildFinishedAttempt, buildPaper, writingSection } from '@/tests/support/examFixtures';
import { getWritingEngine } from '@/tests/support/writing/getWritingEngine';

import { applyWritingGrades } from './applyWritingGrades';

/** q1 is a translation worth 4 points, and q2 an essay worth 6. */
function gradeAnswers(answers: Answers) {
  const documents = buildPaper({ sections: [writingSection] });
  return applyWritingGrades(
    buildFinishedAttempt({ answers }, documents),
    documents.content,
    getWritingEngine(),
  );
}

test('a correct translation adds its points to the total and the scale score', () => {
  expect(gradeAnswers({ q1: 'I take the bus to school every day.' })).toMatchObject({
    points: 4,
    maxPoints: 10,
    scaleScore: { value: 7 },
  });
});

test('a translation with one error loses an eighth of its points', () => {
  expect(gradeAnswers({ q1: 'I takes the bus to school every day.' }).itemPoints.q1).toBe(3.5);
});

test('a translation with another meaning earns nothing', () => {
  expect(gradeAnswers({ q1: 'My dog likes to swim.' }).itemPoints.q1).toBe(0);
});

test('an essay of a tenth of the minimum length earns at most a tenth of its points', () => {
  const { itemPoints } = gradeAnswers({ q2: 'My school is big, and I like my teachers and friends there.' });
  expect(itemPoints.q2).toBeGreaterThan(0);
  expect(itemPoints.q2).toBeLessThanOrEqual(0.6);
});

test('an answer without English earns nothing and does not stop the other items', () => {
  expect(gradeAnswers({ q1: 'I go to school by bus every day.', q2: '我不會寫' })).toMatchObject({
    itemPoints: { q1: 4, q2: 0 },
    writingGrades: { q2: { type: 'refused' } },
  });
});
