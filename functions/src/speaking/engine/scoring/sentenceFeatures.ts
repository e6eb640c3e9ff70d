import {
  computeFraction,
  computeMean,
  computeQuantile,
  computeStandardDeviation,
  computeSum,
} from '../statistics';
import { getFrameCount, type MeasuredUtterance } from './measurements';
import type { Features } from './regression';
import type { WordWithPhoneRatings } from './wordFeatures';

/** A gap of at least this many frames (210 ms) is heard as a pause. */
const MIN_PAUSE_FRAME_COUNT = 7;
/** The sentence lengths of the training data. A shorter or longer prompt counts as the nearest of them. */
const MIN_WORD_COUNT = 4;
const MAX_WORD_COUNT = 10;

export interface RatedWord extends WordWithPhoneRatings {
  rating: number;
}

/** Every feature is bounded, or is a mean, a fraction or a quantile, so it holds for a prompt of any length. */
export function extractSentenceFeatures(utterance: MeasuredUtterance, words: readonly RatedWord[]): Features {
  const phones = words.flatMap((word) => word.phones);
  const phoneRatings = words.flatMap((word) => word.phoneRatings);
  const wordRatings = words.map((word) => word.rating);
  const logFrameCounts = phones.map((phone) => Math.log1p(phone.frameCount));
  const gaps = words.slice(1).map((word) => word.precedingGapFrameCount);
  const wordFrameCount = computeSum(words.map(getFrameCount));
  return {
    meanWordRating: computeMean(wordRatings),
    lowWordRating: computeQuantile(wordRatings, 0.1),
    medianWordRating: computeQuantile(wordRatings, 0.5),
    meanPhoneRating: computeMean(phoneRatings),
    lowPhoneRating: computeQuantile(phoneRatings, 0.2),
    medianPhoneRating: computeQuantile(phoneRatings, 0.5),
    meanLogPosterior: computeMean(phones.map((phone) => phone.meanLogPosterior)),
    meanPosterior: computeMean(phones.map((phone) => Math.exp(phone.meanLogPosterior))),
    meanPeakLogPosterior: computeMean(phones.map((phone) => phone.maxLogPosterior)),
    meanEntryLogPosterior: computeMean(phones.map((phone) => phone.entryLogPosterior)),
    clarity: computeMean(phones.map((phone) => phone.clarity)),
    meanLogFrameCount: computeMean(logFrameCounts),
    logFrameCountDeviation: computeStandardDeviation(logFrameCounts),
    logFramesPerPhone: Math.log1p((wordFrameCount + computeSum(gaps)) / phones.length),
    meanLogGap: computeMean(gaps.map(Math.log1p)),
    logLongGap: Math.log1p(computeQuantile(gaps, 0.9)),
    pauseFraction: computeFraction(gaps, (gap) => gap >= MIN_PAUSE_FRAME_COUNT),
    // The experts rate a short sentence a little higher than a long one of the same quality.
    wordCount: Math.min(Math.max(words.length, MIN_WORD_COUNT), MAX_WORD_COUNT),
    logPhonesPerWord: Math.log(phones.length / words.length),
    ...extractCoverageFeatures(utterance, words),
  };
}

/** Returns the features that tell a reading of the prompt, however poor, from other speech. */
export function extractMatchFeatures(utterance: MeasuredUtterance, words: readonly RatedWord[]): Features {
  const phoneCount = computeSum(words.map((word) => word.phones.length));
  return { ...extractSentenceFeatures(utterance, words), logPhoneCount: Math.log(Math.min(phoneCount, 40)) };
}

function extractCoverageFeatures(utterance: MeasuredUtterance, words: readonly RatedWord[]): Features {
  const phones = words.flatMap((word) => word.phones);
  const speechFrameCount = Math.max(1, utterance.speechFrameCount);
  return {
    omittedPhoneFraction: computeFraction(phones, (phone) => phone.frameCount === 0),
    singleFrameFraction: computeFraction(phones, (phone) => phone.frameCount === 1),
    recognizedFraction: computeFraction(phones, (phone) => phone.maxLogPosterior > -1.5),
    insertionFraction: utterance.insertionFrameCount / speechFrameCount,
    logPhoneCountRatio: Math.log((1 + utterance.recognizedPhoneCount) / (1 + phones.length)),
    logDeficitPerFrame: Math.log1p(-utterance.logScoreDeficit / speechFrameCount),
    logDeficitPerPhone: Math.log1p(-utterance.logScoreDeficit / phones.length),
    advantagePerPhone: Math.asinh(utterance.logScoreAdvantage / phones.length),
    advantagePerFrame: Math.asinh(utterance.logScoreAdvantage / speechFrameCount),
  };
}
