import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { WaveFile } from 'wavefile';

import { speakingDictionary } from '@/constants/i18n/speaking';
import { speechFixtures } from '@/dev/speech/speechFixtures';
import type { Language } from '@/domain/language';

import { createWave } from '../speech/createWave';
import { getLaunchOptions } from './baseConfig';
import { expect } from './fixtures';

const SAMPLE_RATE = 16_000;
/** Chromium reads the file whenever the microphone opens, so each recording of a worker can differ. */
const MICROPHONE_PATH = path.join(tmpdir(), `moonread-microphone-${process.pid}.wav`);

/** For `test.use`: a browser whose microphone plays what `recordFixture` gives it. */
export const FAKE_MICROPHONE = {
  permissions: ['microphone'],
  launchOptions: getLaunchOptions(
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${MICROPHONE_PATH}%noloop`,
  ),
};

type FixtureName = keyof typeof speechFixtures | 'silence';

/** Plays a fixture into the microphone and records it whole. `whileRecording` runs just before the stop. */
export async function recordFixture(
  page: Page,
  fixtureName: FixtureName,
  { language = 'en', whileRecording }: { language?: Language; whileRecording?(): Promise<void> } = {},
): Promise<void> {
  const strings = speakingDictionary[language];
  const speech =
    fixtureName === 'silence'
      ? []
      : new WaveFile(readFileSync(speechFixtures[fixtureName].audioPath)).getSamples(true);
  // The file starts playing before the page listens.
  const samples = [...new Int16Array(SAMPLE_RATE), ...speech];
  writeFileSync(MICROPHONE_PATH, createWave([samples]));

  await page.getByRole('button', { name: strings.record, exact: true }).click();
  const readElapsedSec = async () => Number(/:(\d+)/.exec(await page.getByRole('timer').innerText())?.[1]);
  await expect
    .poll(readElapsedSec, { intervals: [100] })
    .toBeGreaterThanOrEqual(Math.ceil(samples.length / SAMPLE_RATE));
  await whileRecording?.();
  await page.getByRole('button', { name: strings.stopRecording }).click();
  rmSync(MICROPHONE_PATH);
}
