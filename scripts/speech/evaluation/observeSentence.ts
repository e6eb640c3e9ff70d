import { PASSING_SCORE } from '@/domain/speaking/assessment';
import { scoreReply, scoreSentence } from '@/functions/src/speaking/engine/scoring/assessPosteriorgram';
import type { ScoringModel } from '@/functions/src/speaking/engine/scoring/ScoringModel';
import { createRange } from '@/functions/src/speaking/engine/statistics';

import type { Clip } from '../corpus';
import { type ChangedPrompt, insertWord, pickOtherClip, substituteWord } from '../promptErrors';
import type { Random } from '../random';
import type { Observation } from './metrics';

const REPLY_COUNT = 10;

/** Compares the scores of `clip` with the experts'. A rejected clip and its words count as 0. */
export function observeAgreement(clip: Clip, model: ScoringModel): Observation[] {
  const result = scoreSentence(clip.posteriorgram, clip.prompt, model);
  const assessment = result.status === 'scored' ? result.assessment : null;
  const wordObservations = clip.words.flatMap(({ accuracy }, index): Observation[] => {
    const score = assessment?.words[index]?.score ?? assessment?.accuracy ?? 0;
    const agreement: Observation = { name: 'Word r', pair: [accuracy, score] };
    return accuracy === 1
      ? [agreement, { name: 'Perfect words flagged', isTrue: score < PASSING_SCORE }]
      : [agreement];
  });
  return [
    { name: 'Sentence r', pair: [clip.total, assessment?.score ?? 0] },
    { name: 'Accuracy r', pair: [clip.accuracy, assessment?.accuracy ?? 0] },
    { name: 'Fluency r', pair: [clip.fluency, assessment?.fluency ?? 0] },
    ...wordObservations,
    { name: 'Right sentences rejected', isTrue: assessment === null },
  ];
}

/** Scores `clip` against prompts that differ from what was read. */
export function observeErrorDetection(
  clip: Clip,
  clips: readonly Clip[],
  model: ScoringModel,
  random: Random,
): Observation[] {
  const isFlagged = ({ prompt, wordIndex }: ChangedPrompt) => {
    const result = scoreSentence(clip.posteriorgram, prompt, model);
    return result.status === 'rejected' || result.assessment.words[wordIndex]?.status !== 'correct';
  };
  const pickOtherPrompt = () => pickOtherClip(clip, clips, random).prompt;
  const wrongResult = scoreSentence(clip.posteriorgram, pickOtherPrompt(), model);
  const replies = [...createRange(1, REPLY_COUNT).map(pickOtherPrompt), clip.prompt];
  const replyResult = scoreReply(clip.posteriorgram, replies, model);
  return [
    { name: 'Wrong sentences rejected', isTrue: wrongResult.status === 'rejected' },
    { name: 'Substituted words flagged', isTrue: isFlagged(substituteWord(clip, clips, random)) },
    { name: 'Omitted words flagged', isTrue: isFlagged(insertWord(clip, clips, random)) },
    {
      name: `Right one of ${REPLY_COUNT} replies`,
      isTrue: replyResult.status === 'scored' && replyResult.replyIndex === REPLY_COUNT - 1,
    },
  ];
}
