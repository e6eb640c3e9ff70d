import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runFfmpeg } from './runCommand';
import { SAMPLE_RATE_HZ, synthesizeSpeech, type Voice } from './synthesizeSpeech';
import { withTemporaryDirectory } from './withTemporaryDirectory';

export interface NarrationLine {
  text: string;
  /** Defaults to 'female', the clearer of the two. */
  voice?: Voice;
  /** Speaking rate, where 1 is about 190 words a minute. */
  speed?: number;
  pauseAfterSec?: number;
}

export interface Narration {
  durationSec: number;
  /** One entry for each input line, without its pause. */
  timings: { startSec: number; endSec: number }[];
}

const BYTES_PER_SAMPLE = 2;
const LEADING_SILENCE_SEC = 0.2;
const DEFAULT_PAUSE_SEC = 0.5;

function createSilence(durationSec: number): Buffer {
  return Buffer.alloc(Math.round(durationSec * SAMPLE_RATE_HZ) * BYTES_PER_SAMPLE);
}

function getDurationSec(chunks: Buffer[]): number {
  const byteCount = chunks.reduce((total, chunk) => total + chunk.length, 0);
  return Number((byteCount / BYTES_PER_SAMPLE / SAMPLE_RATE_HZ).toFixed(3));
}

/** Writes `lines` to `outputPath` (.m4a) as mono AAC of about 3.6 kB a second. The output is deterministic. */
export async function writeNarration(lines: NarrationLine[], outputPath: string): Promise<Narration> {
  const chunks = [createSilence(LEADING_SILENCE_SEC)];
  const timings: Narration['timings'] = [];
  for (const { text, voice = 'female', speed = 1, pauseAfterSec = DEFAULT_PAUSE_SEC } of lines) {
    const startSec = getDurationSec(chunks);
    chunks.push(await synthesizeSpeech(text, voice, speed));
    timings.push({ startSec, endSec: getDurationSec(chunks) });
    chunks.push(createSilence(pauseAfterSec));
  }

  await mkdir(path.dirname(outputPath), { recursive: true });
  await withTemporaryDirectory(async (directory) => {
    const pcmPath = path.join(directory, 'narration.pcm');
    await writeFile(pcmPath, chunks);
    await runFfmpeg([
      ...['-f', 's16le', '-ar', String(SAMPLE_RATE_HZ), '-ac', '1', '-i', pcmPath],
      ...['-c:a', 'aac', '-b:a', '28k', '-bitexact', '-movflags', '+faststart', outputPath],
    ]);
  });
  return { durationSec: getDurationSec(chunks), timings };
}
