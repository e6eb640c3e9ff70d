import type { LanguageModel } from '../model/LanguageModel';
import type { Lexicon } from '../model/Lexicon';
import type { Dictionary } from '../model/loadDictionary';
import { capitalize, isCapitalized } from './letterCase';
import { computeSpellingCost } from './spellingCost';
import type { Lexeme } from './tokenize';
import { createWordSet } from './wordClasses';

/** Current and Taiwanese words, and informal ones, that the dictionary lacks. */
const EXTRA_WORDS = createWordSet(`
  covid coronavirus lockdown lockdowns ebook ebooks videogame videogames youtube youtuber youtubers vlog
  vlogger influencer influencers instagram facebook tiktok netflix google wifi online offline anime animes
  manga boba oolong tofu mochi ramen udon miso matcha hotpot bento taro longan lychee mahjong erhu pinyin
  zhuyin hakka cosplay esports livestream livestreaming unfriend teamwork afterschool healthcare
  lol haha hahaha hehe hmm hmmm umm yeah yep yup nope gonna wanna gotta kinda ok okay tv pc app apps
  gamer gamers zumba karaoke learnt leant spelt dreamt de ai etc km kg cm pm vs`);
const MIN_CANDIDATE_COUNT = 3;
const MAX_WORD_LENGTH = 20;
const SPLIT_COST = 1.1;
const MIN_SPLIT_COUNT = 5;
/** Log probability per unit of spelling cost. */
const COST_WEIGHT = 6;

interface Candidate {
  word: string;
  cost: number;
}

function createLetterMask(word: string): number {
  return [...word].reduce((mask, letter) => mask | (1 << (letter.charCodeAt(0) - 97)), 0);
}

function hasAtMostFourBits(mask: number): boolean {
  let rest = mask;
  for (let bitCount = 0; bitCount < 4; bitCount += 1) rest &= rest - 1;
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
    if (
      mayBeName &&
      (index > 0 || lexeme.word.length < 5 || isCapitalized(lexemes[1]?.text.replace(/^I$/, '') ?? ''))
    )
      return null;

    const words = lexemes.map(({ word }) => word);
    const maxCost = Math.min(0.6 + lexeme.word.length * (mayBeName ? 0.1 : 0.2), 2.6);
    const [best] = this.listCandidates(lexeme.word, maxCost)
      .filter((candidate) => this.isPlausible(candidate, mayBeName))
      .map(({ word, cost }) => ({
        word,
        score:
          this.languageModel.scoreReplacement(words, index, index + 1, word.split(' ')) - cost * COST_WEIGHT,
      }))
      .sort((first, second) => second.score - first.score);
    return best?.word ?? null;
  }

  /** Whether `word` is a known word with a productive prefix, such as "unstaffed". */
  private isDerived(word: string): boolean {
    const base = word.replace(/^(non|anti|multi|micro|semi|super|over|under)|^un(?=.+ed$)/, '');
    return base !== word && base.length >= 4 && this.lexicon.entries.has(base);
  }

  /** The further a candidate is from what was typed, the more common it has to be. */
  private isPlausible({ word, cost }: Candidate, mayBeName: boolean): boolean {
    if (word.includes(' ')) return !mayBeName || word.length > 6;
    const count = this.lexicon.getCount(word);
    if (this.lexicon.getTagShare(word, 'PROPN') > 0.7) return cost <= 1.1 && count >= 80 && word.length >= 6;
    return count >= (mayBeName ? 40 : MIN_CANDIDATE_COUNT) * Math.max(1, cost) ** 3;
  }

  private listCandidates(misspelling: string, maxCost: number): Candidate[] {
    const letterMask = createLetterMask(misspelling);
    const ending = misspelling.slice(-2);
    const candidates: Candidate[] = [];
    for (const words of this.wordsByLength.slice(
      Math.max(1, misspelling.length - 2),
      misspelling.length + 3,
    )) {
      for (const { word, letterMask: candidateMask } of words ?? []) {
        if (!hasAtMostFourBits(letterMask ^ candidateMask)) continue;
        const sharesAnEnd =
          word[0] === misspelling[0] ||
          word[0] === misspelling[1] ||
          word[1] === misspelling[1] ||
          word.endsWith(ending);
        if (!sharesAnEnd) continue;
        candidates.push({ word, cost: computeSpellingCost(misspelling, word, maxCost) });
      }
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
