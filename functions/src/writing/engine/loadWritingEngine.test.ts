import fc from 'fast-check';

import { essayFeedbackSchema } from '@/domain/writing/essayGrade';
import { applyFixes, type WritingError } from '@/domain/writing/writingError';
import { MAX_ESSAY_LENGTH, MAX_TRANSLATION_LENGTH } from '@/domain/writing/writingLimits';
import { getWritingEngine } from '@/tests/support/writing/getWritingEngine';
import { FLUENT_ESSAY, WEAK_ESSAY } from '@/tests/support/writing/sampleEssays';

const engine = getWritingEngine();
const invalidInput = expect.objectContaining({ code: 'invalidInput' });
const translate = (userEn: string) =>
  engine.gradeTranslation({ sourceZh: '我喜歡茶。', references: ['I like tea.'], userEn });

describe('unusual input', () => {
  it.each(['', ' \r\n', '我喜歡英文。', '😀🎉', '<p></p>'])('has no grammar errors: %j', (text) => {
    expect(engine.checkGrammar(text)).toEqual([]);
  });

  it.each(['', '我喜歡茶。', '😀🎉'])('is refused as an essay when it has no English: %j', (text) => {
    expect(() => engine.gradeEssay({ text, prompt: '' })).toThrow(invalidInput);
  });

  it.each(['', '我喜歡茶。', '😀🎉'])('is refused as a translation when it has no English: %j', (text) => {
    expect(() => translate(text)).toThrow(invalidInput);
  });

  it('is refused past the essay length limit', () => {
    expect(() => engine.checkGrammar('a'.repeat(MAX_ESSAY_LENGTH + 1))).toThrow(invalidInput);
  });

  it('is refused past the translation length limit', () => {
    expect(() => translate('a'.repeat(MAX_TRANSLATION_LENGTH + 1))).toThrow(invalidInput);
  });

  it.each([
    ['emoji', '👨‍👩‍👧 Yesterday I go home 😀.', '👨‍👩‍👧 Yesterday I went home 😀.'],
    ['Chinese', '𠮷野家很好吃。He like it.', '𠮷野家很好吃。He likes it.'],
    ['HTML', '<p class="teh">He like tea.</p>', '<p class="teh">He likes tea.</p>'],
    ['curly quotes', '“He don’t know,” I said.', "“He doesn't know,” I said."],
    ['full-width letters', 'Ｈｅ ｌｉｋｅ tea.', 'Ｈｅ likes tea.'],
    ['a BOM and CRLF', '\uFEFFHello.\r\n\r\nHe like tea.', '\uFEFFHello.\r\n\r\nHe likes tea.'],
    ['capitals only', 'HE LIKE TEA.', 'HE LIKES TEA.'],
    ['a missing apostrophe on a wrong form', 'He dont know.', "He doesn't know."],
    ['names of object properties', 'The constructor like it.', 'The constructor likes it.'],
  ])('is corrected in place with %s', (_description, text, expected) => {
    expect(applyFixes(text, engine.checkGrammar(text))).toBe(expected);
  });
});

it('marks nothing in a correct essay', () => {
  expect(engine.checkGrammar(FLUENT_ESSAY)).toEqual([]);
});

describe('any text', () => {
  const fragments = [
    ...WEAK_ESSAY.split(' '),
    "don't",
    "I'm",
    '’s',
    '，',
    '"',
    '\n',
    '😀',
    '你好',
    '<b>',
    '2019',
    '?',
    ',',
  ];
  const textArbitrary = fc
    .array(fc.constantFrom(...fragments), { maxLength: 25, size: 'max' })
    .map((words) => `I ${words.join(' ')}`);

  function expectValidSpans(text: string, errors: WritingError[]): void {
    errors.forEach(({ span, original }, index) => {
      expect(original).not.toBe('');
      expect(text.slice(span.start, span.end)).toBe(original);
      expect(span.start).toBeGreaterThanOrEqual(errors[index - 1]?.span.end ?? 0);
    });
  }

  it('gets sorted, disjoint grammar marks that quote it', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => expectValidSpans(text, engine.checkGrammar(text))),
      { seed: 1, numRuns: 300 },
    );
  });

  it('gets sorted, disjoint translation marks that quote it', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => expectValidSpans(text, translate(text).errors)),
      { seed: 1 },
    );
  });

  it('gets essay feedback that matches the schema', () => {
    const isValid = (text: string) =>
      essayFeedbackSchema.safeParse(engine.gradeEssay({ text, prompt: '' }).feedback).success;

    fc.assert(fc.property(textArbitrary, isValid), { seed: 1 });
  });
});
