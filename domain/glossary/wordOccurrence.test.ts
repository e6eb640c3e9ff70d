import { createGlossaryIndex } from './glossaryIndex';
import { listWords, selectDistinctTerms } from './wordOccurrence';

const glossaryIndex = createGlossaryIndex([
  { term: 'lantern', kk: null, partOfSpeech: 'noun', zh: '天燈', forms: [], audioKey: null },
]);

function listDistinctTexts(en: string): string[] {
  const words = listWords(en, glossaryIndex, () => ({ en, zh: null }));
  return selectDistinctTerms(words).map(({ text }) => text);
}

test('the forms of one term are listed once', () => {
  expect(listDistinctTexts('Lanterns glow, lantern Glow.')).toEqual(['Lanterns', 'glow']);
});

test('function words are listed last', () => {
  expect(listDistinctTexts('The lantern is red.')).toEqual(['lantern', 'red', 'The', 'is']);
});
