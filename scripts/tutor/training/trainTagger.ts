import { shuffler } from 'd3-array';
import { randomLcg } from 'd3-random';

import type { Lexicon } from '@/functions/src/writing/engine/model/Lexicon';
import { Tagger, type TaggerWeights } from '@/functions/src/writing/engine/model/Tagger';
import { Morphology } from '@/functions/src/writing/engine/text/Morphology';
import { TAGS } from '@/functions/src/writing/engine/text/Token';
import { ARTICLES } from '@/functions/src/writing/engine/text/wordClasses';

import type { TaggedWord } from './tagCorpus';

const SENTENCE_COUNT = 330_000;
const CORRUPTED_SENTENCE_SHARE = 0.5;
/** Averaged weights are stored as integers in tenths. A feature whose weights are all smaller is dropped. */
const MIN_STORED_WEIGHT = 9;

/**
 * Adds learners' errors to `sentence` and keeps the tags of the correct words, so that the tagger learns
 * that "travel" is the verb of "my family travel to Hualien".
 */
function corruptSentence(sentence: TaggedWord[], morphology: Morphology, random: () => number): TaggedWord[] {
  return sentence.flatMap((taggedWord, index) => {
    const { word, tag } = taggedWord;
    const replaceWord = (replacement: string) => ({ ...taggedWord, text: replacement, word: replacement });
    const verb = tag === 'VERB' ? morphology.findVerb(word) : null;
    const noun = tag === 'NOUN' ? morphology.findNoun(word) : null;
    const followsSubject = ['NOUN', 'PROPN', 'PRON', 'ADV', 'CCONJ'].includes(sentence[index - 1]?.tag ?? '');
    if (verb && followsSubject && word !== verb.gerund && random() < 0.7) {
      return replaceWord(random() < 0.7 ? verb.base : verb.thirdPerson);
    }
    if (verb && random() < 0.05) return replaceWord(verb.base);
    if (noun?.isPlural && random() < 0.2) return replaceWord(noun.singular);
    return ARTICLES.has(word) && index > 0 && random() < 0.15 ? [] : taggedWord;
  });
}

/** Trains an averaged perceptron in one pass over a seeded sample of `corpus`. */
export function trainTagger(corpus: TaggedWord[][], lexicon: Lexicon): TaggerWeights {
  const random = randomLcg(1);
  const morphology = new Morphology(lexicon);
  const weights: TaggerWeights = new Map();
  const stepWeightedUpdates: TaggerWeights = new Map();
  const tagger = new Tagger(lexicon, weights);
  let step = 0;

  const addWeight = (table: TaggerWeights, feature: string, tagIndex: number, amount: number) => {
    const row = table.get(feature) ?? TAGS.map(() => 0);
    row[tagIndex] = (row[tagIndex] ?? 0) + amount;
    table.set(feature, row);
  };

  for (const original of shuffler(random)([...corpus]).slice(0, SENTENCE_COUNT)) {
    const sentence =
      random() < CORRUPTED_SENTENCE_SHARE ? corruptSentence(original, morphology, random) : original;
    tagger.tagSentence(sentence, (index, features, predictedTag) => {
      step += 1;
      const expectedTag = sentence[index]?.tag ?? predictedTag;
      if (expectedTag === predictedTag) return;
      for (const feature of features) {
        for (const [tag, amount] of [
          [expectedTag, 1],
          [predictedTag, -1],
        ] as const) {
          addWeight(weights, feature, TAGS.indexOf(tag), amount);
          addWeight(stepWeightedUpdates, feature, TAGS.indexOf(tag), amount * step);
        }
      }
    });
  }

  const averagedWeights = [...weights].map(([feature, row]): [string, number[]] => [
    feature,
    row.map((weight, tagIndex) =>
      Math.round(10 * (weight - (stepWeightedUpdates.get(feature)?.[tagIndex] ?? 0) / step)),
    ),
  ]);
  return new Map(
    averagedWeights.filter(([, row]) => row.some((weight) => Math.abs(weight) >= MIN_STORED_WEIGHT)),
  );
}
