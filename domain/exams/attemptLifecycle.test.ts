import { MINUTE_MS } from '@/domain/time/duration';
import { buildAttempt, buildFinishedAttempt, buildPaper } from '@/tests/support/examFixtures';

import type { Answers } from './answer';
import { ANSWER_GRACE_MS, attemptSchema } from './attempt';
import { finishAttempt, recordLateAnswers } from './attemptLifecycle';

const DEADLINE = 10 * MINUTE_MS;

function finishAt(now: number, unsentAnswers: Answers = {}) {
  return finishAttempt(buildAttempt({ answers: { q2: 1 } }), { ...buildPaper(), unsentAnswers, now });
}

test('a mock test ends after the time limit of its paper', () => {
  expect(buildAttempt({ startedAt: 500 }).deadlineAt).toBe(DEADLINE + 500);
});

test('practice is untimed and covers one section', () => {
  expect(buildAttempt({ sectionIndex: 2 })).toMatchObject({ deadlineAt: null, itemIds: ['q6', 'q7'] });
});

test('practising a section that does not exist is invalid input', () => {
  expect(() => buildAttempt({ sectionIndex: 3 })).toThrow('no section at sectionIndex 3');
});

test.each([
  [DEADLINE - 1, 'submitted'],
  [DEADLINE, 'expired'],
])('finishing at %d ms gives status %s', (now, status) => {
  expect(finishAt(now).status).toBe(status);
});

test('unsent answers count until the end of the grace period', () => {
  expect(finishAt(DEADLINE + ANSWER_GRACE_MS, { q1: 1 })).toMatchObject({ points: 3, lateAnswers: {} });
});

test('unsent answers after the grace period are kept but not counted', () => {
  const attempt = finishAt(DEADLINE + ANSWER_GRACE_MS + 1, { q1: 1, q2: 1 });
  expect([attempt.points, attempt.lateAnswers]).toEqual([1, { q1: 1 }]);
});

test('answers to unknown items are dropped', () => {
  expect(finishAt(1, { q99: 1 }).answers).toEqual({ q2: 1 });
});

test('answers that arrive after scoring leave the score alone', () => {
  expect(recordLateAnswers(finishAt(1), { q1: 1 })).toMatchObject({ points: 1, lateAnswers: { q1: 1 } });
});

test('practice reveals the keys of its own section only', () => {
  const { answerKey } = buildFinishedAttempt({ sectionIndex: 0 });
  expect([Object.keys(answerKey!.items), answerKey!.transcripts]).toEqual([['q1'], {}]);
});

test('practice has no scale score', () => {
  expect(buildFinishedAttempt({ sectionIndex: 0 }).scaleScore).toBeNull();
});

test('a malformed stored answer reads as blank', () => {
  const attempt = attemptSchema.parse({ ...buildAttempt(), answers: { q1: { index: 1 }, q2: 1 } });
  expect(attempt.answers).toEqual({ q1: null, q2: 1 });
});
