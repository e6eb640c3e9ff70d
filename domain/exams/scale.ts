import { z } from 'zod';

import type { Scale, Skill } from './exam';

export const scaleScoreSchema = z.discriminatedUnion('scale', [
  z.object({ scale: z.enum(['gsat', 'percent']), value: z.number() }),
  z.object({ scale: z.enum(['juniorGrade', 'listeningGrade']), grade: z.string() }),
  z.object({
    scale: z.enum(['toeic', 'gept']),
    /** Null when the paper does not test the skill. */
    listening: z.number().nullable(),
    reading: z.number().nullable(),
  }),
]);
export type ScaleScore = z.infer<typeof scaleScoreSchema>;

export interface SkillPoints {
  skill: Skill;
  points: number;
  maxPoints: number;
}

const GSAT_LEVEL_INTERVAL = 6.1;
const GSAT_MAX_LEVEL = 15;
const JUNIOR_READING_WEIGHT = 0.8;
const GEPT_MAX_SKILL_SCORE = 120;
const GEPT_PASS_TOTAL = 160;
const GEPT_PASS_SKILL_SCORE = 72;

function getPercent(entries: SkillPoints[]): number | null {
  const maxPoints = entries.reduce((sum, entry) => sum + entry.maxPoints, 0);
  const points = entries.reduce((sum, entry) => sum + entry.points, 0);
  return maxPoints === 0 ? null : (points * 100) / maxPoints;
}

function getGsatLevel(percent: number): number {
  // Rounding first keeps a score exactly on a boundary from moving up by a floating-point error.
  const intervalCount = Number((percent / GSAT_LEVEL_INTERVAL).toFixed(6));
  return Math.min(GSAT_MAX_LEVEL, Math.ceil(intervalCount));
}

function getJuniorGrade(percent: number): string {
  if (percent >= 90) return 'A';
  return percent >= 39 ? 'B' : 'C';
}

function getListeningGrade(percent: number): string {
  if (percent >= 90) return 'A';
  if (percent >= 70) return 'B';
  return percent >= 40 ? 'C' : 'F';
}

/** From 5 to 495 in steps of 5. */
function getToeicScore(percent: number | null): number | null {
  return percent === null ? null : 5 + 5 * Math.round((percent / 100) * 98);
}

function getGeptScore(percent: number | null): number | null {
  return percent === null ? null : Math.round((percent / 100) * GEPT_MAX_SKILL_SCORE);
}

/** The real exams equate each sitting against its candidates, so every result here is an estimate. */
export function estimateScaleScore(scale: Scale, entries: SkillPoints[]): ScaleScore {
  const percent = getPercent(entries) ?? 0;
  const listening = getPercent(entries.filter((entry) => entry.skill === 'listening'));
  const reading = getPercent(entries.filter((entry) => entry.skill === 'reading'));

  switch (scale) {
    case 'gsat':
      return { scale, value: getGsatLevel(percent) };
    case 'percent':
      return { scale, value: Math.round(percent) };
    case 'juniorGrade': {
      const weightedPercent =
        reading === null || listening === null
          ? percent
          : reading * JUNIOR_READING_WEIGHT + listening * (1 - JUNIOR_READING_WEIGHT);
      return { scale, grade: getJuniorGrade(weightedPercent) };
    }
    case 'listeningGrade':
      return { scale, grade: getListeningGrade(percent) };
    case 'toeic':
      return { scale, listening: getToeicScore(listening), reading: getToeicScore(reading) };
    case 'gept':
      return { scale, listening: getGeptScore(listening), reading: getGeptScore(reading) };
  }
}

export function isGeptPass(listening: number, reading: number): boolean {
  return listening + reading >= GEPT_PASS_TOTAL && Math.min(listening, reading) >= GEPT_PASS_SKILL_SCORE;
}
