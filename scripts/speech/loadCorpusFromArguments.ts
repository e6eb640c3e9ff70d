import path from 'node:path';

import { loadVoskRecognizer } from '@/functions/src/speaking/engine/vosk/loadVoskRecognizer';

import { loadCorpus } from './corpus';
import { resolveSpeechModel } from './model/resolveSpeechModel';

const CACHE_DIRECTORY = path.resolve(__dirname, '../../.cache/speech-posteriors/vosk');

/** Loads the production recognizer and the corpus whose directory is the script's first argument. */
export async function loadCorpusFromArguments() {
  const corpusDirectory = process.argv[2];
  if (corpusDirectory === undefined) {
    throw new Error('Pass the corpus directory, which holds manifest.jsonl, as the first argument.');
  }
  const recognizer = await loadVoskRecognizer(await resolveSpeechModel());
  return { recognizer, clips: loadCorpus(corpusDirectory, recognizer, CACHE_DIRECTORY) };
}
