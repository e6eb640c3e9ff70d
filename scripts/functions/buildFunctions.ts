import { cp, rm } from 'node:fs/promises';

import { build } from 'esbuild';

import { resolveSpeechModel } from '../speech/model/resolveSpeechModel';
import { getBundleOptions } from './bundleOptions';

async function buildFunctions(): Promise<void> {
  const speechModelDirectory = await resolveSpeechModel();
  await rm('functions/lib', { recursive: true, force: true });
  await build(getBundleOptions('functions/src/index.ts', 'functions/lib/index.js'));
  await cp(speechModelDirectory, 'functions/lib/speech-model', { recursive: true, dereference: true });
}

buildFunctions().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
