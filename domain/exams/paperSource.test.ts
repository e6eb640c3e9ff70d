import { buildPaper, paperSourceInput } from '@/tests/support/examFixtures';

import { paperSourceSchema } from './paperSource';

const options = [{ text: 'a' }, { text: 'b' }, { text: 'c' }];
const validItem = { type: 'single', stem: '?', points: 1, options, answerIndexes: [0], explanation: '解析' };

/** Returns the invalid fields of a paper with one group, relative to that group. */
function findInvalidFields(groupOverrides: object, itemOverrides: object = {}): string[] {
  const group = { items: [{ ...validItem, ...itemOverrides }], ...groupOverrides };
  const sections = [{ name: 'Section', skill: 'reading', groups: [group] }];
  const issues = paperSourceSchema.safeParse({ ...paperSourceInput, sections }).error?.issues ?? [];
  return issues.map((issue) => issue.path.slice(4).join('.'));
}

test.each([
  ['two options', { options: options.slice(1) }, 'options'],
  ['an empty option without audio', { options: [...options, { text: ' ' }] }, 'options'],
  ['no answer', { answerIndexes: [] }, 'answerIndexes'],
  ['two answers to a single choice', { answerIndexes: [0, 1] }, 'answerIndexes'],
  ['an answer beyond the options', { answerIndexes: [3] }, 'answerIndexes'],
  ['a fill-in without an accepted answer', { type: 'fillIn' }, 'acceptedAnswers'],
  ['neither a stem, a blank nor audio', { stem: '' }, 'stem'],
  ['no explanation', { explanation: '' }, 'explanation'],
])('an item with %s is invalid', (_description, itemOverrides, fieldName) => {
  expect(findInvalidFields({}, itemOverrides)).toEqual([`items.0.${fieldName}`]);
});

test.each([
  ['a blank without an item', { passage: 'One {{2}}.' }, 'passage'],
  ['audio without a transcript', { audioKey: 'content/examPapers/paper-1/a.m4a' }, 'transcript'],
])('a group with %s is invalid', (_description, groupOverrides, fieldName) => {
  expect(findInvalidFields(groupOverrides)).toEqual([fieldName]);
});

test('section names are unique, since scores are stored by name', () => {
  const [section] = paperSourceInput.sections;
  const { error } = paperSourceSchema.safeParse({ ...paperSourceInput, sections: [section, section] });
  expect(error?.issues.map((issue) => issue.path)).toEqual([['sections', 1, 'name']]);
});

test('the documents that clients can read hold no answer, explanation or transcript', () => {
  const { paper, content } = buildPaper();
  expect(JSON.stringify([paper, content])).not.toMatch(/answer|explanation|transcript|o'clock|解析/i);
});
