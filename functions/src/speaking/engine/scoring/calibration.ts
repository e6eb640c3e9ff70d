/** The ratings that map to the scores 0 and 100. */
export type RatingRange = readonly [number, number];

/** The experts rarely rate a sentence above 9 of 10, so clear native speech is predicted just under 0.9. */
export const SENTENCE_RATING_RANGE: RatingRange = [0.08, 0.9];
/** With this range, about 6% of the words that the experts rate perfect score below the pass mark. */
export const WORD_RATING_RANGE: RatingRange = [0.15, 1];
/** Training includes simulated errors, so even a clear phone is seldom predicted much above 0.9. */
export const PHONE_RATING_RANGE: RatingRange = [0, 0.9];
/** Wider tolerance for an accent, because Word mode also checks each phone against its minimal pairs. */
export const WORD_MODE_PHONE_RATING_RANGE: RatingRange = [0, 0.6];

/** Maps a rating linearly to an integer score from 0 to 100. */
export function convertToScore(rating: number, [minRating, maxRating]: RatingRange): number {
  const fraction = (rating - minRating) / (maxRating - minRating);
  return Math.round(100 * Math.min(Math.max(fraction, 0), 1));
}
