import type { Span } from './writingError';

export interface TextPart<Mark> {
  text: string;
  start: number;
  /** Null for the text between marks. */
  mark: Mark | null;
}

/** Splits `text` into marked and unmarked parts. The spans of `marks` must not overlap. */
export function splitAtSpans<Mark extends { span: Span }>(
  text: string,
  marks: readonly Mark[],
): TextPart<Mark>[] {
  const parts: TextPart<Mark>[] = [];
  let position = 0;
  for (const mark of [...marks].sort((left, right) => left.span.start - right.span.start)) {
    const { start, end } = mark.span;
    parts.push({ text: text.slice(position, start), start: position, mark: null });
    parts.push({ text: text.slice(start, end), start, mark });
    position = end;
  }
  parts.push({ text: text.slice(position), start: position, mark: null });
  return parts.filter((part) => part.text !== '');
}
