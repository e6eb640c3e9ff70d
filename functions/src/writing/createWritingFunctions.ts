import { gradeEssayCallable } from '@/domain/writing/essay';
import { gradeTranslationCallable } from '@/domain/writing/translationAttempt';

import { createCallable } from '../core/createCallable';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { gradeEssay } from './gradeEssay';
import { gradeTranslation } from './gradeTranslation';

/** The engine keeps its language models in memory. */
const ENGINE_OPTIONS = { memory: '1GiB' } as const;

export function createWritingFunctions(dependencies: FunctionDependencies) {
  return {
    gradeTranslation: createCallable(
      gradeTranslationCallable,
      (request, { uid }) => gradeTranslation(dependencies, uid, request),
      ENGINE_OPTIONS,
    ),
    gradeEssay: createCallable(
      gradeEssayCallable,
      (request, { uid }) => gradeEssay(dependencies, uid, request),
      ENGINE_OPTIONS,
    ),
  };
}
