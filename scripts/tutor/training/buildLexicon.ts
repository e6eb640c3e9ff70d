import { Lexicon, type LexiconEntry } from '@/functions/src/writing/engine/model/Lexicon';
import { loadDictionary } from '@/functions/src/writing/engine/model/loadDictionary';
import { capitalize } from '@/functions/src/writing/engine/text/letterCase';

import type { TaggedWord } from './tagCorpus';

const MIN_WORD_COUNT = 2;

/** Whether the noun at `index` heads an object with no determiner; null when it heads no object. */
function isBareHead(sentence: TaggedWord[], index: number): boolean | null {
  if (sentence[index]?.tag !== 'NOUN' || sentence[index + 1]?.tag === 'NOUN') return null;
  const before = sentence.slice(0, index).findLast(({ tag }) => tag !== 'ADJ' && tag !== 'ADV');
  if (!before) return null;
  if (['VERB', 'AUX', 'ADP'].includes(before.tag)) return true;
  return ['DET', 'PRON', 'NUM'].includes(before.tag) ? false : null;
}

/** Counts the words of `corpus` that an American or a British dictionary accepts, most frequent first. */
export function buildLexicon(corpus: TaggedWord[][]): Lexicon {
  const entries = new Map<string, LexiconEntry>();
  for (const sentence of corpus) {
    sentence.forEach(({ kind, word, tag }, index) => {
      if (kind !== 'word' && kind !== 'punctuation') return;
      const entry = entries.get(word) ?? { count: 0, tagCounts: {}, headCount: 0, bareHeadCount: 0 };
      entries.set(word, entry);
      entry.count += 1;
      entry.tagCounts[tag] = (entry.tagCounts[tag] ?? 0) + 1;
      const isBare = isBareHead(sentence, index);
      if (isBare !== null) entry.headCount += 1;
      if (isBare) entry.bareHeadCount += 1;
    });
  }

  const dictionaries = [require.resolve('dictionary-en'), require.resolve('dictionary-en-gb')].map(
    loadDictionary,
  );
  const isAccepted = (word: string) =>
    /^(\W|'s|tv|ok)$/.test(word) ||
    dictionaries.some((dictionary) => dictionary.correct(word) || dictionary.correct(capitalize(word)));
  const acceptedEntries = [...entries]
    .filter(([word, { count }]) => count >= MIN_WORD_COUNT && isAccepted(word))
    .sort(([, first], [, second]) => second.count - first.count);
  return new Lexicon(new Map(acceptedEntries));
}
