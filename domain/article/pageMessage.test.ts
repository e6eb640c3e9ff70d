import { parsePageMessage } from './pageMessage';

test('keeps only the known fields of a message', () => {
  const data = JSON.stringify({ type: 'openLesson', pageIndex: 2, lessonId: 'other' });
  expect(parsePageMessage(data)).toEqual({ type: 'openLesson', pageIndex: 2 });
});

test.each([
  ['a value that is not a string', { type: 'ready' }],
  ['text that is not JSON', 'ready'],
  ['null', 'null'],
  ['an unknown type', '{"type":"signOut"}'],
  ['a missing index', '{"type":"openPage"}'],
  ['a negative index', '{"type":"openPage","pageIndex":-1}'],
  ['a fractional index', '{"type":"openPage","pageIndex":1.5}'],
  ['a property name as an index', '{"type":"openPage","pageIndex":"length"}'],
])('rejects %s', (_description, data) => {
  expect(parsePageMessage(data)).toBeNull();
});
