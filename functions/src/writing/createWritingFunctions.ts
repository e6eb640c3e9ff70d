import type { FunctionDependencies } from '../core/FunctionDependencies';

export function createWritingFunctions(_dependencies: FunctionDependencies) {
  return {};
}
