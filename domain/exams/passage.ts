export type PassageSegment = { type: 'text'; text: string } | { type: 'blank'; itemIndex: number };

/** `{{1}}` is the blank of the group's first item, `{{2}}` that of its second, and so on. */
const BLANK_PATTERN = /\{\{(\d+)\}\}/;

export const BLANK_TEXT = '______';

export function parsePassage(passage: string): PassageSegment[] {
  // With one capture group, `split` returns the captured numbers at the odd indexes.
  return passage
    .split(BLANK_PATTERN)
    .map((part, index): PassageSegment =>
      index % 2 === 1 ? { type: 'blank', itemIndex: Number(part) - 1 } : { type: 'text', text: part },
    )
    .filter((segment) => segment.type === 'blank' || segment.text !== '');
}

/** Returns `passage` with each blank replaced by the result of `getText`. */
export function fillBlanks(passage: string, getText: (itemIndex: number) => string): string {
  return parsePassage(passage)
    .map((segment) => (segment.type === 'text' ? segment.text : getText(segment.itemIndex)))
    .join('');
}

export function getBlankIndexes(passage: string): number[] {
  return parsePassage(passage).flatMap((segment) => (segment.type === 'blank' ? [segment.itemIndex] : []));
}

/** Returns how far into `passage` the item's blank is, from 0 to 1, or null if the item has no blank. */
export function getBlankPosition(passage: string, itemIndex: number): number | null {
  const offset = passage.indexOf(`{{${itemIndex + 1}}}`);
  return offset === -1 ? null : offset / passage.length;
}
