export const MIN_ESSAY_WORD_COUNT = 120;
export const MAX_ESSAY_WORD_COUNT = 600;

/** Lengths are in UTF-16 code units. */
export const MAX_ESSAY_LENGTH = 10_000;
export const MAX_TRANSLATION_LENGTH = 300;
