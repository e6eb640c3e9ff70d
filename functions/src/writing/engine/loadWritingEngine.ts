import { AppError } from '@/domain/AppError';
import type { EssayGrade } from '@/domain/writing/essayGrade';
import type { TranslationGrade } from '@/domain/writing/translationGrade';
import type { WritingError } from '@/domain/writing/writingError';
import { MAX_ESSAY_LENGTH, MAX_TRANSLATION_LENGTH } from '@/domain/writing/writingLimits';

import type { EssayModel } from './essay/EssayModel';
import { gradeEssay, type EssayInput } from './essay/gradeEssay';
import { findErrors } from './grammar/findErrors';
import { loadEnglishModel } from './model/loadEnglishModel';
import { MODEL_FILES, readJsonModel } from './model/modelFiles';
import { analyzeText } from './text/analyzeText';
import { tokenize } from './text/tokenize';
import { gradeTranslation, type TranslationInput } from './translation/gradeTranslation';
import { SourceGlossary } from './translation/SourceGlossary';

/** Each method throws an `invalidInput` error for oversized text, and the graders for text with no English. */
export interface WritingEngine {
  checkGrammar: (text: string) => WritingError[];
  gradeEssay: (input: EssayInput) => EssayGrade;
  gradeTranslation: (input: TranslationInput) => TranslationGrade;
}

function assertLength(name: string, text: string, maxLength: number): void {
  if (text.length > maxLength) {
    throw new AppError('invalidInput', `${name} has ${text.length} characters; the maximum is ${maxLength}.`);
  }
}

function assertHasEnglish(name: string, text: string): void {
  if (!tokenize(text).some(({ kind }) => kind === 'word')) {
    throw new AppError('invalidInput', `${name} contains no English word.`);
  }
}

/** Reads the models in `modelDirectory`. Call it once and keep the result. */
export function loadWritingEngine(modelDirectory: string): WritingEngine {
  const model = loadEnglishModel(modelDirectory);
  const essayModel = readJsonModel<EssayModel>(modelDirectory, MODEL_FILES.essay);
  let glossary: SourceGlossary | undefined;

  return {
    checkGrammar: (text) => {
      assertLength('text', text, MAX_ESSAY_LENGTH);
      return findErrors(text, analyzeText(text, model), model);
    },
    gradeEssay: (input) => {
      assertLength('text', input.text, MAX_ESSAY_LENGTH);
      assertLength('prompt', input.prompt, MAX_ESSAY_LENGTH);
      assertHasEnglish('text', input.text);
      return gradeEssay(input, model, essayModel);
    },
    gradeTranslation: (input) => {
      assertLength('userEn', input.userEn, MAX_TRANSLATION_LENGTH);
      assertHasEnglish('userEn', input.userEn);
      glossary ??= new SourceGlossary();
      return gradeTranslation(input, model, glossary);
    },
  };
}
