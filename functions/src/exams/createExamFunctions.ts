import type { FunctionDependencies } from '../core/FunctionDependencies';

export function createExamFunctions(_dependencies: FunctionDependencies) {
  return {};
}
