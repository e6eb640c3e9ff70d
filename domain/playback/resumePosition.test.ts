import { getStartPositionSec } from './resumePosition';

test('resumes at the saved position', () => {
  expect(getStartPositionSec(undefined, 40, 100)).toBe(40);
});

test('starts over when the saved position is at the end', () => {
  expect(getStartPositionSec(undefined, 99, 100)).toBe(0);
});

test('prefers the position of a link', () => {
  expect(getStartPositionSec(0, 40, 100)).toBe(0);
});

test.each([-1, 100, NaN])('ignores the link position %d, which is outside the video', (requestedSec) => {
  expect(getStartPositionSec(requestedSec, 40, 100)).toBe(40);
});
