import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { readThroughCache } from './readThroughCache';
import { runCommand } from './runCommand';
import { withTemporaryDirectory } from './withTemporaryDirectory';

export type Voice = 'female' | 'male';

export const SAMPLE_RATE_HZ = 16_000;

/** The synthesizers read ASCII only. */
function convertToAscii(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s*[—…]\s*/g, ', ')
    .normalize('NFD')
    .replace(/\p{Diacritic}/gu, '');
}

function runSynthesizer(voice: Voice, speed: number, textPath: string, wavePath: string): Promise<Buffer> {
  if (voice === 'male') {
    const stretch = `duration_stretch=${1 / speed}`;
    return runCommand('flite', ['-voice', 'rms', '--setf', stretch, '-f', textPath, '-o', wavePath]);
  }
  const selectVoice = `(begin (voice_cmu_us_slt_arctic_hts)
    (set! hts_engine_params (append hts_engine_params '(("-r" ${speed})))))`;
  return runCommand('text2wave', ['-eval', selectVoice, '-o', wavePath, textPath]);
}

/** Returns `text` as mono 16-bit PCM at SAMPLE_RATE_HZ, normalized and with no silence at either end. */
export function synthesizeSpeech(text: string, voice: Voice, speed: number): Promise<Buffer> {
  return readThroughCache({ text, voice, speed }, () =>
    withTemporaryDirectory(async (directory) => {
      const textPath = path.join(directory, 'line.txt');
      const wavePath = path.join(directory, 'line.wav');
      await writeFile(textPath, convertToAscii(text));
      await runSynthesizer(voice, speed, textPath, wavePath);

      const outputFormat = ['-t', 's16', '-L', '-c', '1', '-r', String(SAMPLE_RATE_HZ), '-'];
      const trimStartAndReverse = ['silence', '1', '0.005', '0.15%', 'reverse'];
      const effects = ['gain', '-n', '-3', ...trimStartAndReverse, ...trimStartAndReverse];
      return runCommand('sox', ['--no-dither', wavePath, ...outputFormat, ...effects]);
    }),
  );
}
