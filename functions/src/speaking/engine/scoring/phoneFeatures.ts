import { getPhoneUnit, SILENCE_UNIT } from '../Posteriorgram';
import { computeMean } from '../statistics';
import type { MeasuredPhone, MeasuredWord } from './measurements';
import { type Features, predictLinear } from './regression';
import type { PhoneProfile, ScoringModel } from './ScoringModel';

/** The input of a profile's confusion model. The square root keeps weak competitors visible. */
export function getConfusionInput(phone: MeasuredPhone): number[] {
  return phone.unitPosteriors.map(Math.sqrt);
}

/** Returns the features of each phone of `word`. They ignore other words, so Word mode can use them. */
export function extractPhoneFeatures(
  word: MeasuredWord,
  profiles: ScoringModel['phoneProfiles'],
): Features[] {
  const wordLogPosterior = computeMean(word.phones.map((phone) => phone.meanLogPosterior));
  const wordLogFrameCount = computeMean(word.phones.map((phone) => Math.log1p(phone.frameCount)));
  return word.phones.map((phone, index) => {
    const profile = profiles[phone.phone] as PhoneProfile;
    const unit = getPhoneUnit(phone.phone);
    const [isFirst, isLast] = [index === 0, index === word.phones.length - 1];
    return {
      confusionRating: predictLinear(profile.confusion, getConfusionInput(phone)),
      meanLogPosterior: phone.meanLogPosterior,
      minLogPosterior: phone.minLogPosterior,
      maxLogPosterior: phone.maxLogPosterior,
      entryLogPosterior: phone.entryLogPosterior,
      logPosteriorDeviation: phone.meanLogPosterior - profile.meanLogPosterior,
      typicalLogPosterior: profile.meanLogPosterior,
      meanPosterior: phone.unitPosteriors[unit] ?? 0,
      competitorPosterior: Math.max(...phone.unitPosteriors.filter((_, otherUnit) => otherUnit !== unit)),
      silencePosterior: phone.unitPosteriors[SILENCE_UNIT] ?? 0,
      clarity: phone.clarity,
      logFrameCount: Math.log1p(phone.frameCount),
      durationDeviation: Math.log1p(phone.frameCount) - profile.meanLogFrameCount,
      isVowel: Number(phone.stress !== null),
      isUnstressed: Number(phone.stress === 0),
      isFirst: Number(isFirst),
      isLast: Number(isLast),
      insertionFrameCount:
        (isFirst ? word.leadingInsertionFrameCount : 0) + (isLast ? word.trailingInsertionFrameCount : 0),
      previousLogPosterior: word.phones[index - 1]?.meanLogPosterior ?? wordLogPosterior,
      nextLogPosterior: word.phones[index + 1]?.meanLogPosterior ?? wordLogPosterior,
      wordLogPosterior,
      wordLogFrameCount,
      wordLogPhoneCount: Math.log(word.phones.length),
    };
  });
}
