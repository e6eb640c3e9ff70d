import pluralize from 'pluralize';

import type { Lexicon } from '../model/Lexicon';
import { IRREGULAR_VERB_BASES, IRREGULAR_VERBS } from './irregularVerbs';
import type { Conjugation, NounForms } from './Token';
import { BE_FORMS, createWordSet, MODALS } from './wordClasses';

const BE: Conjugation = { base: 'be', thirdPerson: 'is', past: 'was', participle: 'been', gerund: 'being' };
const INVARIANT_NOUNS = createWordSet(`
  news physics mathematics economics politics series species means athletics gymnastics diabetes data media
  electronics statistics ethics`);
const PLURAL_ONLY_NOUNS = createWordSet('police clothes cattle');
/** Irregular past forms that are base forms too. Their past sense is the usual one. */
const MOSTLY_PAST_FORMS = createWordSet('found saw fell bit left');
const MIN_TAG_COUNT = 2;

function addThirdPersonSuffix(base: string): string {
  if (base === 'have') return 'has';
  if (/[^aeiou]y$/.test(base)) return `${base.slice(0, -1)}ies`;
  return /(s|x|z|ch|sh|[^o]o)$/.test(base) ? `${base}es` : `${base}s`;
}

/** The base forms from which regular suffixation could have produced `word`. */
export function listBaseCandidates(word: string): string[] {
  const stem = word.replace(/(ed|ing|es|s)$/, '');
  if (stem === word || stem.length < 2) return [];
  return [`${stem}e`, stem, stem.replace(/(.)\1$/, '$1'), stem.replace(/i$/, 'y'), stem.replace(/y$/, 'ie')];
}

/** Inflects words by rule, and uses the lexicon to decide which forms exist. */
export class Morphology {
  private readonly verbCache = new Map<string, Conjugation | null>();
  private readonly nounCache = new Map<string, NounForms | null>();

  constructor(private readonly lexicon: Lexicon) {}

  conjugate(base: string): Conjugation {
    if (base === 'be') return BE;
    const regularPast = this.addSuffix(base, 'ed');
    return {
      base,
      thirdPerson: addThirdPersonSuffix(base),
      gerund: this.addSuffix(base, 'ing'),
      ...(IRREGULAR_VERBS.get(base) ?? { past: regularPast, participle: regularPast }),
    };
  }

  /** The conjugation that `word` belongs to, or null when it is not a verb. */
  findVerb(word: string): Conjugation | null {
    return this.getCached(this.verbCache, word, () => this.analyzeVerb(word));
  }

  /** The singular and plural of `word`, or null when it is not a noun. */
  findNoun(word: string): NounForms | null {
    return this.getCached(this.nounCache, word, () => this.analyzeNoun(word));
  }

  private getCached<Value>(cache: Map<string, Value | null>, word: string, compute: () => Value | null) {
    // Only lexicon words are cached, so that users' input cannot grow the cache without bound.
    if (!this.lexicon.entries.has(word)) return compute();
    if (!cache.has(word)) cache.set(word, compute());
    return cache.get(word) ?? null;
  }

  private addSuffix(base: string, suffix: 'ed' | 'ing'): string {
    if (suffix === 'ed' && base.endsWith('e')) return `${base}d`;
    if (suffix === 'ed' && /[^aeiou]y$/.test(base)) return `${base.slice(0, -1)}ied`;
    if (base.endsWith('ie')) return `${base.slice(0, -2)}ying`;
    if (/[^eoy]e$/.test(base)) return `${base.slice(0, -1)}ing`;
    // Doubling depends on stress ("visited", "preferred"), so the more frequent spelling decides.
    const doubled = base + base.slice(-1);
    const countForms = (stem: string) =>
      this.lexicon.getCount(`${stem}ed`) + this.lexicon.getCount(`${stem}ing`);
    const isShortSyllable = /^[^aeiou]*(qu)?[aeiou][^aeiouwxy]$/.test(base);
    const isDoubled = isShortSyllable || (!base.endsWith('vel') && countForms(doubled) > countForms(base));
    return (isDoubled ? doubled : base) + suffix;
  }

  private countVerbUses({ base, past, gerund }: Conjugation): number {
    const inflectedCount = this.lexicon.getTagCount(past, 'VERB') + this.lexicon.getTagCount(gerund, 'VERB');
    const baseCount = this.lexicon.getTagCount(base, 'VERB');
    return inflectedCount > 0 && this.lexicon.getCount(base) > 0 ? inflectedCount + baseCount : 0;
  }

  private analyzeVerb(word: string): Conjugation | null {
    if (BE_FORMS.has(word)) return BE;
    if (MODALS.has(word)) return null;
    if (word === 'has') return this.conjugate('have');
    if (IRREGULAR_VERBS.has(word) && !MOSTLY_PAST_FORMS.has(word)) return this.conjugate(word);
    const irregularBase = IRREGULAR_VERB_BASES.get(word);
    if (irregularBase) return this.conjugate(irregularBase);

    const [conjugation] = [word, ...listBaseCandidates(word)]
      .map((base) => this.conjugate(base))
      .filter((forms) => Object.values(forms).includes(word) && this.countVerbUses(forms) >= MIN_TAG_COUNT)
      .sort((first, second) => this.countVerbUses(second) - this.countVerbUses(first));
    return conjugation ?? null;
  }

  private analyzeNoun(word: string): NounForms | null {
    if (INVARIANT_NOUNS.has(word)) return { singular: word, plural: word, isPlural: false };
    if (PLURAL_ONLY_NOUNS.has(word)) return { singular: word, plural: word, isPlural: true };
    const singularCandidate = pluralize.singular(word);
    const isPlural = singularCandidate !== word && this.lexicon.getCount(singularCandidate) > 0;
    const singular = isPlural ? singularCandidate : word;
    const plural = isPlural ? word : pluralize.plural(word);
    const nounCount = this.lexicon.getTagCount(singular, 'NOUN') + this.lexicon.getTagCount(plural, 'NOUN');
    return nounCount >= MIN_TAG_COUNT ? { singular, plural, isPlural } : null;
  }
}
