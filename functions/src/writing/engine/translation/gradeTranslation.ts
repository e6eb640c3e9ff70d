import { greatest } from 'd3-array';

import { AppError } from '@/domain/AppError';
import type { TranslationGrade } from '@/domain/writing/translationGrade';
import { applyFixes, type WritingError } from '@/domain/writing/writingError';

import { createWritingError } from '../grammar/createWritingError';
import { findErrors } from '../grammar/findErrors';
import type { EnglishModel } from '../model/loadEnglishModel';
import { analyzeText } from '../text/analyzeText';
import { alignSentences, createTranslation, type Alignment } from './alignSentences';
import { findFormMismatches } from './compareForms';
import { computeCoverage, findMeaningMismatches, PARALLEL_SIMILARITY, type Mismatch } from './compareMeaning';
import { findUsageMismatches } from './compareUsage';
import { createDifferenceFinding, DIFFERENCE_RULES } from './differenceRules';
import { mergeErrors } from './mergeErrors';
import type { SourceGlossary } from './SourceGlossary';
import { WordMatcher } from './WordMatcher';

export interface TranslationInput {
  sourceZh: string;
  references: readonly string[];
  userEn: string;
}

/** A partial fix of a sentence with another structure would not be English, so all its differences are fixed. */
function completeMismatches(mismatches: Mismatch[], { differences, similarity }: Alignment): Mismatch[] {
  if (mismatches.length === 0 || similarity >= PARALLEL_SIMILARITY) return mismatches;
  return differences.map(
    (difference) =>
      mismatches.find((mismatch) => mismatch.difference === difference) ?? { kind: 'rewording', difference },
  );
}

function createMismatchErrors(text: string, mismatches: Mismatch[]): WritingError[] {
  return mismatches.flatMap(({ kind, difference }) => {
    const finding = createDifferenceFinding(difference);
    return finding ? createWritingError(text, DIFFERENCE_RULES[kind], finding) : [];
  });
}

export function gradeTranslation(
  { sourceZh, references: referenceTexts, userEn }: TranslationInput,
  model: EnglishModel,
  glossary: SourceGlossary,
): TranslationGrade {
  const sentences = analyzeText(userEn, model);
  const answer = createTranslation(userEn, sentences);
  const references = referenceTexts.map((text) => createTranslation(text, analyzeText(text, model)));
  const comparison = {
    sourceZh,
    answer,
    references,
    matcher: new WordMatcher(
      sourceZh,
      [answer, ...references].map(({ tokens }) => tokens),
      glossary,
      model,
    ),
  };

  const alignments = references.map((reference) => alignSentences(answer, reference));
  const alignment = greatest(
    alignments,
    ({ reference, similarity }) => similarity + computeCoverage(comparison, reference) / 2,
  );
  if (!alignment) throw new AppError('invalidInput', 'references must contain at least one translation.');

  // A reference outranks the rules, which can be wrong about its words and names.
  const writtenWords = (tokens: typeof answer.tokens) =>
    tokens.map(({ text, word, isRespelled }) => (isRespelled ? text : word)).join(' ');
  const isReference = writtenWords(answer.tokens) === writtenWords(alignment.reference.tokens);
  const grammarErrors = findErrors(userEn, sentences, model).filter(
    ({ category, ruleId, original }) =>
      category === 'punctuation' ||
      ruleId === 'missing-apostrophe' ||
      !(isReference || (ruleId === 'misspelling' && alignment.reference.text.includes(original))),
  );

  const meaningMismatches = findMeaningMismatches(comparison, alignment);
  const meaningErrors = createMismatchErrors(userEn, completeMismatches(meaningMismatches, alignment));
  const formErrors = createMismatchErrors(userEn, findFormMismatches(comparison, model));
  const usageErrors = createMismatchErrors(
    userEn,
    findUsageMismatches(comparison, alignment, model.languageModel),
  );
  const errors = mergeErrors(userEn, { meaningErrors, formErrors, grammarErrors, usageErrors });

  const hasLanguageError = errors.some(({ category }) => category !== 'punctuation');
  return {
    verdict: meaningMismatches.length > 0 ? 'incorrect' : hasLanguageError ? 'almost' : 'correct',
    correctedEn: applyFixes(userEn, errors),
    errors,
    modelAnswer: alignment.reference.text,
  };
}
