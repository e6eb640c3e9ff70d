import { getOptionLetter } from '@/domain/exams/exam';

/** Returns the keyboard shortcuts that toggle each of `optionCount` options by its letter. */
export function createOptionShortcuts(optionCount: number, onToggle: (optionIndex: number) => void) {
  return Object.fromEntries(
    Array.from({ length: optionCount }, (_value, index) => [
      `Key${getOptionLetter(index)}`,
      () => onToggle(index),
    ]),
  );
}
