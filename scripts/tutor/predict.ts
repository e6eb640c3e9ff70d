import { z } from 'zod';

import { AppError } from '@/domain/AppError';

import { readLines } from './readDataFile';

type Predictor = (record: unknown) => object | Promise<object>;

interface Task {
  load: () => Promise<Predictor>;
  /** The output fields for an input that the engine refuses. */
  refusal: object;
}

const loadWritingPredictors = async () =>
  (await import('./createWritingPredictors')).createWritingPredictors();

const TASKS = new Map<string, Task>([
  ['grammar', { load: async () => (await loadWritingPredictors()).grammar, refusal: { edits: [] } }],
  [
    'essay',
    {
      load: async () => (await loadWritingPredictors()).essay,
      refusal: { band: null, score: null, edits: [] },
    },
  ],
  [
    'translation',
    {
      load: async () => (await loadWritingPredictors()).translation,
      refusal: { isCorrect: false, edits: [] },
    },
  ],
  [
    'pronunciation',
    {
      load: async () => (await import('./createPronunciationPredictor')).createPronunciationPredictor(),
      refusal: { score: null, wordScores: [] },
    },
  ],
]);

const recordSchema = z.looseObject({ id: z.union([z.string(), z.number()]) });

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}

async function predictLine(line: string, predict: Predictor, { refusal }: Task): Promise<object> {
  const record = recordSchema.parse(JSON.parse(line));
  try {
    return { id: record.id, ...(await predict(record)) };
  } catch (error) {
    if (error instanceof AppError) return { id: record.id, ...refusal, error: error.message };
    throw error;
  }
}

async function printPredictions([taskName = '', inputPath]: string[]): Promise<void> {
  const task = TASKS.get(taskName);
  if (!task || !inputPath)
    throw new Error(`Usage: npm run -s tutor:predict -- ${[...TASKS.keys()].join('|')} INPUT.jsonl`);
  const lines = readLines(inputPath);
  const predict = await task.load();
  for (const [index, line] of lines.entries()) {
    const output = await predictLine(line, predict, task).catch((error: unknown) => {
      throw new Error(`${inputPath}, record ${index + 1}: ${describeError(error)}`);
    });
    console.log(JSON.stringify(output));
  }
}

printPredictions(process.argv.slice(2)).catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
