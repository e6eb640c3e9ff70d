import { loadWritingEngine, type WritingEngine } from '@/functions/src/writing/engine/loadWritingEngine';
import { WRITING_MODEL_DIRECTORY } from '@/scripts/tutor/directories';

let engine: WritingEngine | undefined;

export function getWritingEngine(): WritingEngine {
  engine ??= loadWritingEngine(WRITING_MODEL_DIRECTORY);
  return engine;
}
