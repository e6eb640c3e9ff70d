import type { EnglishModel } from '../model/loadEnglishModel';
import { findPredicates, type Predicate } from './findPredicates';
import { splitSentences } from './splitSentences';
import type { Tag, Token } from './Token';
import { tokenize, type Lexeme } from './tokenize';
import { createWordSet, NOMINATIVE_PRONOUNS } from './wordClasses';

export interface Sentence {
  tokens: Token[];
  /** The `word` of each token, as the language model takes them. */
  words: string[];
  predicates: Predicate[];
  paragraphIndex: number;
  previous: Sentence | undefined;
  next: Sentence | undefined;
}

const PRE_VERBAL_ADVERBS = createWordSet(
  'also always never often usually really just still sometimes finally',
);
const FIRST_FULL_WIDTH_CODE = 0x3000;
const MIN_VERB_SHARE = 0.02;

/** Overrules the tagger where the grammar leaves no choice. */
function correctTag(tag: Tag, lexemes: readonly Lexeme[], index: number, model: EnglishModel): Tag {
  const getWord = (offset: number) => lexemes[index + offset]?.word ?? '';
  if (getWord(0) === "'s") {
    if (getWord(-1) === 'let') return 'PRON';
    return /^(it|he|she|that|there|here|what|who|where|how)$/.test(getWord(-1)) ? 'AUX' : tag;
  }
  const subjectOffset = PRE_VERBAL_ADVERBS.has(getWord(-1)) ? -2 : -1;
  const followsSubject =
    NOMINATIVE_PRONOUNS.has(getWord(subjectOffset)) &&
    !/^(am|is|are|was|were|not)$/.test(getWord(subjectOffset - 1));
  const canBeVerb =
    model.morphology.findVerb(getWord(0)) !== null &&
    model.lexicon.getTagShare(getWord(0), 'VERB') >= MIN_VERB_SHARE;
  return followsSubject && canBeVerb && ['NOUN', 'PROPN', 'ADP', 'SCONJ', 'INTJ'].includes(tag)
    ? 'VERB'
    : tag;
}

function createTokens(source: string, originalLexemes: Lexeme[], model: EnglishModel): Token[] {
  const lexemes = originalLexemes.map((lexeme, index) => ({
    ...lexeme,
    word: model.speller.findCorrection(originalLexemes, index) ?? lexeme.word,
  }));
  const tags = model.tagger.tagSentence(lexemes);
  const tokens = lexemes.map(({ kind, text, word, start, end, isClitic }, index): Token => {
    const tag = correctTag(tags[index] ?? 'X', lexemes, index, model);
    const isVerbal = tag === 'VERB' || tag === 'AUX';
    const verb = kind === 'word' ? model.morphology.findVerb(word === "'s" && isVerbal ? 'is' : word) : null;
    const noun = kind === 'word' ? model.morphology.findNoun(word) : null;
    const lemma = (isVerbal ? verb?.base : tag === 'NOUN' ? noun?.singular : word) ?? word;
    const isRespelled = word !== originalLexemes[index]?.word;
    return {
      kind,
      text,
      word,
      start,
      end,
      isClitic,
      index,
      tag,
      lemma,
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
  return tokens;
}

/** Splits `text` into sentences of respelled, tagged tokens, and finds each sentence's predicates. */
export function analyzeText(text: string, model: EnglishModel): Sentence[] {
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
