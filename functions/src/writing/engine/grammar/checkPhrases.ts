import type { EnglishModel } from '../model/loadEnglishModel';
import { conjugateLike, getIndefiniteArticle } from '../text/inflection';
import { VERB_FORMS, type Token } from '../text/Token';
import { getInlineText, joinTokens } from '../text/tokenQueries';
import { selectMostFluent } from './fluency';
import { insertAfter, insertBefore, type Finding, type Rule } from './Rule';
import { compilePattern, type PatternMatch } from './tokenPattern';

/**
 * A token pattern, its replacement and, optionally, the fluency gain that the replacement must reach.
 *
 * In a replacement, "$2" is the second marked token, "$2:gerund" or "$2:plural" is that form of it, "~take"
 * is inflected like the first marked token, "+" joins without a space, and "a/an" agrees with the next word. Of several replacements
 * separated by "|", the most fluent is taken.
 */
export type Phrase = readonly [pattern: string, replacement: string, minFluencyGain?: number];

export function expandTemplate(
  template: string,
  marked: Token[],
  following: Token | undefined,
  model: EnglishModel,
): string {
  const expandWord = (word: string): string => {
    if (word.startsWith('~') && marked[0])
      return conjugateLike(model.morphology.conjugate(word.slice(1)), marked[0]);
    const [, position, formName] = /^\$(\d)(?::(\w+))?$/.exec(word) ?? [];
    if (!position) return word;
    const token = marked[Number(position) - 1];
    if (!token) return '';
    if (formName === 'plural' || formName === 'singular') return token.noun?.[formName] ?? token.word;
    const form = VERB_FORMS.find((candidate) => candidate === formName);
    return form ? (token.verb?.[form] ?? token.word) : getInlineText(token);
  };
  const words = template
    .split(' ')
    .map((word) => word.split('+').map(expandWord).join(''))
    .filter(Boolean);
  return words
    .map((word, index) =>
      word === 'a/an' ? getIndefiniteArticle(words[index + 1] ?? following?.word ?? '') : word,
    )
    .join(' ');
}

/** The matched words up to the mark, or the ones after it when the mark comes first. */
function describeContext({ start, end, markStart, markEnd }: PatternMatch, tokens: Token[]): string {
  const listWords = (from: number, to: number) => tokens.slice(from, to).filter(({ tag }) => tag !== 'PUNCT');
  const before = listWords(start, markStart);
  const context = before.length > 0 ? before : listWords(markEnd, end);
  const [first, last] = [context[0], context.at(-1)];
  return first && last ? joinTokens(first, last) : '';
}

function createFinding(
  match: PatternMatch,
  template: string,
  tokens: Token[],
  model: EnglishModel,
): Finding[] {
  const marked = tokens.slice(match.markStart, match.markEnd);
  const [first, last, previous, next] = [
    marked[0],
    marked.at(-1),
    tokens[match.markStart - 1],
    tokens[match.markEnd],
  ];
  const replacement = expandTemplate(template, marked, next, model);
  const cue = describeContext(match, tokens);
  if (first && last) return [{ first, last, replacement, cue }];
  if (next && next.tag !== 'PUNCT') return [insertBefore(next, replacement, cue)];
  return previous ? [insertAfter(previous, replacement, cue)] : [];
}

/** Builds a rule's `find` from a table of phrases. */
export function checkPhrases(phrases: readonly Phrase[]): Rule['find'] {
  const compiledPhrases = phrases.map(([pattern, replacement, minGain]) => ({
    findMatches: compilePattern(pattern),
    templates: replacement.split('|'),
    minGain,
  }));
  return (sentence, model) => {
    const findings: Finding[] = [];
    for (const { findMatches, templates, minGain } of compiledPhrases) {
      for (const match of findMatches(sentence.tokens)) {
        const candidates = templates.flatMap((template) =>
          createFinding(match, template, sentence.tokens, model),
        );
        const finding = selectMostFluent(candidates, sentence, model, minGain);
        if (finding) findings.push(finding);
      }
    }
    return findings;
  };
}
