import { SAMPLE_RATE } from '@/domain/speaking/recordingLimits';
import { FRAME_DURATION_MS } from '@/functions/src/speaking/engine/Posteriorgram';
import { computeQuantile, createRange } from '@/functions/src/speaking/engine/statistics';

const SAMPLES_PER_FRAME = (SAMPLE_RATE * FRAME_DURATION_MS) / 1000;
const NOISE_FLOOR_QUANTILE = 0.05;
const MIN_DECIBELS_ABOVE_NOISE = 10;
const MAX_DECIBELS_BELOW_PEAK = 35;

/** Returns, for each posteriorgram frame, whether it is clearly louder than the recording's background. */
export function detectVoiceActivity(samples: Int16Array): boolean[] {
  const levels = createRange(0, Math.floor(samples.length / SAMPLES_PER_FRAME)).map((frame) =>
    computeDecibels(samples.subarray(frame * SAMPLES_PER_FRAME, (frame + 1) * SAMPLES_PER_FRAME)),
  );
  const threshold = Math.max(
    computeQuantile(levels, NOISE_FLOOR_QUANTILE) + MIN_DECIBELS_ABOVE_NOISE,
    Math.max(...levels) - MAX_DECIBELS_BELOW_PEAK,
  );
  return levels.map((level) => level > threshold);
}

/** Measures the differences between samples, which discards rumble. */
function computeDecibels(frame: Int16Array): number {
  const energy = frame.reduce((sum, sample, index) => sum + (sample - (frame[index - 1] ?? sample)) ** 2, 0);
  return 10 * Math.log10(1 + energy / frame.length);
}
