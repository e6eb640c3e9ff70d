import type { LanguageModel } from '../model/LanguageModel';
import type { Lexicon } from '../model/Lexicon';
import type { Dictionary } from '../model/loadDictionary';
import { EXTRA_WORDS } from './extraWords';
import { capitalize, isCapitalized } from './letterCase';
import { MAX_WORD_LENGTH, SpellingIndex, type SpellingCandidate } from './SpellingIndex';
import type { Lexeme } from './tokenize';

/** Contractions by their letters. */
const CONTRACTIONS = new Map(
  `don't doesn't didn't isn't aren't wasn't weren't haven't hasn't couldn't wouldn't shouldn't you're they're`
    .split(' ')
    .map((contraction) => [contraction.replace("'", ''), contraction]),
);
const MIN_CANDIDATE_COUNT = 3;
const MAX_NEIGHBOR_COST = 1.05;
/** Few words are this close, so they are searched first. A frequent word among them ends the search. */
const NEAR_COST = 1.5;
const MIN_DECISIVE_COUNT = 30;
const SUFFIX_CHANGE_COST = 0.5;
/** Endings that learners attach without the spelling change that they need: "babys", "worring". */
const SUFFIX_REPAIRS: [pattern: RegExp, replacement: string][] = [
  [/ye?s$/, 'ies'],
  [/yed$/, 'ied'],
  [/(?<=[^aeiou])i?ing$/, 'ying'],
  [/(?<=ch|sh|x)s$/, 'es'],
  [/fs$/, 'ves'],
  [/eing$/, 'ing'],
];
const SUFFIX_REPAIR_COST = 0.4;
/** Never offered as a correction. */
const OFFENSIVE_WORD_PATTERN =
  /^(ass|bitch|cock|cunt|dick|fuck|nigg|piss|porn|shit|slut|whore)(e?s|ed|ers?|ing|ty|y)?$/;
const SPLIT_COST = 1.1;
const MIN_SPLIT_COUNT = 5;
/** Log probability per unit of spelling cost. */
const COST_WEIGHT = 7.5;

/** Ranks corrections of unknown words by spelling cost and by their fit in the sentence. */
export class Speller {
  private readonly index: SpellingIndex;

  constructor(
    private readonly dictionary: Dictionary,
    private readonly lexicon: Lexicon,
    private readonly languageModel: LanguageModel,
  ) {
    const commonWords = [...lexicon.entries.keys()].filter(
      (word) =>
        lexicon.getCount(word) >= MIN_CANDIDATE_COUNT &&
        /^[a-z]+$/.test(word) &&
        !OFFENSIVE_WORD_PATTERN.test(word),
    );
    this.index = new SpellingIndex([...commonWords, ...CONTRACTIONS.keys()]);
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
    const listPlausible = (costLimit: number) =>
      this.listCandidates(lexeme.word, costLimit).filter(
        (candidate) => candidate.cost <= maxCost && this.isPlausible(candidate, mayBeName),
      );
    const nearCandidates = listPlausible(Math.min(maxCost, NEAR_COST));
    const isSettled =
      maxCost <= NEAR_COST ||
      nearCandidates.some(({ word }) => this.lexicon.getCount(word) >= MIN_DECISIVE_COUNT);
    const [best] = (isSettled ? nearCandidates : listPlausible(maxCost))
      .map(({ word, cost }) => ({
        word,
        score:
          this.languageModel.scoreReplacement(
            words,
            index,
            index + 1,
            word.replace("n't", ' not').replace("'re", ' are').split(' '),
          ) -
          cost * COST_WEIGHT,
      }))
      .sort((first, second) => second.score - first.score);
    return best?.word ?? null;
  }

  /** The common words that are one slip away from `word`. */
  listNeighbors(word: string): string[] {
    return this.listCandidates(word, MAX_NEIGHBOR_COST)
      .filter((candidate) => candidate.word !== word && candidate.cost <= MAX_NEIGHBOR_COST)
      .map((candidate) => candidate.word);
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
  private isPlausible({ word, cost }: SpellingCandidate, mayBeName: boolean): boolean {
    if (word.includes("'")) return cost <= MAX_NEIGHBOR_COST + 0.3;
    if (word.includes(' ')) return !mayBeName || /^(a|in|of|at|for) /.test(word);
    const count = this.lexicon.getCount(word);
    if (this.lexicon.getTagShare(word, 'PROPN') > 0.7) return cost <= 1.1 && count >= 80 && word.length >= 6;
    return count >= (mayBeName ? 40 : MIN_CANDIDATE_COUNT) * Math.max(1, cost) ** 3;
  }

  /** `maxCost` limits the search of the index. A candidate's final cost can exceed it. */
  private listCandidates(misspelling: string, maxCost: number): SpellingCandidate[] {
    const suffix = /(?<=.{4})(d|s|ing|ly)$/.exec(misspelling)?.[0] ?? '';
    const candidates = this.index.findWords(misspelling, maxCost).map(({ word, cost }) => ({
      word: CONTRACTIONS.get(word) ?? word,
      // A writer who typed an ending such as -ed meant a word with that ending.
      cost: word.endsWith(suffix) || `${word}s` === misspelling ? cost : cost + SUFFIX_CHANGE_COST,
    }));
    for (const [pattern, replacement] of SUFFIX_REPAIRS) {
      const word = misspelling.replace(pattern, replacement);
      if (word !== misspelling && this.lexicon.entries.has(word))
        candidates.push({ word, cost: SUFFIX_REPAIR_COST });
    }
    for (let splitIndex = 1; splitIndex < misspelling.length - 1; splitIndex += 1) {
      const parts = [misspelling.slice(0, splitIndex), misspelling.slice(splitIndex)];
      const isPhrase =
        parts.every((part) => this.lexicon.entries.has(part)) &&
        this.languageModel.getCount(...parts) >= MIN_SPLIT_COUNT;
      if (isPhrase) candidates.push({ word: parts.join(' '), cost: SPLIT_COST });
    }
    return candidates;
  }
}
