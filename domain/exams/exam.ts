import { z } from 'zod';

export const EXAMS = [
  'gsat',
  'unified',
  'junior_entrance',
  'hs_listening',
  'toeic',
  'gept',
  'other',
] as const;
export const examSchema = z.enum(EXAMS);
export type Exam = z.infer<typeof examSchema>;

export const SCALES = ['gsat', 'percent', 'juniorGrade', 'listeningGrade', 'toeic', 'gept'] as const;
export const scaleSchema = z.enum(SCALES);
export type Scale = z.infer<typeof scaleSchema>;

export const SKILLS = ['reading', 'listening', 'writing'] as const;
export const skillSchema = z.enum(SKILLS);
export type Skill = z.infer<typeof skillSchema>;

export const ITEM_TYPES = ['single', 'multiple', 'fillIn', 'translation', 'essay'] as const;
export const itemTypeSchema = z.enum(ITEM_TYPES);
export type ItemType = z.infer<typeof itemTypeSchema>;

/** The most items that a paper can have. */
export const MAX_ITEM_COUNT = 250;

export function isChoiceType(itemType: ItemType): boolean {
  return itemType === 'single' || itemType === 'multiple';
}

/** Writing items are graded by the tutor's engines, and all others against the answer key. */
export function isWritingType(itemType: ItemType): boolean {
  return itemType === 'translation' || itemType === 'essay';
}

/** Returns "A" for index 0, "B" for index 1, and so on. */
export function getOptionLetter(optionIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + optionIndex);
}
