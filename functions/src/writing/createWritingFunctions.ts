import { onDocumentWritten } from 'firebase-functions/firestore';

import { FUNCTIONS_REGION } from '@/domain/Callable';
import { gradeEssayCallable } from '@/domain/writing/essay';
import { gradeTranslationCallable } from '@/domain/writing/translationAttempt';

import { createCallable } from '../core/createCallable';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { deleteDerivedData } from './deleteDerivedData';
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
    // The app deletes a record without a function, also offline, so its marker is the server's only signal.
    deleteDerivedTutorData: onDocumentWritten(
      { document: 'users/{uid}/deletions/{markerId}', region: FUNCTIONS_REGION, retry: true },
      ({ params }) => deleteDerivedData(dependencies.firestore, params.uid, params.markerId),
    ),
  };
}
