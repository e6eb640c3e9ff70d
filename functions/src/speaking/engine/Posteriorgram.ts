import { type Phone, phoneSchema } from '@/domain/speaking/phone';

export const FRAME_DURATION_MS = 30;

/** A unit is silence, noise or a phone. */
export const SILENCE_UNIT = 0;
export const NOISE_UNIT = 1;
export const FIRST_PHONE_UNIT = 2;
export const UNIT_COUNT = FIRST_PHONE_UNIT + phoneSchema.options.length;

/** Each unit has two states: its first frame (entry) and every later frame (continuation). */
export const STATE_COUNT = 2 * UNIT_COUNT;

/** Bounds the influence of one frame on an alignment or a score. */
export const LOG_POSTERIOR_FLOOR = -12;

export function getPhoneUnit(phone: Phone): number {
  return FIRST_PHONE_UNIT + phoneSchema.options.indexOf(phone);
}

/** Returns null for silence and noise. */
export function getUnitPhone(unit: number): Phone | null {
  return phoneSchema.options[unit - FIRST_PHONE_UNIT] ?? null;
}

export function getEntryState(unit: number): number {
  return 2 * unit;
}

export function getContinuationState(unit: number): number {
  return 2 * unit + 1;
}

function computeFlooredLog(posterior: number): number {
  return Math.max(Math.log(posterior), LOG_POSTERIOR_FLOOR);
}

/** The probability of each state in each frame of a recording. */
export class Posteriorgram {
  readonly frameCount: number;
  private readonly logPosteriors: Float32Array;
  private readonly bestUnits: Uint8Array;

  /** `posteriors` holds STATE_COUNT values for each frame. */
  constructor(readonly posteriors: Float32Array) {
    this.frameCount = posteriors.length / STATE_COUNT;
    this.logPosteriors = posteriors.map(computeFlooredLog);
    this.bestUnits = new Uint8Array(this.frameCount).map((_, frame) => this.findBestUnit(frame));
  }

  getStateLogPosterior(frame: number, state: number): number {
    return this.logPosteriors[frame * STATE_COUNT + state] ?? LOG_POSTERIOR_FLOOR;
  }

  getUnitPosterior(frame: number, unit: number): number {
    const entryIndex = frame * STATE_COUNT + getEntryState(unit);
    return (this.posteriors[entryIndex] ?? 0) + (this.posteriors[entryIndex + 1] ?? 0);
  }

  getUnitLogPosterior(frame: number, unit: number): number {
    return computeFlooredLog(this.getUnitPosterior(frame, unit));
  }

  getBestUnit(frame: number): number {
    return this.bestUnits[frame] ?? SILENCE_UNIT;
  }

  isSpeech(frame: number): boolean {
    return this.getBestUnit(frame) >= FIRST_PHONE_UNIT;
  }

  private findBestUnit(frame: number): number {
    let bestUnit = SILENCE_UNIT;
    for (let unit = 0; unit < UNIT_COUNT; unit++) {
      if (this.getUnitPosterior(frame, unit) > this.getUnitPosterior(frame, bestUnit)) bestUnit = unit;
    }
    return bestUnit;
  }
}
