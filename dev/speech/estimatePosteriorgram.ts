import type { Segment } from 'soundswallower';

import { phoneSchema } from '@/domain/speaking/phone';
import {
  FRAME_DURATION_MS,
  getEntryState,
  getPhoneUnit,
  Posteriorgram,
  SILENCE_UNIT,
  STATE_COUNT,
} from '@/functions/src/speaking/engine/Posteriorgram';

/** The acoustic cost per second up to which an aligned phone counts as fully recognized. */
const FREE_COST = 0.5;
const LOG_POSTERIOR_PER_COST = -10;
const MAX_POSTERIOR = 0.85;
/** The posterior of every state that neither decoding pass chose. */
const BACKGROUND_POSTERIOR = 1e-4;

/**
 * SoundSwallower exposes no posteriors, so they are estimated. In each frame the prompt's phone gets a
 * share that falls with its acoustic cost, and the phone recognized without the prompt gets the rest.
 */
export function estimatePosteriorgram(
  alignedPhones: Segment[],
  freePhones: Segment[],
  voiceActivity: boolean[],
): Posteriorgram {
  const posteriors = new Float32Array(voiceActivity.length * STATE_COUNT).fill(BACKGROUND_POSTERIOR);
  const addPosterior = (frame: number, unit: number, posterior: number) => {
    const entryIndex = frame * STATE_COUNT + getEntryState(unit);
    for (const index of [entryIndex, entryIndex + 1])
      posteriors[index] = (posteriors[index] ?? 0) + posterior / 2;
  };

  const hasVoice = voiceActivity.includes(true);
  voiceActivity.forEach((isActive, frame) => {
    const alignedPhone = hasVoice ? findSegment(alignedPhones, frame) : undefined;
    const alignedPosterior = alignedPhone ? estimatePosterior(alignedPhone) : 0;
    addPosterior(frame, getSegmentUnit(alignedPhone), alignedPosterior);
    const freeUnit = isActive ? getSegmentUnit(findSegment(freePhones, frame)) : SILENCE_UNIT;
    addPosterior(frame, freeUnit, (1 - alignedPosterior) * (1 - STATE_COUNT * BACKGROUND_POSTERIOR));
  });
  return new Posteriorgram(posteriors);
}

/** A segment's `b` is its start and `d` its duration, both in seconds. */
function findSegment(segments: Segment[], frame: number): Segment | undefined {
  const timeSec = ((frame + 0.5) * FRAME_DURATION_MS) / 1000;
  return segments.find(({ b, d }) => b <= timeSec && timeSec < b + d);
}

function getSegmentUnit(segment: Segment | undefined): number {
  const phone = phoneSchema.options.find((option) => option === segment?.t.replace('_', ''));
  return phone ? getPhoneUnit(phone) : SILENCE_UNIT;
}

/** A segment's `p` is its likelihood relative to the best-matching sound of each frame. */
function estimatePosterior({ p, d }: Segment): number {
  const excessCost = Math.max(0, -Math.log(p) / d - FREE_COST);
  return MAX_POSTERIOR * Math.exp(LOG_POSTERIOR_PER_COST * excessCost);
}
