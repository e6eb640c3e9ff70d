import fc from 'fast-check';

import { findMissingWords } from './findMissingWords';
import type { GlossaryEntry, PartOfSpeech } from './glossaryEntry';
import { createGlossaryIndex } from './glossaryIndex';
import { segmentText } from './segmentText';

function createEntry(term: string, partOfSpeech: PartOfSpeech, forms: string[] = []): GlossaryEntry {
  return { term, partOfSpeech, forms, kk: null, zh: '意思', audioKey: null };
}

function listMatchedTerms(text: string, entries: GlossaryEntry[]) {
  const words = segmentText(text, createGlossaryIndex(entries)).filter((segment) => segment.isWord);
  return words.map((segment) => segment.entry?.term ?? null);
}

describe('segmentText', () => {
  it.each<[string, string, PartOfSpeech]>([
    ['lanterns', 'lantern', 'noun'],
    ['cities', 'city', 'noun'],
    ['children’s', 'child', 'noun'],
    ['fishermen', 'fisherman', 'noun'],
    ['stopped', 'stop', 'verb'],
    ['making', 'make', 'verb'],
    ['lying', 'lie', 'verb'],
    ['visited', 'visit', 'verb'],
    ['Went', 'go', 'verb'],
    ['happiest', 'happy', 'adjective'],
    ['caught on', 'catch on', 'phrase'],
    ['night markets', 'night market', 'phrase'],
    ['made up her mind', 'make up one’s mind', 'phrase'],
    ['is good at', 'be good at', 'phrase'],
    ['well known', 'well-known', 'adjective'],
    ['o’clock', "o'clock", 'adverb'],
    ['ａｐｐｌｅ', 'apple', 'noun'],
    ['café', 'cafe', 'noun'],
  ])('finds "%s" under "%s"', (text, term, partOfSpeech) => {
    expect(listMatchedTerms(text, [createEntry(term, partOfSpeech)])).toEqual([term]);
  });

  it.each<[string, string, PartOfSpeech]>([
    ['news', 'new', 'adjective'],
    ['hoped', 'hop', 'verb'],
    ['seed', 'see', 'verb'],
    ['teacher', 'teach', 'verb'],
  ])('does not take "%s" for a form of "%s"', (text, term, partOfSpeech) => {
    expect(listMatchedTerms(text, [createEntry(term, partOfSpeech)])).toEqual([null]);
  });

  it('finds a form that the entry lists', () => {
    expect(listMatchedTerms('cacti', [createEntry('cactus', 'noun', ['cacti'])])).toEqual(['cactus']);
  });

  it('prefers the longest phrase', () => {
    const entries = [
      createEntry('look', 'verb'),
      createEntry('look up', 'phrase'),
      createEntry('look up to', 'phrase'),
    ];
    expect(listMatchedTerms('looked up to', entries)).toEqual(['look up to']);
  });

  it('does not join a phrase across punctuation', () => {
    expect(listMatchedTerms('catch. On', [createEntry('catch on', 'phrase')])).toEqual([null, 'on']);
  });

  it('prefers a term to an inflection of another term', () => {
    const entries = [createEntry('build', 'verb'), createEntry('building', 'noun')];
    expect(listMatchedTerms('building', entries)).toEqual(['building']);
  });

  it('tells a name from the function word with its spelling', () => {
    expect(listMatchedTerms('US, us', [createEntry('US', 'name')])).toEqual(['US', 'us']);
  });

  it('knows function words and their contractions without a glossary', () => {
    expect(listMatchedTerms('They’ve the don’t', [])).toEqual(['they', 'the', "don't"]);
  });

  it('returns segments that concatenate to the text', () => {
    const index = createGlossaryIndex([createEntry('catch on', 'phrase')]);
    const part = fc.oneof(
      fc.constantFrom('caught', 'on', ' ', '-', '’', '1980s', '夜市'),
      fc.string({ unit: 'grapheme' }),
    );
    const property = fc.property(fc.array(part), (parts) => {
      const text = parts.join('');
      expect(
        segmentText(text, index)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('findMissingWords', () => {
  it('lists each word without a meaning once, and no numerals', () => {
    const index = createGlossaryIndex([createEntry('tea', 'noun')]);
    expect(findMissingWords(['The tea of the 1980s was sweet.', 'Sweet milk!'], index)).toEqual([
      'milk',
      'sweet',
    ]);
  });
});
