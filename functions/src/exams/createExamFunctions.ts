import {
  gradeAttemptWritingCallable,
  startAttemptCallable,
  submitAttemptCallable,
} from '@/domain/exams/examCallables';

import { createCallable } from '../core/createCallable';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { gradeAttemptWriting } from './gradeAttemptWriting';
import { startAttempt } from './startAttempt';
import { submitAttempt } from './submitAttempt';

export function createExamFunctions(dependencies: FunctionDependencies) {
  return {
    startAttempt: createCallable(startAttemptCallable, (request, { uid }) =>
      startAttempt(dependencies, uid, request),
    ),
    submitAttempt: createCallable(submitAttemptCallable, (request, { uid }) =>
      submitAttempt(dependencies, uid, request),
    ),
    gradeAttemptWriting: createCallable(
      gradeAttemptWritingCallable,
      ({ attemptId }, { uid }) => gradeAttemptWriting(dependencies, uid, attemptId),
      { memory: '1GiB' },
    ),
  };
}
