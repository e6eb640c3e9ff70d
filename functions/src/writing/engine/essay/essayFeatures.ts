import { deviation, mean, pairs, quantile } from 'd3-array';

import { errorCategorySchema } from '@/domain/writing/writingError';

import { RULES } from '../grammar/allRules';
import type { EnglishModel } from '../model/loadEnglishModel';
import type { Sentence } from '../text/analyzeText';
import { isCapitalized } from '../text/letterCase';
import { TAGS, type Token } from '../text/Token';
import { hasTag } from '../text/tokenQueries';
import { countSentenceWords, type AnalyzedEssay } from './analyzeEssay';
import { findConnectives } from './connectives';

export type Features = Record<string, number>;

const DIVERSITY_WINDOW = 50;
const FREQUENCY_BANDS = [30, 100, 300, 1000, 3000];

function computeShare<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.filter(predicate).length / Math.max(1, items.length);
}

export function isContentWord(token: Token): boolean {
  return hasTag(token, 'NOUN', 'VERB', 'ADJ', 'ADV');
}

/** The share of the runs of `length` words that are distinct. */
export function computeDistinctShare(words: readonly Token[], length: number): number {
  const runs = words.slice(length - 1).map((_, index) =>
    words
      .slice(index, index + length)
      .map(({ word }) => word)
      .join(' '),
  );
  return runs.length === 0 ? 1 : new Set(runs).size / runs.length;
}

function measureErrors({ errors, words, sentences }: AnalyzedEssay): Features {
  const computeDensity = (count: number) => Math.sqrt(count / words.length);
  const hasError = ({ tokens }: Sentence) =>
    errors.some(
      ({ span }) => span.start >= (tokens[0]?.start ?? 0) && span.start < (tokens.at(-1)?.end ?? 0),
    );
  const countCategories = (...categories: string[]) =>
    errors.filter(({ category }) => categories.includes(category)).length;
  return {
    ...Object.fromEntries(
      errorCategorySchema.options.map((category) => [
        `errors:${category}`,
        computeDensity(countCategories(category)),
      ]),
    ),
    ...Object.fromEntries(
      RULES.map(({ id }) => [
        `rule:${id}`,
        computeDensity(errors.filter(({ ruleId }) => ruleId === id).length),
      ]),
    ),
    correctSentences: Math.sqrt(sentences.filter((sentence) => !hasError(sentence)).length),
    ruleKinds: Math.sqrt(new Set(errors.map(({ ruleId }) => ruleId)).size),
    grammarErrors: computeDensity(errors.length - countCategories('spelling', 'punctuation')),
    distinctMisspellings: computeDensity(
      new Set(words.filter(({ isRespelled }) => isRespelled).map(({ word }) => word)).size,
    ),
    sentencesWithErrors: computeShare(sentences, hasError),
  };
}

function measureVocabulary({ words }: AnalyzedEssay, { lexicon }: EnglishModel): Features {
  const lemmas = [
    ...new Set(words.filter((token) => isContentWord(token) && !token.isRespelled).map(({ lemma }) => lemma)),
  ];
  const knownLemmas = lemmas.filter((lemma) => lexicon.getCount(lemma) > 0);
  const windowStarts = words
    .map((_, index) => index)
    .filter((index) => index % 10 === 0 && index + DIVERSITY_WINDOW <= words.length);
  return {
    ...Object.fromEntries(
      FREQUENCY_BANDS.map((limit) => [
        `lemmasRarerThan:${limit}`,
        Math.sqrt(knownLemmas.filter((lemma) => lexicon.getCount(lemma) < limit).length),
      ]),
    ),
    lemmaCount: Math.sqrt(knownLemmas.length),
    lemmaFrequency: mean(knownLemmas, (lemma) => Math.log(lexicon.getCount(lemma))) ?? 0,
    longLemmas: computeShare(knownLemmas, ({ length }) => length >= 8),
    wordLength: mean(words, ({ word }) => word.length) ?? 0,
    unknownWords: Math.sqrt(computeShare(words, ({ word }) => lexicon.getCount(word) === 0)),
    diversity:
      mean(windowStarts, (start) => computeDistinctShare(words.slice(start, start + DIVERSITY_WINDOW), 1)) ??
      0,
    distinctBigrams: computeDistinctShare(words, 2),
    distinctFourGrams: computeDistinctShare(words, 4),
  };
}

