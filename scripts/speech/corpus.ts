import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { SAMPLE_RATE } from '@/domain/speaking/recordingLimits';
import type { Recording } from '@/functions/src/speaking/engine/audio/Recording';
import { parsePrompt, type PromptWord } from '@/functions/src/speaking/engine/lexicon/parsePrompt';
import { Posteriorgram } from '@/functions/src/speaking/engine/Posteriorgram';
import type { Recognizer } from '@/functions/src/speaking/engine/Recognizer';

const sentenceRatingSchema = z.number().transform((score) => score / 10);

/** One line of the speechocean762 manifest, with every expert score scaled to 0–1. */
const manifestEntrySchema = z.object({
  id: z.string(),
  file: z.string(),
  text: z.string(),
  speakerId: z.string(),
  total: sentenceRatingSchema,
  accuracy: sentenceRatingSchema,
  fluency: sentenceRatingSchema,
  words: z.array(
    z.object({
      accuracy: sentenceRatingSchema,
      phoneAccuracy: z.array(z.number().transform((score) => score / 2)),
    }),
  ),
});

export interface Clip extends z.infer<typeof manifestEntrySchema> {
  audioPath: string;
  prompt: PromptWord[];
  posteriorgram: Posteriorgram;
}

export function decodeAudio(audioPath: string): Recording {
  const outputOptions = ['-f', 's16le', '-ac', '1', '-ar', String(SAMPLE_RATE)];
  const bytes = execFileSync('ffmpeg', ['-loglevel', 'error', '-i', audioPath, ...outputOptions, '-']);
  const samples = new Int16Array(new Uint8Array(bytes).buffer);
  return { samples, durationSec: samples.length / SAMPLE_RATE };
}

/** Reads the corpus. Posteriors are computed once and kept in `cacheDirectory`. */
export function loadCorpus(corpusDirectory: string, recognizer: Recognizer, cacheDirectory: string): Clip[] {
  mkdirSync(cacheDirectory, { recursive: true });
  const lines = readFileSync(path.join(corpusDirectory, 'manifest.jsonl'), 'utf8').trim().split('\n');
  return lines.map((line) => {
    const entry = manifestEntrySchema.parse(JSON.parse(line));
    const audioPath = path.join(corpusDirectory, entry.file);
    const prompt = parsePrompt(entry.text);
    if (prompt.length !== entry.words.length) {
      throw new Error(`Clip ${entry.id} has ${entry.words.length} rated words and ${prompt.length} parsed.`);
    }

    const cachePath = path.join(cacheDirectory, `${entry.id}.f32`);
    if (!existsSync(cachePath)) {
      writeFileSync(cachePath, recognizer.computePosteriorgram(decodeAudio(audioPath), [prompt]).posteriors);
    }
    const posteriors = new Float32Array(new Uint8Array(readFileSync(cachePath)).buffer);
    return { ...entry, audioPath, prompt, posteriorgram: new Posteriorgram(posteriors) };
  });
}

/** Splits `clips` so that no speaker is in both parts of a fold. */
export function createSpeakerFolds<Item extends Pick<Clip, 'speakerId'>>(
  clips: readonly Item[],
  foldCount: number,
) {
  const speakerIds = [...new Set(clips.map((clip) => clip.speakerId))].sort();
  return Array.from({ length: foldCount }, (_, foldIndex) => {
    const isHeldOut = (clip: Item) => speakerIds.indexOf(clip.speakerId) % foldCount === foldIndex;
    return { trainingClips: clips.filter((clip) => !isHeldOut(clip)), testClips: clips.filter(isHeldOut) };
  });
}
