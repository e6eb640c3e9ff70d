import type { GlossaryIndex } from './glossaryIndex';
import { segmentText } from './segmentText';

/** Returns the words of `texts` for which a tap would show no meaning, in lower case and sorted. */
export function findMissingWords(texts: string[], index: GlossaryIndex): string[] {
  const missingWords = texts
    .flatMap((text) => segmentText(text, index))
    .filter((segment) => segment.isWord && segment.entry === null)
    .map((segment) => segment.text.toLowerCase());
  return [...new Set(missingWords)].sort();
}
