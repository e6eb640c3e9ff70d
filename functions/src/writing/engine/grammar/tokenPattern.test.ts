import { WRITING_MODEL_DIRECTORY } from '@/scripts/tutor/directories';

import { loadEnglishModel } from '../model/loadEnglishModel';
import { analyzeText } from '../text/analyzeText';
import { compilePattern } from './tokenPattern';

const model = loadEnglishModel(WRITING_MODEL_DIRECTORY);

function listMarkedText(pattern: string, text: string): string[] {
  const { tokens, words } = analyzeText(text, model)[0]!;
  return compilePattern(pattern)(tokens).map(({ markStart, markEnd }) =>
    words.slice(markStart, markEnd).join(' '),
  );
}

describe('compilePattern', () => {
  it.each([
    ['a lemma in any form', '[~buy]', ['bought']],
    ['a tag', 'two [ADJ]', ['big']],
    ['a class', '[@plural]', ['apples']],
    ['a conjunction with a negation', '[ADJ&!big]', ['red']],
    ['a repeated element', 'two [ADJ*] NOUN', ['big red']],
    ['an absent optional element', '[she ADV? bought]', ['she bought']],
    ['the start of the sentence', '^ [PRON]', ['she']],
    ['the end of the sentence', '[NOUN] $', ['apples']],
    ['nothing when a word is absent', '[~sell] NUM', []],
  ])('matches %s', (_description, pattern, expected) => {
    expect(listMarkedText(pattern, 'She bought two big red apples')).toEqual(expected);
  });

  it('rejects an unknown class', () => {
    expect(() => compilePattern('@plurals')).toThrow('Unknown token class "@plurals"');
  });
});
