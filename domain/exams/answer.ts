import { z } from 'zod';

export const MAX_ANSWER_LENGTH = 6000;

/** An option index, several option indexes, typed text, or null for a cleared answer. */
const answerSchema = z.union([
  z.number().int(),
  z.array(z.number().int()).max(10),
  z.string().max(MAX_ANSWER_LENGTH),
  z.null(),
]);
export type Answer = z.infer<typeof answerSchema>;

/** By item id. The rules cannot check the values of a map, so a malformed answer reads as blank. */
export const answersSchema = z.record(z.string(), answerSchema.catch(null));
export type Answers = z.infer<typeof answersSchema>;

export function isAnswered(answer: Answer | undefined): boolean {
  return getSelectedIndexes(answer).length > 0 || getTypedText(answer).trim() !== '';
}

export function getSelectedIndexes(answer: Answer | undefined): number[] {
  if (typeof answer === 'number') return [answer];
  return Array.isArray(answer) ? answer : [];
}

export function getTypedText(answer: Answer | undefined): string {
  return typeof answer === 'string' ? answer : '';
}

export function areAnswersEqual(first: Answer | undefined, second: Answer | undefined): boolean {
  return JSON.stringify(first ?? null) === JSON.stringify(second ?? null);
}

/** Returns the answer after the user presses an option. Pressing a selected option clears it. */
export function toggleOption(answer: Answer | undefined, optionIndex: number, isMultiple: boolean): Answer {
  const selectedIndexes = getSelectedIndexes(answer);
  const isSelected = selectedIndexes.includes(optionIndex);
  if (!isMultiple) return isSelected ? null : optionIndex;
  return isSelected
    ? selectedIndexes.filter((index) => index !== optionIndex)
    : [...selectedIndexes, optionIndex].sort((first, second) => first - second);
}
