import type { EnglishModel } from '../model/loadEnglishModel';
import { computeCosine } from '../model/stemVectors';
import { stemIsolatedWord, stemWord } from '../text/stemWord';
import { SYNONYM_SETS } from '../text/synonyms';
import type { Token } from '../text/Token';
import { hasTag, isWord } from '../text/tokenQueries';
import { createWordSet } from '../text/wordClasses';
import { findParaphrases } from './paraphrases';
import type { SourceGlossary } from './SourceGlossary';

/** Words that a translation can add or leave out and keep its meaning. */
const LIGHT_WORDS = createWordSet(`
  be have do get take make go let please very really so quite too just also still already yet ever even
  now then there here well all any some much such thing one way own up out off down away back over around
  again only actually lot bit else able oh not never no more as how ahead maybe completely totally`);
/** Function words that carry meaning of their own. */
const MEANINGFUL_FUNCTION_WORDS = createWordSet(`
  before after under above behind between without inside outside where when why who everyone everybody`);

const MAX_REMOTE_COSINE = 0.4;

export function isKeyWord(token: Token): boolean {
  if (LIGHT_WORDS.has(token.lemma) || token.isClitic) return false;
  if (isWord(token, 'kind', 'right', 'long', 'sure')) return token.tag === 'ADJ';
  return (
    hasTag(token, 'NOUN', 'PROPN', 'VERB', 'ADJ', 'ADV', 'NUM') || MEANINGFUL_FUNCTION_WORDS.has(token.word)
  );
}

/** Without the final "e", "private" and "privately" have one stem. */
const trimStem = (stem: string) => stem.replace(/(?<=....)e$/, '');

/** Decides which English words say the same thing in a translation of one source sentence. */
export class WordMatcher {
  private readonly synonymSets: Set<string>[];
  private readonly senseSets: Set<string>[];
  private readonly paraphrases: Map<Token, string>;
  private readonly stemsByToken: Map<Token, string[]>;

  /** `sentences` are the tokens of the answer and of each reference. */
  constructor(
    sourceZh: string,
    sentences: (readonly Token[])[],
    private readonly glossary: SourceGlossary,
    private readonly model: EnglishModel,
  ) {
    const createStemSet = (words: string[]) => new Set(words.map((word) => this.stemText(word)));
    this.synonymSets = SYNONYM_SETS.map(createStemSet);
    this.senseSets = glossary.listSenses(sourceZh).map(createStemSet);
    this.paraphrases = new Map(sentences.flatMap((tokens) => [...findParaphrases(tokens)]));
    this.stemsByToken = new Map(sentences.flat().map((token) => [token, this.listStems(token)]));
  }

  /** Whether the dictionary gives `token` as a sense of a word in the source. */
  isInSource(token: Token): boolean {
    return this.senseSets.some((set) => this.hasStemIn(token, set));
  }

  /** The key words of `tokens` that `otherTokens` has neither in any form nor as a synonym. */
  listUnmatched(tokens: readonly Token[], otherTokens: readonly Token[]): Token[] {
    const collectStems = (list: readonly Token[]) =>
      new Set(list.flatMap((token) => this.stemsByToken.get(token) ?? []));
    const [stems, otherStems] = [collectStems(tokens), collectStems(otherTokens)];
    // A word that both sides have already cannot stand for a second word too.
    const spareStems = otherTokens
      .filter((token) => isKeyWord(token) || hasTag(token, 'VERB', 'ADV') || this.paraphrases.has(token))
      .flatMap((token) => this.stemsByToken.get(token) ?? [])
      .filter((stem) => !stems.has(stem));
    const sets = [...this.synonymSets, ...this.senseSets].filter((set) =>
      spareStems.some((stem) => set.has(stem)),
    );
    return tokens.filter(
      (token) =>
        isKeyWord(token) &&
        this.paraphrases.get(token) !== '' &&
        ![otherStems, ...sets].some((set) => this.hasStemIn(token, set)),
    );
  }

  /** Whether `token` shares a gloss with one of `tokens`, as "traffic" does with "light" in 紅綠燈. */
  isImplied(token: Token, tokens: readonly Token[]): boolean {
    const keyWords = tokens.filter(isKeyWord);
    return this.senseSets.some(
      (set) => this.hasStemIn(token, set) && keyWords.some((keyWord) => this.hasStemIn(keyWord, set)),
    );
  }

  /** Whether `token` has a stem vector that is far from those of all the key words of `tokens`. */
  isRemote(token: Token, tokens: readonly Token[]): boolean {
    const { stemVectors } = this.model;
    const vector = stemVectors.get(stemWord(token));
    const otherVectors = tokens
      .filter(isKeyWord)
      .map((other) => stemVectors.get(stemWord(other)))
      .filter((otherVector) => otherVector !== undefined);
    return (
      vector !== undefined &&
      otherVectors.length > 0 &&
      otherVectors.every((otherVector) => computeCosine(vector, otherVector) < MAX_REMOTE_COSINE)
    );
  }

  /** Searches the whole dictionary, so it is slower than `listUnmatched`. */
  areDistantSynonyms(first: Token, second: Token): boolean {
    return this.glossary.areSynonyms(first.lemma, second.lemma);
  }

  private stemText(word: string): string {
    return trimStem(stemIsolatedWord(word, this.model.morphology));
  }

  /** The token's own stem, and those of its phrase, its hyphenated parts and its positive degree. */
  private listStems(token: Token): string[] {
    const paraphrase = this.paraphrases.get(token);
    const parts = token.word.includes('-') ? token.word.split('-') : [];
    const positive = hasTag(token, 'ADJ', 'ADV') ? /^(.{3,}?)(?:er|est)$/.exec(token.word)?.[1] : undefined;
    const positives = positive
      ? [positive.replace(/([gnt])\1$/, '$1').replace(/i$/, 'y'), `${positive}e`]
      : [];
    const words = [...(paraphrase ? [paraphrase] : []), ...parts, ...positives];
    return [trimStem(stemWord(token)), ...words.map((word) => this.stemText(word))];
  }

  private hasStemIn(token: Token, stems: ReadonlySet<string>): boolean {
    return (this.stemsByToken.get(token) ?? []).some((stem) => stems.has(stem));
  }
}
