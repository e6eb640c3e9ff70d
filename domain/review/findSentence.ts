/** Sentence-final punctuation, unless it ends a title such as "Mr.", and the space before a capital. */
const SENTENCE_END_PATTERN = /(?<!\b(?:Mr|Mrs|Ms|Dr|Mt|St))[.!?]+["”’]?\s+(?=["“‘]?[A-Z])/g;

/** Returns the sentence of `paragraph` that contains the character at `characterIndex`. */
export function findSentence(paragraph: string, characterIndex: number): string {
  const boundaries = Array.from(
    paragraph.matchAll(SENTENCE_END_PATTERN),
    (match) => match.index + match[0].length,
  );
  const startIndex = boundaries.findLast((boundary) => boundary <= characterIndex) ?? 0;
  const endIndex = boundaries.find((boundary) => boundary > characterIndex);
  return paragraph.slice(startIndex, endIndex).trim();
}
