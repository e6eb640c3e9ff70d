import type { Morphology } from '../text/Morphology';
import { stemWord } from '../text/stemWord';
import type { Token } from '../text/Token';
import { hasTag } from '../text/tokenQueries';
import { createWordSet } from '../text/wordClasses';
import { SYNONYM_SETS } from './synonyms';

/** Words that a translation can add or leave out and keep its meaning. */
const LIGHT_WORDS = createWordSet(`
  be have do get take make go let please very really so quite too just also still already yet ever even
  now then there here right well all any some much such thing one way own up out off down away back over around
  again only actually lot bit kind sure else able going oh not never no more long as like`);
/** Function words that carry meaning of their own. */
const MEANINGFUL_FUNCTION_WORDS = createWordSet(`
  before after under above behind between without inside outside where when why who everyone everybody`);
const NUMBER_WORDS =
  `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen twenty`.split(/\s+/);
const TENS_WORDS = 'thirty forty fifty sixty seventy eighty ninety hundred'.split(' ');
const DIGITS_BY_WORD = new Map([
  ...NUMBER_WORDS.map((word, index) => [word, String(index)] as const),
  ...TENS_WORDS.map((word, index) => [word, String((index + 3) * 10)] as const),
]);

export function isKeyWord(token: Token): boolean {
  if (LIGHT_WORDS.has(token.lemma) || token.isClitic) return false;
  return (
    hasTag(token, 'NOUN', 'PROPN', 'VERB', 'ADJ', 'ADV', 'NUM') || MEANINGFUL_FUNCTION_WORDS.has(token.word)
  );
}

function getConcept(token: Parameters<typeof stemWord>[0]): string {
  return DIGITS_BY_WORD.get(token.word) ?? stemWord(token);
}

function createConceptSet(words: string[], morphology: Morphology): Set<string> {
  return new Set(
    words.map((word) =>
      getConcept({ word, lemma: word, verb: morphology.findVerb(word), noun: morphology.findNoun(word) }),
    ),
  );
}

/** Decides which English words say the same thing in a translation of one source sentence. */
export class WordMatcher {
  private readonly synonymSets: Set<string>[];
  private readonly senseSets: Set<string>[];

  constructor(sourceSenses: string[][], morphology: Morphology) {
    this.synonymSets = SYNONYM_SETS.split(',').map((set) =>
      createConceptSet(set.trim().split(' '), morphology),
    );
    this.senseSets = sourceSenses.map((words) => createConceptSet(words, morphology));
  }

  /** Whether the dictionary gives `token` as a sense of a word in the source. */
  isInSource(token: Token): boolean {
    const concept = getConcept(token);
    return this.senseSets.some((set) => set.has(concept));
  }

  hasEquivalent(token: Token, candidates: readonly Token[]): boolean {
    const concept = getConcept(token);
    const sets = [...this.synonymSets, ...this.senseSets].filter((set) => set.has(concept));
    return candidates.some((candidate) => {
      const candidateConcept = getConcept(candidate);
      const canBeSynonym = isKeyWord(candidate) || candidate.tag === 'VERB' || candidate.tag === token.tag;
      return candidateConcept === concept || (canBeSynonym && sets.some((set) => set.has(candidateConcept)));
    });
  }
}
