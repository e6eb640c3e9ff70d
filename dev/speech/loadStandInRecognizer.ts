import { phoneSchema } from '@/domain/speaking/phone';
import {
  normalizeWord,
  parsePrompt,
  type PromptWord,
} from '@/functions/src/speaking/engine/lexicon/parsePrompt';
import type { Recognizer } from '@/functions/src/speaking/engine/Recognizer';
import scoringModel from '@/functions/src/speaking/engine/vosk/scoringModel.json';

import { estimatePosteriorgram } from './estimatePosteriorgram';
import { SphinxDecoder } from './SphinxDecoder';
import { detectVoiceActivity } from './voiceActivity';

/** These absorb the speech between keywords, which would otherwise be recognized as more keywords. */
const COMMON_WORDS = `i you we they he she it my your the a an and but because so to of in on at with for
  is are was am be have has do don't can will like love want go went think really very not yes no this that
  there every day usually sometimes favorite good`;

/** A recognizer that needs no download. It is much less accurate, and recognizes only listed words. */
export async function loadStandInRecognizer(): Promise<Recognizer> {
  const decoder = await SphinxDecoder.load();
  const anyPhonesRule = `(${phoneSchema.options.map((phone) => decoder.defineToken([{ phone }])).join(' | ')})*`;
  const getTokens = (word: PromptWord) => word.pronunciations.map((variant) => decoder.defineToken(variant));
  const createPromptRule = (prompt: PromptWord[]) =>
    prompt
      .map(getTokens)
      .filter((tokens) => tokens.length > 0)
      .map((tokens) => `(${[...new Set(tokens)].join(' | ')})`)
      .join(' ');

  const computePosteriorgram: Recognizer['computePosteriorgram'] = ({ samples }, prompts) => {
    const promptTokens = decoder.recognizeTokens(samples, prompts.map(createPromptRule).join(' | '));
    const alignedPhones = decoder.alignPhones(
      samples,
      promptTokens.map((token) => token.t),
    );
    const freePhones = decoder.recognizeTokens(samples, anyPhonesRule);
    return estimatePosteriorgram(alignedPhones, freePhones, detectVoiceActivity(samples));
  };

  return {
    scoringModel,
    computePosteriorgram,
    async recognizeSpeech(recording, keywords) {
      const words = parsePrompt([COMMON_WORDS, ...keywords].join(' '));
      const wordsByToken = new Map(
        words.flatMap((word) => getTokens(word).map((token) => [token, normalizeWord(word.text)])),
      );
      const tokens = decoder.recognizeTokens(recording.samples, `(${[...wordsByToken.keys()].join(' | ')})*`);
      const text = tokens.map((token) => wordsByToken.get(token.t)).join(' ');
      return { text, posteriorgram: text ? computePosteriorgram(recording, [parsePrompt(text)]) : null };
    },
  };
}