function measureSyntax({ sentences, words }: AnalyzedEssay): Features {
  const lengths = sentences.map(countSentenceWords);
  const predicates = sentences.flatMap((sentence) => sentence.predicates);
  const tokens = sentences.flatMap((sentence) => sentence.tokens);
  return {
    ...Object.fromEntries(
      TAGS.map((tag) => [`tag:${tag}`, Math.sqrt(computeShare(tokens, (token) => token.tag === tag))]),
    ),
    sentenceLength: Math.log(mean(lengths) ?? 1),
    sentenceLengthSpread: Math.log1p(deviation(lengths) ?? 0),
    longSentences: computeShare(lengths, (length) => length > 40),
    shortSentences: computeShare(lengths, (length) => length < 8),
    verblessSentences: computeShare(sentences, (sentence) => sentence.predicates.length === 0),
    subordinateClauses: computeShare(predicates, ({ subordinator }) => subordinator !== null),
    subordinatorKinds: new Set(predicates.map(({ subordinator }) => subordinator)).size,
    subjectlessClauses: computeShare(predicates, ({ subject }) => subject === null),
    verbGroups: computeShare(predicates, ({ verb, mainVerb }) => verb !== mainVerb),
    clauseLength: Math.log(words.length / (predicates.length + 1)),
    distinctOpenings: new Set(sentences.map((sentence) => sentence.words[0])).size / sentences.length,
  };
}

function measureConventions({ sentences, words }: AnalyzedEssay, { lexicon }: EnglishModel): Features {
  const marks = sentences.flatMap(({ tokens }) => tokens.filter(({ word }) => word === ',' || word === '.'));
  const hasStrayCapital = (token: Token) =>
    token.index > 0 &&
    token.word !== 'i' &&
    isCapitalized(token.text) &&
    lexicon.getTagShare(token.word, 'PROPN') < 0.2;
  const countCommas = (sentence: Sentence) => sentence.words.filter((word) => word === ',').length;
  return {
    strayCapitals: Math.sqrt(computeShare(words, hasStrayCapital)),
    detachedMarks: Math.sqrt(computeShare(marks, ({ start, previous }) => start !== previous?.end)),
    unterminatedSentences: Math.sqrt(computeShare(sentences, ({ tokens }) => tokens.at(-1)?.kind === 'word')),
    sentencesWithCommas: computeShare(sentences, (sentence) => countCommas(sentence) > 0),
    runOnSentences: computeShare(
      sentences,
      (sentence) => sentence.predicates.length - countCommas(sentence) > 3,
    ),
    contractions: Math.sqrt(computeShare(words, ({ isClitic }) => isClitic)),
  };
}

function measureCohesion({ sentences, paragraphs, words }: AnalyzedEssay): Features {
  const connectives = findConnectives(sentences);
  const lemmaSets = sentences.map(
    ({ tokens }) => new Set(tokens.filter(isContentWord).map(({ lemma }) => lemma)),
  );
  return {
    wordCount: Math.log(words.length),
    sentenceCount: Math.log(sentences.length),
    paragraphCount: Math.min(paragraphs.length, 5),
    singleSentenceParagraphs: computeShare(paragraphs, ({ length }) => length === 1),
    connectivePhrases: Math.sqrt(new Set(connectives.map(({ phrase }) => phrase)).size),
    connectiveKinds: new Set(connectives.map(({ kind }) => kind)).size,
    sentenceOverlap:
      mean(pairs(lemmaSets), ([first, second]) => computeShare([...second], (lemma) => first.has(lemma))) ??
      0,
  };
}

function measureFluency(
  { contextGains, sentences }: AnalyzedEssay,
  { languageModel }: EnglishModel,
): Features {
  const bigrams = sentences.flatMap(({ words }) => pairs(words));
  const trigrams = sentences.flatMap(({ words }) =>
    words.slice(2).map((_, index) => words.slice(index, index + 3)),
  );
  // Two frequent words that never occur together are more likely an error than an original phrase.
  const isUnexpected = ([first, second]: [string, string]) =>
    languageModel.getCount(first, second) === 0 &&
    languageModel.getCount(first) * languageModel.getCount(second) > 2e7;
  return {
    contextGain: mean(contextGains) ?? 0,
    distinctCollocations: Math.sqrt(
      new Set(
        trigrams
          .filter((trigram) => languageModel.getCount(...trigram) > 0)
          .map((trigram) => trigram.join(' ')),
      ).size,
    ),
    lowContextGain: quantile(contextGains, 0.1) ?? 0,
    medianContextGain: quantile(contextGains, 0.5) ?? 0,
    contextGainSpread: deviation(contextGains) ?? 0,
    improbableWords: Math.sqrt(computeShare(contextGains, (gain) => gain < -1.5)),
    veryImprobableWords: Math.sqrt(computeShare(contextGains, (gain) => gain < -3)),
    collocations: computeShare(contextGains, (gain) => gain > 4.5),
    attestedBigrams: computeShare(bigrams, (bigram) => languageModel.getCount(...bigram) > 0),
    attestedTrigrams: computeShare(trigrams, (trigram) => languageModel.getCount(...trigram) > 0),
    unexpectedBigrams: Math.sqrt(computeShare(bigrams, isUnexpected)),
  };
}

/** Dense measurements of an essay that has at least one word. */
export function measureEssay(essay: AnalyzedEssay, model: EnglishModel): Features {
  return {
    ...measureErrors(essay),
    ...measureVocabulary(essay, model),
    ...measureSyntax(essay),
    ...measureConventions(essay, model),
    ...measureCohesion(essay),
    ...measureFluency(essay, model),
  };
}
