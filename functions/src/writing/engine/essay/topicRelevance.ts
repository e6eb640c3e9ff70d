import { rollup, sum } from 'd3-array';

import type { EnglishModel } from '../model/loadEnglishModel';
import { analyzeText } from '../text/analyzeText';
import { stemIsolatedWord, stemWord } from '../text/stemWord';
import { SYNONYM_SETS } from '../text/synonyms';
import type { Token } from '../text/Token';
import { hasTag } from '../text/tokenQueries';
import { createWordSet } from '../text/wordClasses';

/** Words with which a prompt gives instructions, as opposed to naming its topic. */
const INSTRUCTION_WORDS = createWordSet(`
  write essay paragraph composition describe explain discuss word least reason example support opinion
  agree disagree detail specific give use tell think topic statement answer include be have do`);
/** Words of a prompt that an answer need not use: a story about "a mistake" may never call it one. */
const ABSTRACT_WORDS = createWordSet(`
  mistake failure experience lesson learn change time moment event memory memorable unforgettable important life
  person people thing challenge decision feel feeling happen make teach favorite special good bad best most
  influence effect impact benefit future way idea problem day own other like want`);
const MIN_TITLE_WORD_COUNT = 4;
const MIN_SENTENCE_WORD_COUNT = 2;
const MIN_RELEVANCE = 1.5;
const RELATED_STEM_WEIGHT = 0.4;
/** The assumed share of essays that contain a stem too rare to be stored. */
export const RARE_STEM_SHARE = 0.004;

export interface TopicStatistics {
  /** For each common stem, the share of the training essays that contain it. */
  stemShares: [stem: string, share: number][];
  /** For each stem of the training titles, the stems that are typical of the essays under such a title. */
  relatedStems: [stem: string, relatedStems: string[]][];
}

export function listTopicWords(topic: string, model: EnglishModel): Token[] {
  return analyzeText(topic.toLowerCase().replaceAll('-', ' '), model).flatMap(({ tokens }) =>
    tokens.filter(isTopicWord),
  );
}

function isTopicWord(token: Token): boolean {
  return hasTag(token, 'NOUN', 'PROPN', 'VERB', 'ADJ') && !INSTRUCTION_WORDS.has(token.lemma);
}

/** True when `topic` names something concrete, and `words` use neither its words nor related ones. */
export function isOffTopic(
  topic: string,
  words: readonly Token[],
  statistics: TopicStatistics,
  model: EnglishModel,
): boolean {
  const [stemShares, relatedStems] = [new Map(statistics.stemShares), new Map(statistics.relatedStems)];
  const topicWords = listTopicWords(topic, model);
  const topicStems = topicWords.map(stemWord);
  const concreteCount = new Set(topicWords.filter(({ lemma }) => !ABSTRACT_WORDS.has(lemma)).map(stemWord))
    .size;
  // A short title is weak evidence unless its related words are known: an essay can discuss "Courage" without the word.
  const isKnownTitle = topicStems.length > 0 && topicStems.every((stem) => relatedStems.has(stem));
  const minConcreteCount = /[.?!]/.test(topic)
    ? MIN_SENTENCE_WORD_COUNT
    : isKnownTitle
      ? 0
      : MIN_TITLE_WORD_COUNT;
  if (concreteCount < minConcreteCount) return false;

  const nouns = topicWords.filter(({ tag }) => tag === 'NOUN');
  const synonyms = SYNONYM_SETS.filter((set) => nouns.some(({ lemma }) => set.includes(lemma))).flat();
  const counts = rollup(words, ({ length }) => length, stemWord);
  // A word counts for more the rarer it is in essays, and the more often this essay uses it.
  const weighStems = (stems: string[]) =>
    sum(
      new Set(stems),
      (stem) => -Math.log(stemShares.get(stem) ?? RARE_STEM_SHARE) * Math.log2(1 + (counts.get(stem) ?? 0)),
    );
  const directRelevance = weighStems([
    ...topicStems,
    ...synonyms.map((word) => stemIsolatedWord(word, model.morphology)),
  ]);
  const relatedRelevance = weighStems(topicStems.flatMap((stem) => relatedStems.get(stem) ?? []));
  return directRelevance + RELATED_STEM_WEIGHT * relatedRelevance < MIN_RELEVANCE;
}
