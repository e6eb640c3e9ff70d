import type { Token } from './Token';

/** The token's tag with its inflection, such as "NOUNS" or "VERBING". */
export function describeForm({ tag, word, verb, noun }: Token): string {
  if (tag === 'NOUN') return noun?.isPlural ? 'NOUNS' : tag;
  if (tag !== 'VERB' || !verb || word === verb.base) return tag;
  return word === verb.gerund ? 'VERBING' : word === verb.thirdPerson ? 'VERBS' : 'VERBED';
}
