import type { MeasuredUtterance, MeasuredWord } from './measurements';
import { extractPhoneFeatures } from './phoneFeatures';
import { type Features, predictValue, type Regressor } from './regression';
import type { ScoringModel } from './ScoringModel';
import { extractMatchFeatures, extractSentenceFeatures, type RatedWord } from './sentenceFeatures';
import { extractWordFeatures, type WordWithPhoneRatings } from './wordFeatures';

/** Predicted expert ratings, each 0–1. */
export interface RatedUtterance {
  /** The words of the prompt that have a dictionary pronunciation. */
  words: RatedWord[];
  total: number;
  accuracy: number;
  fluency: number;
  match: number;
}

function predictRating(regressor: Regressor, features: Features): number {
  return Math.min(Math.max(predictValue(regressor, features), 0), 1);
}

export function isScorable(word: Pick<MeasuredWord, 'phones'>): boolean {
  return word.phones.length > 0;
}

export function ratePhones(
  utterance: MeasuredUtterance,
  model: Pick<ScoringModel, 'phoneProfiles' | 'phone'>,
): WordWithPhoneRatings[] {
  return utterance.words.filter(isScorable).map((word) => ({
    ...word,
    phoneRatings: extractPhoneFeatures(word, model.phoneProfiles).map((features) =>
      predictRating(model.phone, features),
    ),
  }));
}

export function rateWords(words: readonly WordWithPhoneRatings[], regressor: Regressor): RatedWord[] {
  const ratings = extractWordFeatures(words).map((features) => predictRating(regressor, features));
  return words.map((word, index) => ({ ...word, rating: ratings[index] ?? 0 }));
}

/** Rates the phones, then the words from the phones, then the sentence from both. */
export function rateUtterance(utterance: MeasuredUtterance, model: ScoringModel): RatedUtterance {
  const words = rateWords(ratePhones(utterance, model), model.word);
  const features = extractSentenceFeatures(utterance, words);
  return {
    words,
    total: predictRating(model.total, features),
    accuracy: predictRating(model.accuracy, features),
    fluency: predictRating(model.fluency, features),
    match: predictRating(model.match, extractMatchFeatures(utterance, words)),
  };
}
