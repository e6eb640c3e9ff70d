import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { WaveFile } from 'wavefile';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/sounds');
const SAMPLE_RATE = 22_050;
const NOTE_INTERVAL_SEC = 0.09;
const NOTE_DURATION_SEC = 0.4;
const ATTACK_SEC = 0.005;
const DECAY_PER_SEC = 14;
const PEAK_AMPLITUDE = 9000;

const FREQUENCIES_BY_SOUND = {
  correct: [784, 1175],
  incorrect: [311, 247],
  finish: [523, 659, 784, 1047],
};

/** Returns a bell-like note, a sine wave with one overtone, at `elapsedSec` after its onset. */
function getNoteSample(frequency: number, elapsedSec: number): number {
  if (elapsedSec < 0) return 0;
  const envelope = Math.min(1, elapsedSec / ATTACK_SEC) * Math.exp(-DECAY_PER_SEC * elapsedSec);
  const phase = 2 * Math.PI * frequency * elapsedSec;
  return envelope * (Math.sin(phase) + 0.25 * Math.sin(2 * phase));
}

function synthesizeChime(frequencies: number[]): Int16Array {
  const durationSec = (frequencies.length - 1) * NOTE_INTERVAL_SEC + NOTE_DURATION_SEC;
  return Int16Array.from({ length: Math.round(durationSec * SAMPLE_RATE) }, (_, sampleIndex) => {
    const noteSamples = frequencies.map((frequency, noteIndex) =>
      getNoteSample(frequency, sampleIndex / SAMPLE_RATE - noteIndex * NOTE_INTERVAL_SEC),
    );
    return PEAK_AMPLITUDE * noteSamples.reduce((sum, sample) => sum + sample);
  });
}

/** Writes the game's sound effects. */
export async function buildSounds(): Promise<void> {
  for (const [name, frequencies] of Object.entries(FREQUENCIES_BY_SOUND)) {
    const wave = new WaveFile();
    wave.fromScratch(1, SAMPLE_RATE, '16', synthesizeChime(frequencies));
    await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.wav`), wave.toBuffer());
  }
}
