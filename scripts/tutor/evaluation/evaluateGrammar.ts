import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { WritingEngine } from '@/functions/src/writing/engine/loadWritingEngine';

import { convertToEdits } from '../createWritingPredictors';
import { readJsonLines } from '../readDataFile';

interface GrammarRecord {
  id: string;
  text: string;
}

/** Holds out a third of the conversations, so that no writer's sentences are on both sides. */
function isHeldOut({ id }: GrammarRecord): boolean {
  const conversationId = id.split('-').slice(0, 3).join('-');
  return createHash('sha256').update(conversationId).digest().readUInt8() % 3 === 0;
}

/** Scores the tuning part and the held-out part of grammar.jsonl with the data directory's scorer. */
export function evaluateGrammar(engine: WritingEngine, dataDirectory: string): void {
  const records = readJsonLines<GrammarRecord>(path.join(dataDirectory, 'grammar.jsonl'));
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'grammar-'));
  const writeRecords = (fileName: string, rows: object[]) => {
    const filePath = path.join(outputDirectory, fileName);
    writeFileSync(filePath, rows.map((row) => JSON.stringify(row)).join('\n'));
    return filePath;
  };

  const parts = {
    Tuning: records.filter((record) => !isHeldOut(record)),
    'Held out': records.filter(isHeldOut),
  };
  for (const [name, part] of Object.entries(parts)) {
    const predictions = part.map(({ id, text }) => ({
      id,
      edits: convertToEdits(engine.checkGrammar(text)),
    }));
    const scorerArguments = [
      path.join(dataDirectory, 'score-grammar.mjs'),
      writeRecords('gold.jsonl', part),
      writeRecords('predicted.jsonl', predictions),
    ];
    console.log(`${name}: ${execFileSync(process.execPath, scorerArguments)}`);
  }
  rmSync(outputDirectory, { recursive: true });
}
