const WORD_PATTERN = /[\p{Script=Latin}\d]+(?:(?:['’-]|[.,:](?=\d))[\p{Script=Latin}\d]+)*/gu;

/** Counts English words. "don't", "well-known" and "1,000" are one word each; Chinese text and emoji are none. */
export function countWords(text: string): number {
  return text.normalize('NFKC').match(WORD_PATTERN)?.length ?? 0;
}
