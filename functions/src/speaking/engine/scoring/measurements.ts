import {
  type AlignedPhone,
  type AlignedWord,
  type Alignment,
  alignPrompt,
  type Segment,
} from '../alignment/alignPrompt';
import {
  getEntryState,
  getPhoneUnit,
  LOG_POSTERIOR_FLOOR,
  type Posteriorgram,
  UNIT_COUNT,
} from '../Posteriorgram';
import { computeMean, computeSum, createRange } from '../statistics';

/** Speech within this many frames of a word's edge is heard as part of the word. */
const EDGE_FRAME_COUNT = 5;

export interface MeasuredPhone extends AlignedPhone {
  frameCount: number;
  meanLogPosterior: number;
  minLogPosterior: number;
  maxLogPosterior: number;
  entryLogPosterior: number;
  /** The mean log posterior of each frame's best unit: how distinct the sound is, right or wrong. */
  clarity: number;
  /** The mean posterior of every unit in the phone's frames. */
  unitPosteriors: number[];
}

export interface MeasuredWord extends AlignedWord {
  phones: MeasuredPhone[];
  /** The frames between the previous spoken word and this one; 0 for the first. */
  precedingGapFrameCount: number;
  /** The speech frames that directly precede the word and belong to no word. */
  leadingInsertionFrameCount: number;
  /** The speech frames that directly follow the word and belong to no word. */
  trailingInsertionFrameCount: number;
}

/** What the posteriors say about an alignment, independent of any trained weight. */
export interface MeasuredUtterance {
  words: MeasuredWord[];
  speechFrameCount: number;
  /** The speech frames that belong to no word. */
  insertionFrameCount: number;
  /** The number of runs of frames with the same best phone. */
  recognizedPhoneCount: number;
  /** The log score of the alignment less that of the best unit in every frame. */
  logScoreDeficit: number;
  /** The log score of the alignment less that of its phones in reverse order, which stand for other speech. */
  logScoreAdvantage: number;
}

export function getFrameCount({ startFrame, endFrame }: Segment): number {
  return endFrame - startFrame;
}

export function countSpeechFrames(
  posteriorgram: Posteriorgram,
  startFrame = 0,
  endFrame = posteriorgram.frameCount,
): number {
  return createRange(startFrame, endFrame).filter((frame) => posteriorgram.isSpeech(frame)).length;
}

export function measureUtterance(posteriorgram: Posteriorgram, alignment: Alignment): MeasuredUtterance {
  const frames = createRange(0, posteriorgram.frameCount);
  const spokenWords = alignment.words.filter((word) => getFrameCount(word) > 0);
  const speechFrameCount = countSpeechFrames(posteriorgram);
  const wordSpeechFrameCounts = spokenWords.map((word) =>
    countSpeechFrames(posteriorgram, word.startFrame, word.endFrame),
  );
  const startsPhone = (frame: number) =>
    posteriorgram.isSpeech(frame) &&
    posteriorgram.getBestUnit(frame) !== posteriorgram.getBestUnit(frame - 1);
  return {
    words: alignment.words.map((word) => measureWord(posteriorgram, word, spokenWords)),
    speechFrameCount,
    insertionFrameCount: speechFrameCount - computeSum(wordSpeechFrameCounts),
    recognizedPhoneCount: frames.filter(startsPhone).length,
    logScoreDeficit:
      alignment.logScore - computeSum(frames.map((frame) => getBestLogPosterior(posteriorgram, frame))),
    logScoreAdvantage: alignment.logScore - alignReversed(posteriorgram, alignment).logScore,
  };
}

function alignReversed(posteriorgram: Posteriorgram, { words }: Alignment): Alignment {
  const reversedPrompt = words.toReversed().map(({ text, phones }) => ({
    text,
    pronunciations: phones.length > 0 ? [phones.toReversed()] : [],
  }));
  return alignPrompt(posteriorgram, reversedPrompt);
}

function getBestLogPosterior(posteriorgram: Posteriorgram, frame: number): number {
  return posteriorgram.getUnitLogPosterior(frame, posteriorgram.getBestUnit(frame));
}

function measureWord(
  posteriorgram: Posteriorgram,
  word: AlignedWord,
  spokenWords: AlignedWord[],
): MeasuredWord {
  const previousEnd = spokenWords.findLast((other) => other.endFrame <= word.startFrame)?.endFrame;
  const nextStart = spokenWords.find((other) => other.startFrame >= word.endFrame)?.startFrame;
  return {
    ...word,
    phones: word.phones.map((phone) => measurePhone(posteriorgram, phone)),
    precedingGapFrameCount: word.startFrame - (previousEnd ?? word.startFrame),
    leadingInsertionFrameCount: countSpeechFrames(
      posteriorgram,
      Math.max(previousEnd ?? 0, word.startFrame - EDGE_FRAME_COUNT),
      word.startFrame,
    ),
    trailingInsertionFrameCount: countSpeechFrames(
      posteriorgram,
      word.endFrame,
      Math.min(nextStart ?? posteriorgram.frameCount, word.endFrame + EDGE_FRAME_COUNT),
    ),
  };
}

function measurePhone(posteriorgram: Posteriorgram, phone: AlignedPhone): MeasuredPhone {
  const unit = getPhoneUnit(phone.phone);
  const frames = createRange(phone.startFrame, phone.endFrame);
  const isOmitted = frames.length === 0;
  const logPosteriors = isOmitted
    ? [LOG_POSTERIOR_FLOOR]
    : frames.map((frame) => posteriorgram.getUnitLogPosterior(frame, unit));
  return {
    ...phone,
    frameCount: frames.length,
    meanLogPosterior: computeMean(logPosteriors),
    minLogPosterior: Math.min(...logPosteriors),
    maxLogPosterior: Math.max(...logPosteriors),
    entryLogPosterior: isOmitted
      ? LOG_POSTERIOR_FLOOR
      : posteriorgram.getStateLogPosterior(phone.startFrame, getEntryState(unit)),
    clarity: computeMean(frames.map((frame) => getBestLogPosterior(posteriorgram, frame))),
    unitPosteriors: createRange(0, UNIT_COUNT).map((otherUnit) =>
      computeMean(frames.map((frame) => posteriorgram.getUnitPosterior(frame, otherUnit))),
    ),
  };
}
