import type { AnalysisModel } from '../model/loadEnglishModel';
import { correctTags } from './correctTags';
import { findPredicates, type Predicate } from './findPredicates';
import { splitSentences } from './splitSentences';
import type { Token } from './Token';
import { tokenize, type Lexeme } from './tokenize';

export interface Sentence {
  tokens: Token[];
  /** The `word` of each token, as the language model takes them. */
  words: string[];
  predicates: Predicate[];
  paragraphIndex: number;
  previous: Sentence | undefined;
  next: Sentence | undefined;
}

const FIRST_FULL_WIDTH_CODE = 0x3000;

function createTokens(source: string, originalLexemes: Lexeme[], model: AnalysisModel): Token[] {
  const lexemes = originalLexemes.map((lexeme, index) => ({
    ...lexeme,
    word: model.speller.findCorrection(originalLexemes, index) ?? lexeme.word,
  }));
  const tags = model.tagger.tagSentence(lexemes);
  const tokens = lexemes.map(({ kind, text, word, start, end, isClitic }, index): Token => {
    const verb = kind === 'word' ? model.morphology.findVerb(word === "'s" ? 'is' : word) : null;
    const noun = kind === 'word' ? model.morphology.findNoun(word) : null;
    const isRespelled = word !== originalLexemes[index]?.word;
    return {
      kind,
      text,
      word,
      start,
      end,
      isClitic,
      index,
      tag: tags[index] ?? 'X',
      lemma: word,
      verb,
      noun,
      isRespelled,
      isFullWidth: source.charCodeAt(start) >= FIRST_FULL_WIDTH_CODE,
      isQuoted: false,
      previous: undefined,
      next: undefined,
    };
  });
  for (const token of tokens) {
    token.previous = tokens[token.index - 1];
    token.next = tokens[token.index + 1];
  }
  correctTags(tokens, model.lexicon);
  return tokens;
}

/** Splits `text` into sentences of respelled, tagged tokens, and finds each sentence's predicates. */
export function analyzeText(text: string, model: AnalysisModel): Sentence[] {
  const sentences: Sentence[] = [];
  let isQuoted = false;
  for (const { lexemes, paragraphIndex } of splitSentences(text, tokenize(text))) {
    const previous = sentences.at(-1);
    const tokens = createTokens(text, lexemes, model);
    if (previous?.paragraphIndex !== paragraphIndex) isQuoted = false;
    for (const token of tokens) {
      if (token.word === '"') isQuoted = !isQuoted;
      token.isQuoted = isQuoted;
    }
    const words = tokens.map(({ word }) => word);
    const sentence = {
      tokens,
      words,
      predicates: findPredicates(tokens),
      paragraphIndex,
      previous,
      next: undefined,
    };
    if (previous) previous.next = sentence;
    sentences.push(sentence);
  }
  return sentences;
}
