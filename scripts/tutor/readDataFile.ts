import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

/** Reads the non-empty lines of a UTF-8 file, which is decompressed when `filePath` ends in ".gz". */
export function readLines(filePath: string): string[] {
  const bytes = readFileSync(filePath);
  return new TextDecoder()
    .decode(filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes)
    .split(/\r?\n/)
    .filter((line) => line.trim() !== '');
}

export function readJsonLines<Row>(filePath: string): Row[] {
  return readLines(filePath).map((line) => JSON.parse(line) as Row);
}
