import fc from 'fast-check';

import { buildPaper, correctAnswers, writingSection } from '@/tests/support/examFixtures';

import type { Answers } from './answer';
import { listQuestions } from './question';
import { getPointsChange, scoreItems, totalScore } from './scoreAttempt';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const objectivePaper = buildPaper();
const itemIdArbitrary = fc.constantFrom(...Object.keys(correctAnswers));
const indexArbitrary = fc.integer({ min: -1, max: 5 });
const answersArbitrary = fc.dictionary(
  itemIdArbitrary,
  fc.oneof(indexArbitrary, fc.array(indexArbitrary, { maxLength: 6 }), fc.string(), fc.constant(null)),
);

function scoreAnswers(answers: Answers, { content, answerKey } = objectivePaper) {
  const questions = listQuestions(content, null);
  return totalScore(questions, scoreItems(questions, answerKey, answers), content.scale);
}

test('the keyed answers earn every point', () => {
  expect(scoreAnswers(correctAnswers)).toMatchObject({ points: 12, maxPoints: 12 });
});

test('unanswered items count as wrong', () => {
  expect(scoreAnswers({ q2: 1 }).scoreBySection.Reading).toMatchObject({ correct: 1, total: 4, points: 1 });
});

test.each([
  ['no error', [0, 2], 4],
  ['a missing option', [0], 2],
  ['an extra option', [0, 1, 2], 2],
  ['two errors', [0, 1], 0],
  ['four errors', [1, 3], 0],
])('a four-option multiple choice with %s earns (n − 2k) / n', (_description, answer, expectedPoints) => {
  expect(scoreAnswers({ q4: answer }).itemPoints.q4).toBe(expectedPoints);
});

test('a blank multiple choice earns nothing, although most options are then judged rightly', () => {
  const options = ['a', 'b', 'c', 'd', 'e'].map((text) => ({ text }));
  const item = {
    type: 'multiple' as const,
    stem: '?',
    points: 5,
    options,
    answerIndexes: [0],
    explanation: '解析',
  };
  const paper = buildPaper({ sections: [{ name: 'Mixed', skill: 'reading', groups: [{ items: [item] }] }] });
  expect(scoreAnswers({ q1: [] }, paper).points).toBe(0);
});

test('partial credit does not count as a correct item', () => {
  expect(scoreAnswers({ q4: [0] }).scoreBySection.Reading).toMatchObject({ correct: 0, points: 2 });
});

test('selecting every option of a single choice earns nothing', () => {
  expect(scoreAnswers({ q1: [0, 1, 2] }).points).toBe(0);
});

test('a typed answer is compared in its normalized form', () => {
  expect(scoreAnswers({ q5: ' Ｏ’clock. ' }).points).toBe(2);
});

test('written work stays out of the total until it is graded, and blank writing scores zero', () => {
  const score = scoreAnswers({ q1: 'I go by bus.' }, buildPaper({ sections: [writingSection] }));
  expect(score).toMatchObject({ itemPoints: { q1: null, q2: 0 }, points: 0, maxPoints: 6 });
});

test('any answers score between zero and the maximum', () => {
  fc.assert(
    fc.property(answersArbitrary, (answers) => {
      const { points, maxPoints } = scoreAnswers(answers);
      return points >= 0 && points <= maxPoints && maxPoints === 12;
    }),
    PROPERTY_OPTIONS,
  );
});

test('the sections add up to the total', () => {
  fc.assert(
    fc.property(answersArbitrary, (answers) => {
      const { points, scoreBySection } = scoreAnswers(answers);
      expect(Object.values(scoreBySection).reduce((sum, score) => sum + score.points, 0)).toBeCloseTo(points);
    }),
    PROPERTY_OPTIONS,
  );
});

test('correcting one answer never lowers the score', () => {
  fc.assert(
    fc.property(answersArbitrary, itemIdArbitrary, (answers, itemId) => {
      const correctedAnswers = { ...answers, [itemId]: correctAnswers[itemId]! };
      return scoreAnswers(correctedAnswers).points >= scoreAnswers(answers).points;
    }),
    PROPERTY_OPTIONS,
  );
});

test('the order and repetition of selected options do not matter', () => {
  fc.assert(
    fc.property(fc.array(indexArbitrary), (indexes) => {
      const reorderedIndexes = [...indexes].reverse().concat(indexes);
      return scoreAnswers({ q4: indexes }).points === scoreAnswers({ q4: reorderedIndexes }).points;
    }),
    PROPERTY_OPTIONS,
  );
});

test('the change since an attempt with another maximum is measured on the current maximum', () => {
  expect(getPointsChange({ points: 60, maxPoints: 100 }, { points: 36, maxPoints: 72 })).toBe(10);
});
