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
const MIN_TITLE_WORD_COUNT = 3;
const MIN_SENTENCE_WORD_COUNT = 2;
const MIN_RELEVANCE = 1.5;
/** The assumed share of essays that contain a stem too rare to be stored. */
export const RARE_STEM_SHARE = 0.004;

function isTopicWord(token: Token): boolean {
  return hasTag(token, 'NOUN', 'PROPN', 'VERB', 'ADJ') && !INSTRUCTION_WORDS.has(token.lemma);
}

/** True when `topic` names something concrete, and `words` use neither its words nor their synonyms. */
export function isOffTopic(
  topic: string,
  words: readonly Token[],
  stemShares: ReadonlyMap<string, number>,
  model: EnglishModel,
): boolean {
  const sentences = analyzeText(topic.toLowerCase().replaceAll('-', ' '), model);
  const topicWords = sentences.flatMap(({ tokens }) => tokens.filter(isTopicWord));
  const concreteCount = new Set(topicWords.filter(({ lemma }) => !ABSTRACT_WORDS.has(lemma)).map(stemWord))
    .size;
  // A short title is weak evidence: an essay can discuss "Individuality" without the word.
  if (concreteCount < (/[.?!]/.test(topic) ? MIN_SENTENCE_WORD_COUNT : MIN_TITLE_WORD_COUNT)) return false;

  const nouns = topicWords.filter(({ tag }) => tag === 'NOUN');
  const synonyms = SYNONYM_SETS.filter((set) => nouns.some(({ lemma }) => set.includes(lemma))).flat();
  const stems = new Set([
    ...topicWords.map(stemWord),
    ...synonyms.map((word) => stemIsolatedWord(word, model.morphology)),
  ]);
  const counts = rollup(words, ({ length }) => length, stemWord);
  // A word counts for more the rarer it is in essays, and the more often this essay uses it.
  const relevance = sum(
    stems,
    (stem) => -Math.log(stemShares.get(stem) ?? RARE_STEM_SHARE) * Math.log2(1 + (counts.get(stem) ?? 0)),
  );
  return relevance < MIN_RELEVANCE;
}
