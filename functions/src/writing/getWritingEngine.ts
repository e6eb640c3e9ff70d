import path from 'node:path';

import type { FunctionDependencies } from '../core/FunctionDependencies';
import type { WritingEngine } from './engine/loadWritingEngine';

const enginesByDirectory = new Map<string, WritingEngine>();

/** Loads the engine on first use, so that functions which grade nothing start without it. */
export async function getWritingEngine({
  modelDirectory,
}: Pick<FunctionDependencies, 'modelDirectory'>): Promise<WritingEngine> {
  const { loadWritingEngine } = await import('./engine/loadWritingEngine');
  const engine =
    enginesByDirectory.get(modelDirectory) ?? loadWritingEngine(path.join(modelDirectory, 'writing'));
  enginesByDirectory.set(modelDirectory, engine);
  return engine;
}
