import { createIssue } from '@/tests/support/magazineFixtures';

import { getIssueProgress } from './issueProgress';

const { lessons } = createIssue({ id: 'a' });

function createRecord(mediaId: string, completed: boolean, updatedAt = 1) {
  return { mediaId, completed, updatedAt, positionSec: 150 };
}

it('continues with the first lesson that is not started', () => {
  expect(getIssueProgress(lessons, [createRecord('a_1', true)]).nextLesson?.lessonNumber).toBe(2);
});

it('prefers the unfinished lesson that was watched last', () => {
  const records = [createRecord('a_2', false, 1), createRecord('a_3', false, 2)];
  expect(getIssueProgress(lessons, records).nextLesson?.lessonNumber).toBe(3);
});

it('has no next lesson once all are completed', () => {
  const records = lessons.map(({ id }) => createRecord(id, true));
  expect(getIssueProgress(lessons, records)).toMatchObject({ completedCount: 3, nextLesson: null });
});

it('does not count a lesson that was removed from the issue', () => {
  expect(getIssueProgress(lessons, [createRecord('a_removed', true)]).completedCount).toBe(0);
});
