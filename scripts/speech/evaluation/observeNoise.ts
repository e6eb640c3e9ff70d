import { SAMPLE_RATE } from '@/domain/speaking/recordingLimits';
import type { SpeechEngine } from '@/functions/src/speaking/engine/SpeechEngine';

import { createNoise, NOISE_KINDS } from '../noise';
import type { Observation } from './metrics';

const AMPLITUDES = [0, 30, 300, 3000, 20_000];
const DURATIONS_SEC = [1, 3];

/** Submits silence and synthetic noise in every mode. */
export async function observeNoise(engine: SpeechEngine): Promise<Observation[]> {
  const observations: Observation[] = [];
  for (const kind of NOISE_KINDS) {
    for (const amplitude of AMPLITUDES) {
      for (const durationSec of DURATIONS_SEC) {
        const recording = { samples: createNoise(kind, amplitude, durationSec * SAMPLE_RATE), durationSec };
        const results = [
          await engine.assessWord(recording, 'she'),
          await engine.assessSentence(recording, 'This is a good step.'),
          await engine.transcribe(recording, []),
        ];
        observations.push(
          ...results.map(({ status }) => ({
            name: 'Silence and noise rejected',
            isTrue: status === 'rejected',
          })),
        );
      }
    }
  }
  return observations;
}
