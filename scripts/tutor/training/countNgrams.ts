import {
  createNgramKey,
  createWordEncoder,
  ID_RADIX,
  SENTENCE_BOUNDARY,
  type NgramTable,
} from '@/functions/src/writing/engine/model/LanguageModel';

import type { TaggedWord } from './tagCorpus';

const MIN_NGRAM_COUNT = 2;

/** Counts the unigrams, bigrams and trigrams of `corpus`. */
export function countNgrams(corpus: TaggedWord[][], vocabulary: Iterable<string>): NgramTable {
  const encodeWord = createWordEncoder(vocabulary);
  const boundaryId = encodeWord(SENTENCE_BOUNDARY);
  const occurrences = new Float64Array(corpus.reduce((total, { length }) => total + (length + 1) * 3, 0));
  let occurrenceCount = 0;
  for (const sentence of corpus) {
    let [firstId, secondId] = [boundaryId, boundaryId];
    for (const id of [...sentence.map(({ word }) => encodeWord(word)), boundaryId]) {
      occurrences[occurrenceCount++] = createNgramKey(0, 0, id);
      occurrences[occurrenceCount++] = createNgramKey(0, secondId, id);
      occurrences[occurrenceCount++] = createNgramKey(firstId, secondId, id);
      [firstId, secondId] = [secondId, id];
    }
  }
  occurrences.sort();

  const counts = new Map<number, number>();
  let runStart = 0;
  occurrences.forEach((key, index) => {
    if (occurrences[index + 1] === key) return;
    if (index + 1 - runStart >= MIN_NGRAM_COUNT) counts.set(key, index + 1 - runStart);
    runStart = index + 1;
  });

  const extensionCounts = new Map<number, number>();
  for (const [key, count] of counts) {
    const contextKey = Math.floor(key / ID_RADIX);
    extensionCounts.set(contextKey, (extensionCounts.get(contextKey) ?? 0) + count - 1);
  }
  const keys = Float64Array.from(counts.keys());
  return {
    keys,
    counts: Float64Array.from(counts.values()),
    extensionCounts: keys.map((key) => extensionCounts.get(key) ?? 0),
  };
}
