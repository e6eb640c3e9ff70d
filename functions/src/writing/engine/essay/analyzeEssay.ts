import { groups } from 'd3-array';

import type { WritingError } from '@/domain/writing/writingError';

import { findErrors } from '../grammar/findErrors';
import type { EnglishModel } from '../model/loadEnglishModel';
import { SENTENCE_BOUNDARY } from '../model/LanguageModel';
import { analyzeText, type Sentence } from '../text/analyzeText';
import type { Token } from '../text/Token';

export interface AnalyzedEssay {
  sentences: Sentence[];
  paragraphs: Sentence[][];
  /** The word tokens, without numbers, punctuation and foreign text. */
  words: Token[];
  errors: WritingError[];
  /** For each token, how much its two preceding tokens raise its log probability. */
  contextGains: number[];
}

export function countSentenceWords({ tokens }: Sentence): number {
  return tokens.filter(({ kind, isClitic }) => (kind === 'word' || kind === 'number') && !isClitic).length;
}

function listContextGains({ words }: Sentence, { languageModel }: EnglishModel): number[] {
  return languageModel
    .listLogProbabilities([SENTENCE_BOUNDARY, SENTENCE_BOUNDARY, ...words])
    .map(
      (logProbability, index) => logProbability - languageModel.getUnigramLogProbability(words[index] ?? ''),
    );
}

export function analyzeEssay(text: string, model: EnglishModel): AnalyzedEssay {
  const allSentences = analyzeText(text, model);
  const sentences = allSentences.filter((sentence) => countSentenceWords(sentence) > 0);
  return {
    sentences,
    paragraphs: groups(sentences, ({ paragraphIndex }) => paragraphIndex).map(([, paragraph]) => paragraph),
    words: sentences.flatMap(({ tokens }) => tokens.filter(({ kind }) => kind === 'word')),
    errors: findErrors(text, allSentences, model),
    contextGains: sentences.flatMap((sentence) => listContextGains(sentence, model)),
  };
}
