import type { FunctionDependencies } from '../core/FunctionDependencies';

export function createContentFunctions(_dependencies: FunctionDependencies) {
  return {};
}
