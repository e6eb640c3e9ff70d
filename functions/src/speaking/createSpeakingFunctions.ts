import type { FunctionDependencies } from '../core/FunctionDependencies';

export function createSpeakingFunctions(_dependencies: FunctionDependencies) {
  return {};
}
