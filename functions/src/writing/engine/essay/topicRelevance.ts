import { max, rollup, sum } from 'd3-array';

import type { EnglishModel } from '../model/loadEnglishModel';
import { computeCosine } from '../model/stemVectors';
import { analyzeText } from '../text/analyzeText';
import { stemIsolatedWord, stemWord } from '../text/stemWord';
import { SYNONYM_SETS } from '../text/synonyms';
import type { Token } from '../text/Token';
import { hasTag, isNoun } from '../text/tokenQueries';
import { createWordSet } from '../text/wordClasses';

/** Words with which a prompt gives instructions, as opposed to naming its topic. */
const INSTRUCTION_WORDS = createWordSet(`
  write essay paragraph composition describe explain discuss word least reason example support opinion
  agree disagree detail specific give use tell think topic statement answer include be have do`);
/** Words of a prompt that an answer need not use: a story about "a mistake" may never call it one. */
const ABSTRACT_WORDS = createWordSet(`
  mistake failure experience lesson learn change time moment event memory memorable unforgettable important life
  person people thing challenge decision feel feeling happen make teach favorite special good bad best most
  influence effect impact benefit future way idea problem day own other like want hobby habit advice result
  something someone first second accomplishment`);
const MIN_TITLE_WORD_COUNT = 4;
const MIN_SENTENCE_WORD_COUNT = 2;
const MIN_TITLE_USE = 1;
const MIN_SENTENCE_USE = 1.5;
/** Among a prompt's many keywords, any essay uses one or two by chance. */
const MIN_KEYWORD_USE = 5;
const MIN_CLOSENESS = 0.07;
/** Unrelated stems reach this cosine by chance. */
const CHANCE_COSINE = 0.4;
/** A topic stem with at least this rarity counts in full. */
const FULL_RARITY = 3;
const RELATED_STEM_WEIGHT = 0.4;
/** The assumed share of essays that contain a stem too rare to be stored. */
export const RARE_STEM_SHARE = 0.004;

export interface TopicStatistics {
  /** For each common stem, the share of the training essays that contain it. */
  stemShares: [stem: string, share: number][];
  /** For each stem of the training titles, the stems that are typical of the essays under such a title. */
  relatedStems: [stem: string, relatedStems: string[]][];
}

export interface Topic {
  /** Empty for a free topic. */
  prompt: string;
  keywords: readonly string[];
}

/** The negative logarithm of the share of essays that contain a stem. */
type RarityLookup = (stem: string) => number;

export function listTopicWords(topic: string, model: EnglishModel): Token[] {
  return analyzeText(topic.toLowerCase().replaceAll('-', ' '), model).flatMap(({ tokens }) =>
    tokens.filter(isTopicWord),
  );
}

function isTopicWord(token: Token): boolean {
  return hasTag(token, 'NOUN', 'PROPN', 'VERB', 'ADJ') && !INSTRUCTION_WORDS.has(token.lemma);
}

function isSentence(prompt: string): boolean {
  return /[.?!]/.test(prompt);
}

function countConcreteStems(words: Token[]): number {
  return new Set(words.filter(({ lemma }) => !ABSTRACT_WORDS.has(lemma)).map(stemWord)).size;
}

function countStems(words: readonly Token[]): Map<string, number> {
  return rollup(words, ({ length }) => length, stemWord);
}

/** Whether every answer has to stay near the words of the topic. Anything can be "a hobby" or "a mistake". */
function isSpecific(
  { prompt, keywords }: Topic,
  promptWords: Token[],
  relatedStems: Map<string, string[]>,
): boolean {
  if (keywords.length > 0)
    return promptWords.length === 0 || countConcreteStems(promptWords.filter(isNoun)) > 0;
  if (isSentence(prompt)) return countConcreteStems(promptWords) >= MIN_SENTENCE_WORD_COUNT;
  // A short title is weak evidence unless its related words are known: an essay can discuss "Courage" without the word.
  const isKnownTitle = promptWords.every((word) => relatedStems.has(stemWord(word)));
  return countConcreteStems(promptWords) >= (isKnownTitle ? 1 : MIN_TITLE_WORD_COUNT);
}

/** A stem counts for more the rarer it is in essays, and the more often this essay uses it. */
function measureUse(stems: string[], counts: Map<string, number>, getRarity: RarityLookup): number {
  return sum(new Set(stems), (stem) => getRarity(stem) * Math.log2(1 + (counts.get(stem) ?? 0)));
}

/** How close the essay's content words are to their nearest topic word, from 0 to 1: "tofu" is close to "food". */
function measureCloseness(
  topicStems: string[],
  words: readonly Token[],
  getRarity: RarityLookup,
  { stemVectors }: EnglishModel,
): number {
  const topicVectors = [...new Set(topicStems)].flatMap((stem) => {
    const vector = stemVectors.get(stem);
    return vector ? { vector, weight: Math.min(1, getRarity(stem) / FULL_RARITY) } : [];
  });
  const counts = countStems(words.filter((word) => hasTag(word, 'NOUN', 'PROPN', 'VERB', 'ADJ')));
  const stems = [...counts].flatMap(([stem, count]) => {
    const vector = stemVectors.get(stem);
    if (!vector) return [];
    const closeness = max(
      topicVectors,
      (topic) => (topic.weight * (computeCosine(vector, topic.vector) - CHANCE_COSINE)) / (1 - CHANCE_COSINE),
    );
    return { closeness: Math.max(0, closeness ?? 0), weight: getRarity(stem) * (1 + Math.log(count)) };
  });
  return (
    sum(stems, ({ closeness, weight }) => closeness * weight) /
    Math.max(
      1,
      sum(stems, ({ weight }) => weight),
    )
  );
}

/** True when `topic` is specific, and `words` neither use its words nor come close to them in meaning. */
export function isOffTopic(
  topic: Topic,
  words: readonly Token[],
  statistics: TopicStatistics,
  model: EnglishModel,
): boolean {
  const [stemShares, relatedStems] = [new Map(statistics.stemShares), new Map(statistics.relatedStems)];
  const promptWords = listTopicWords(topic.prompt, model);
  if (!isSpecific(topic, promptWords, relatedStems)) return false;

  const getRarity = (stem: string) => -Math.log(stemShares.get(stem) ?? RARE_STEM_SHARE);
  const topicWords = [...promptWords, ...listTopicWords(topic.keywords.join('. '), model)];
  const topicStems = topicWords.map(stemWord);
  const synonymStems = SYNONYM_SETS.filter((set) =>
    topicWords.some(({ tag, lemma }) => tag === 'NOUN' && set.includes(lemma)),
  )
    .flat()
    .map((word) => stemIsolatedWord(word, model.morphology));
  const counts = countStems(words);
  const directUse = measureUse([...topicStems, ...synonymStems], counts, getRarity);
  const relatedUse = measureUse(
    topicStems.flatMap((stem) => relatedStems.get(stem) ?? []),
    counts,
    getRarity,
  );
  // Keywords replace the learned related words: together they would cover almost any essay.
  const usesTopicWords =
    topic.keywords.length > 0
      ? directUse >= MIN_KEYWORD_USE
      : directUse + RELATED_STEM_WEIGHT * relatedUse >=
        (isSentence(topic.prompt) ? MIN_SENTENCE_USE : MIN_TITLE_USE);
  return !usesTopicWords && measureCloseness(topicStems, words, getRarity, model) < MIN_CLOSENESS;
}
