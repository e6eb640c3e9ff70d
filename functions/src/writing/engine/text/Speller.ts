import type { LanguageModel } from '../model/LanguageModel';
import type { Lexicon } from '../model/Lexicon';
import type { Dictionary } from '../model/loadDictionary';
import { EXTRA_WORDS } from './extraWords';
import { capitalize, isCapitalized } from './letterCase';
import { computeSpellingCost } from './spellingCost';
import { tokenize, type Lexeme } from './tokenize';
import { createWordSet } from './wordClasses';

const CONTRACTIONS = createWordSet(
  `don't doesn't didn't isn't aren't wasn't weren't haven't hasn't couldn't wouldn't shouldn't you're they're`,
);
const MIN_CANDIDATE_COUNT = 3;
const MAX_WORD_LENGTH = 20;
const MAX_NEIGHBOR_COST = 1.05;
const SUFFIX_CHANGE_COST = 0.5;
const SPLIT_COST = 1.1;
const MIN_SPLIT_COUNT = 5;
/** Log probability per unit of spelling cost. */
const COST_WEIGHT = 7.5;

interface Candidate {
  word: string;
  cost: number;
}

function createLetterMask(word: string): number {
  return [...word].reduce((mask, letter) => mask | (1 << (letter.charCodeAt(0) - 97)), 0);
}

function hasAtMostBits(mask: number, maxBitCount: number): boolean {
  let rest = mask;
  for (let bitCount = 0; bitCount < maxBitCount; bitCount += 1) rest &= rest - 1;
  return rest === 0;
}

/** Ranks corrections of unknown words by spelling cost and by their fit in the sentence. */
export class Speller {
  private readonly wordsByLength: { word: string; letterMask: number }[][] = [];

  constructor(
    private readonly dictionary: Dictionary,
    private readonly lexicon: Lexicon,
    private readonly languageModel: LanguageModel,
  ) {
    for (const [word, { count }] of lexicon.entries) {
      if (count < MIN_CANDIDATE_COUNT || !/^[a-z]+$/.test(word)) continue;
      (this.wordsByLength[word.length] ??= []).push({ word, letterMask: createLetterMask(word) });
    }
  }

  isKnown(word: string): boolean {
    return (
      this.lexicon.entries.has(word) ||
      EXTRA_WORDS.has(word) ||
      this.dictionary.correct(word) ||
      this.dictionary.correct(capitalize(word))
    );
  }

  /** The intended word for `lexemes[index]`, or null when it is correct, a name or beyond repair. */
  findCorrection(lexemes: readonly Lexeme[], index: number): string | null {
    const lexeme = lexemes[index];
    if (!lexeme || !/^[A-Za-z][a-z]+$/.test(lexeme.text) || lexeme.text.length > MAX_WORD_LENGTH) return null;
    if (lexeme.isClitic || this.isKnown(lexeme.word) || this.isDerived(lexeme.word)) return null;
    const mayBeName = isCapitalized(lexeme.text);
    if (mayBeName && (index > 0 || this.startsWithName(lexeme, lexemes[1]))) return null;

    const words = lexemes.map(({ word }) => word);
    const maxCost = Math.min(0.6 + lexeme.word.length * (mayBeName ? 0.13 : 0.22), 2.8);
    const [best] = this.listCandidates(lexeme.word, maxCost)
      .filter((candidate) => this.isPlausible(candidate, mayBeName))
      .map(({ word, cost }) => ({
        word,
        score:
          this.languageModel.scoreReplacement(
            words,
            index,
            index + 1,
            tokenize(word).map((part) => part.word),
          ) -
          cost * COST_WEIGHT,
      }))
      .sort((first, second) => second.score - first.score);
    return best?.word ?? null;
  }

  /** The common words that are one slip away from `word`. */
  listNeighbors(word: string): string[] {
    return this.listCandidates(word, MAX_NEIGHBOR_COST)
      .map((candidate) => candidate.word)
      .filter((neighbor) => neighbor !== word);
  }

  /** A short unknown first word is taken for a name when a verb or another capital follows it. */
  private startsWithName({ word }: Lexeme, next: Lexeme | undefined): boolean {
    if (word.length < 5 || /^[A-Z][a-z]/.test(next?.text ?? '')) return true;
    const verbShare =
      this.lexicon.getTagShare(next?.word ?? '', 'VERB') + this.lexicon.getTagShare(next?.word ?? '', 'AUX');
    return word.length < 8 && (verbShare > 0.3 || next?.word === "'s" || next?.word === 'and');
  }

  /** Whether `word` is a known word with a productive prefix, such as "unstaffed". */
  private isDerived(word: string): boolean {
    const base = word.replace(/^(non|anti|multi|micro|semi|super|over|under)|^un(?=.+ed$)/, '');
    return base !== word && base.length >= 4 && this.lexicon.entries.has(base);
  }

  /** The further a candidate is from what was typed, the more common it has to be. */
  private isPlausible({ word, cost }: Candidate, mayBeName: boolean): boolean {
    if (CONTRACTIONS.has(word)) return cost <= MAX_NEIGHBOR_COST + 0.3;
    if (word.includes(' ')) return !mayBeName || /^(a|in|of|at|for) /.test(word);
    const count = this.lexicon.getCount(word);
    if (this.lexicon.getTagShare(word, 'PROPN') > 0.7) return cost <= 1.1 && count >= 80 && word.length >= 6;
    return count >= (mayBeName ? 40 : MIN_CANDIDATE_COUNT) * Math.max(1, cost) ** 3;
  }

  private listCandidates(misspelling: string, maxCost: number): Candidate[] {
    const letterMask = createLetterMask(misspelling);
    // One edit changes at most two letters of the set that a word uses, and two such edits cost at least 1.4.
    const maxChangedLetterCount = maxCost < 1.4 ? 2 : 4;
    const ending = misspelling.slice(-2);
    const suffix = /(?<=.{4})(d|s|ing|ly)$/.exec(misspelling)?.[0];
    const candidates: Candidate[] = [];
    for (const words of this.wordsByLength.slice(
      Math.max(1, misspelling.length - 2),
      misspelling.length + 4,
    )) {
      for (const { word, letterMask: candidateMask } of words ?? []) {
        if (!hasAtMostBits(letterMask ^ candidateMask, maxChangedLetterCount)) continue;
        const sharesAnEnd =
          word[0] === misspelling[0] ||
          word[0] === misspelling[1] ||
          word[1] === misspelling[1] ||
          word.endsWith(ending);
        if (!sharesAnEnd) continue;
        // A writer who typed an ending such as -ed meant a word with that ending.
        const suffixCost = suffix && !word.endsWith(suffix) ? SUFFIX_CHANGE_COST : 0;
        const cost = computeSpellingCost(misspelling, word, maxCost) + suffixCost;
        if (cost <= maxCost) candidates.push({ word, cost });
      }
    }
    for (const word of CONTRACTIONS) {
      if (word[0] === misspelling[0])
        candidates.push({ word, cost: computeSpellingCost(misspelling, word.replace("'", ''), maxCost) });
    }
    for (let splitIndex = 1; splitIndex < misspelling.length - 1; splitIndex += 1) {
      const parts = [misspelling.slice(0, splitIndex), misspelling.slice(splitIndex)];
      const isPhrase =
        parts.every((part) => this.lexicon.entries.has(part)) &&
        this.languageModel.getCount(...parts) >= MIN_SPLIT_COUNT;
      if (isPhrase) candidates.push({ word: parts.join(' '), cost: SPLIT_COST });
    }
    return candidates.filter(({ cost }) => cost <= maxCost);
  }
}
