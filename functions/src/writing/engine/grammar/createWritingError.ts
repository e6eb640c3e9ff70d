import type { Span, WritingError } from '@/domain/writing/writingError';

import { capitalize, isCapitalized } from '../text/letterCase';
import type { Token } from '../text/Token';
import type { Finding, Rule } from './Rule';

const IRREGULAR_NEGATIONS = new Map([
  ['will', "won't"],
  ['can', "can't"],
  ['am', 'am not'],
]);

function attachClitic(replacement: string, clitic: Token): string {
  if (clitic.word !== 'not') return `${replacement}'${clitic.text.replace("'", '')}`;
  if (clitic.text === 'not') return `${replacement} not`;
  return replacement.replace(/\S+$/, (verb) => IRREGULAR_NEGATIONS.get(verb) ?? `${verb}n't`);
}

/** Widens a finding that covers half of a contraction to the whole word. */
function includeContractions(finding: Finding): Finding {
  let { first, last, replacement } = finding;
  if (last.next?.isClitic && replacement !== '') {
    last = last.next;
    replacement = attachClitic(replacement, last);
  }
  if (first.isClitic && first.previous) {
    first = first.previous;
    replacement = `${first.text} ${replacement}`.trim();
  }
  return { ...finding, first, last, replacement };
}

/** Whether `token` is in a run of words in capitals, as opposed to being an abbreviation. */
function isInCapitals(token: Token): boolean {
  const neighbors = [token.previous, token.next].filter((neighbor) => neighbor?.kind === 'word');
  return neighbors.length > 0 && [token, ...neighbors].every((word) => /^[A-Z']+$/.test(word?.text ?? ''));
}

/** The span and text that carry out `finding` and leave the spacing and the sentence's capital right. */
function createEdit({ first, last, replacement }: Finding): { span: Span; fix: string } {
  const opensSentence = isCapitalized(first.text) && (first.index === 0 || first.previous?.word === '"');
  if (replacement !== '') {
    return {
      span: { start: first.start, end: last.end },
      fix: isInCapitals(first)
        ? replacement.toUpperCase()
        : opensSentence
          ? capitalize(replacement)
          : replacement,
    };
  }
  const { next } = last;
  if (opensSentence && next)
    return { span: { start: first.start, end: next.end }, fix: capitalize(next.text) };
  const span =
    next && next.tag !== 'PUNCT'
      ? { start: first.start, end: next.start }
      : { start: first.previous?.end ?? first.start, end: last.end };
  return { span, fix: '' };
}

export function createWritingError(text: string, rule: Omit<Rule, 'find'>, finding: Finding): WritingError {
  const { span, fix } = createEdit(includeContractions(finding));
  const original = text.slice(span.start, span.end);
  const reason = rule.explain({ original: original.trim(), fix, cue: finding.cue });
  return { span, original, fix, ruleId: rule.id, category: rule.category, reason };
}

export function doSpansOverlap(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Sorts `items` by position. Of two that overlap, the one that is earlier in `items` is kept. */
export function removeOverlaps<Item extends { span: Span }>(items: Item[]): Item[] {
  const keptItems: Item[] = [];
  for (const item of items) {
    if (!keptItems.some(({ span }) => doSpansOverlap(span, item.span))) keptItems.push(item);
  }
  return keptItems.sort((first, second) => first.span.start - second.span.start);
}
