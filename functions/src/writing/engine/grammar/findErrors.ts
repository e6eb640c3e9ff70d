import { sum } from 'd3-array';

import type { WritingError } from '@/domain/writing/writingError';

import type { EnglishModel } from '../model/loadEnglishModel';
import type { Sentence } from '../text/analyzeText';
import { PATTERN_RULES } from './allRules';
import { createWritingError, removeOverlaps } from './createWritingError';
import { predictEdits } from './predictEdits';
import type { Finding, Rule } from './Rule';
import { acceptsEdit, CLASSIFIER_RULES } from './rules/classifierRules';

interface Match {
  rule: Omit<Rule, 'find'>;
  finding: Finding;
}

/** Two edits this close are usually two repairs of one error. */
const MIN_TOKEN_DISTANCE = 3;
/** The errors per token at which the classifier rules' thresholds apply unchanged. */
const REFERENCE_ERROR_RATE = 0.04;
/** A short text's error rate is smoothed with this many errors and tokens. */
const [PRIOR_ERROR_COUNT, PRIOR_TOKEN_COUNT] = [0.4, 50];

const isWordingMatch = ({ rule }: Match) => rule.category !== 'punctuation';

/** A misspelled word can be in the wrong form too: "can travals" needs "travel", not "travels". */
function adoptInflection(match: Match, matches: Match[]): Match {
  const token = match.finding.first;
  if (match.rule.id !== 'misspelling') return match;
  const forms = [...Object.values(token.verb ?? {}), token.noun?.singular, token.noun?.plural];
  const inflection = matches.find(
    ({ finding: { first, last, replacement } }) =>
      first === token && last === token && replacement !== token.word && forms.includes(replacement),
  );
  return inflection ? { rule: match.rule, finding: inflection.finding } : match;
}

function listPatternMatches(sentence: Sentence, model: EnglishModel): Match[] {
  const matches = PATTERN_RULES.flatMap((rule) =>
    rule.find(sentence, model).map((finding) => ({ rule, finding })),
  );
  return matches.map((match) => adoptInflection(match, matches));
}

function areClose(first: Finding, second: Finding): boolean {
  return (
    Math.max(first.first.index - second.last.index, second.first.index - first.last.index) <
    MIN_TOKEN_DISTANCE
  );
}

function addClassifierMatches(
  matches: Match[],
  sentence: Sentence,
  model: EnglishModel,
  priorLogOdds: number,
): Match[] {
  const allMatches = [...matches];
  for (const edit of predictEdits(sentence, model)) {
    const weightedEdit = { ...edit, confidence: edit.confidence + priorLogOdds };
    const rule = CLASSIFIER_RULES.find((candidate) => acceptsEdit(candidate, weightedEdit));
    const isRepaired = allMatches.some(
      (match) => isWordingMatch(match) && areClose(match.finding, edit.finding),
    );
    if (rule && !isRepaired) allMatches.push({ rule, finding: edit.finding });
  }
  return allMatches;
}

/** Errors cluster by writer, so the fewer the patterns find, the more certain the classifier has to be. */
function computePriorLogOdds(patternMatches: Match[], sentences: Sentence[]): number {
  const errorRate =
    (patternMatches.filter(isWordingMatch).length + PRIOR_ERROR_COUNT) /
    (sum(sentences, ({ tokens }) => tokens.length) + PRIOR_TOKEN_COUNT);
  return Math.min(0, Math.log(errorRate / REFERENCE_ERROR_RATE));
}

/** Runs every rule over the analysed `sentences` of `text`. */
export function findErrors(text: string, sentences: Sentence[], model: EnglishModel): WritingError[] {
  const patternMatches = sentences.map((sentence) => listPatternMatches(sentence, model));
  const priorLogOdds = computePriorLogOdds(patternMatches.flat(), sentences);
  return sentences.flatMap((sentence, index) => {
    const errors = addClassifierMatches(patternMatches[index] ?? [], sentence, model, priorLogOdds).map(
      ({ rule, finding }) => createWritingError(text, rule, finding),
    );
    return removeOverlaps(errors.filter(({ original, fix }) => original !== fix));
  });
}
