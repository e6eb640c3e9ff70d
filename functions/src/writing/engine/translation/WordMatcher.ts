import type { Morphology } from '../text/Morphology';
import { stemIsolatedWord, stemWord } from '../text/stemWord';
import { SYNONYM_SETS } from '../text/synonyms';
import type { Token } from '../text/Token';
import { hasTag, isWord } from '../text/tokenQueries';
import { createWordSet } from '../text/wordClasses';
import type { SourceGlossary } from './SourceGlossary';

/** Words that a translation can add or leave out and keep its meaning. */
const LIGHT_WORDS = createWordSet(`
  be have do get take make go let please very really so quite too just also still already yet ever even
  now then there here well all any some much such thing one way own up out off down away back over around
  again only actually lot bit else able oh not never no more as how ahead maybe completely totally`);
/** Function words that carry meaning of their own. */
const MEANINGFUL_FUNCTION_WORDS = createWordSet(`
  before after under above behind between without inside outside where when why who everyone everybody`);

export function isKeyWord(token: Token): boolean {
  if (LIGHT_WORDS.has(token.lemma) || token.isClitic) return false;
  if (isWord(token, 'kind', 'right', 'long', 'sure')) return token.tag === 'ADJ';
  return (
    hasTag(token, 'NOUN', 'PROPN', 'VERB', 'ADJ', 'ADV', 'NUM') || MEANINGFUL_FUNCTION_WORDS.has(token.word)
  );
}

function createStemSet(words: string[], morphology: Morphology): Set<string> {
  return new Set(words.map((word) => stemIsolatedWord(word, morphology)));
}

/** Decides which English words say the same thing in a translation of one source sentence. */
export class WordMatcher {
  private readonly synonymSets: Set<string>[];
  private readonly senseSets: Set<string>[];

  constructor(
    sourceZh: string,
    private readonly glossary: SourceGlossary,
    morphology: Morphology,
  ) {
    this.synonymSets = SYNONYM_SETS.map((words) => createStemSet(words, morphology));
    this.senseSets = glossary.listSenses(sourceZh).map((words) => createStemSet(words, morphology));
  }

  /** Whether the dictionary gives `token` as a sense of a word in the source. */
  isInSource(token: Token): boolean {
    const stem = stemWord(token);
    return this.senseSets.some((set) => set.has(stem));
  }

  /** The key words of `tokens` that `otherTokens` has neither in any form nor as a synonym. */
  listUnmatched(tokens: readonly Token[], otherTokens: readonly Token[]): Token[] {
    const [stems, otherStems] = [new Set(tokens.map(stemWord)), new Set(otherTokens.map(stemWord))];
    // A word that both sides have already cannot stand for a second word too.
    const spareStems = otherTokens
      .filter((token) => isKeyWord(token) || hasTag(token, 'VERB', 'ADV'))
      .map(stemWord)
      .filter((stem) => !stems.has(stem));
    const sets = [...this.synonymSets, ...this.senseSets].filter((set) =>
      spareStems.some((stem) => set.has(stem)),
    );
    return tokens.filter(
      (token) =>
        isKeyWord(token) && !otherStems.has(stemWord(token)) && !sets.some((set) => set.has(stemWord(token))),
    );
  }

  /** Whether `token` shares a gloss with one of `tokens`, as "traffic" does with "light" in 紅綠燈. */
  isImplied(token: Token, tokens: readonly Token[]): boolean {
    const stems = tokens.filter(isKeyWord).map(stemWord);
    return this.senseSets.some((set) => set.has(stemWord(token)) && stems.some((stem) => set.has(stem)));
  }

  /** Searches the whole dictionary, so it is slower than `listUnmatched`. */
  areDistantSynonyms(first: Token, second: Token): boolean {
    return this.glossary.areSynonyms(first.lemma, second.lemma);
  }
}
