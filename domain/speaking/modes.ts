import { z } from 'zod';

/** In the order in which they unlock. */
export const SPEAKING_MODES = ['word', 'repeat', 'roleplay', 'free'] as const;
export const speakingModeSchema = z.enum(SPEAKING_MODES);
export type SpeakingMode = z.infer<typeof speakingModeSchema>;

/** The number of passed sessions in one mode that unlocks the next. */
export const REQUIRED_PASS_COUNT = 3;

export type PassCounts = Partial<Record<SpeakingMode, number>>;

export function getPreviousMode(mode: SpeakingMode): SpeakingMode | undefined {
  return SPEAKING_MODES[SPEAKING_MODES.indexOf(mode) - 1];
}

export function getNextMode(mode: SpeakingMode): SpeakingMode | undefined {
  return SPEAKING_MODES[SPEAKING_MODES.indexOf(mode) + 1];
}

/** Returns the passed sessions of `mode`, up to the number that unlocks the next mode. */
export function getUnlockProgress(mode: SpeakingMode, passCounts: PassCounts): number {
  return Math.min(passCounts[mode] ?? 0, REQUIRED_PASS_COUNT);
}

export function isModeUnlocked(mode: SpeakingMode, passCounts: PassCounts): boolean {
  const previousMode = getPreviousMode(mode);
  return previousMode === undefined || getUnlockProgress(previousMode, passCounts) === REQUIRED_PASS_COUNT;
}
