import { computeFraction, computeMean, computeQuantile } from '../statistics';
import { getFrameCount, type MeasuredWord } from './measurements';
import type { Features } from './regression';

export interface WordWithPhoneRatings extends MeasuredWord {
  /** One rating, 0–1, for each phone. */
  phoneRatings: number[];
}

/** Returns the features of each word: its own phones, its neighbors and the speaker's overall level. */
export function extractWordFeatures(words: readonly WordWithPhoneRatings[]): Features[] {
  const meanRatings = words.map((word) => computeMean(word.phoneRatings));
  const allPhones = words.flatMap((word) => word.phones);
  const utteranceRating = computeMean(meanRatings);
  const utteranceFeatures = {
    utteranceRating,
    utteranceMedianRating: computeQuantile(meanRatings, 0.5),
    utteranceLogPosterior: computeMean(allPhones.map((phone) => phone.meanLogPosterior)),
    utteranceClarity: computeMean(allPhones.map((phone) => phone.clarity)),
    utteranceLogFrameCount: computeMean(allPhones.map((phone) => Math.log1p(phone.frameCount))),
    utteranceLogGap: computeMean(words.map((word) => Math.log1p(word.precedingGapFrameCount))),
  };
  return words.map(({ phones, phoneRatings, ...word }, index) => ({
    meanRating: computeMean(phoneRatings),
    minRating: Math.min(...phoneRatings),
    maxRating: Math.max(...phoneRatings),
    ratingProduct: phoneRatings.reduce((product, rating) => product * rating, 1),
    lowRatingFraction: computeFraction(phoneRatings, (rating) => rating < 0.6),
    minVowelRating: Math.min(
      1,
      ...phoneRatings.filter((_, phoneIndex) => phones[phoneIndex]?.stress !== null),
    ),
    meanLogPosterior: computeMean(phones.map((phone) => phone.meanLogPosterior)),
    minLogPosterior: Math.min(...phones.map((phone) => phone.meanLogPosterior)),
    meanPeakLogPosterior: computeMean(phones.map((phone) => phone.maxLogPosterior)),
    clarity: computeMean(phones.map((phone) => phone.clarity)),
    logPhoneCount: Math.log(phones.length),
    logFramesPerPhone: Math.log1p(getFrameCount(word) / phones.length),
    logMaxPhoneFrameCount: Math.log1p(Math.max(...phones.map((phone) => phone.frameCount))),
    singleFrameFraction: computeFraction(phones, (phone) => phone.frameCount <= 1),
    logPrecedingGap: Math.log1p(word.precedingGapFrameCount),
    logFollowingGap: Math.log1p(words[index + 1]?.precedingGapFrameCount ?? 0),
    logInsertionFrameCount: Math.log1p(word.leadingInsertionFrameCount + word.trailingInsertionFrameCount),
    previousRating: meanRatings[index - 1] ?? utteranceRating,
    nextRating: meanRatings[index + 1] ?? utteranceRating,
    ...utteranceFeatures,
  }));
}
