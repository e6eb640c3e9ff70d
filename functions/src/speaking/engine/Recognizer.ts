import type { Recording } from './audio/Recording';
import type { PromptWord } from './lexicon/parsePrompt';
import type { Posteriorgram } from './Posteriorgram';
import type { ScoringModel } from './scoring/ScoringModel';

interface Recognition {
  /** Lower-case words. */
  text: string;
  /** Null if the recognizer needs words to compute it and `text` has none. */
  posteriorgram: Posteriorgram | null;
}

/** The part of the speech engine that depends on an acoustic model. */
export interface Recognizer {
  /** Weights trained on this recognizer's posteriors. */
  scoringModel: ScoringModel;
  /** `prompts` are the texts that the recording will be aligned with; a recognizer may ignore them. */
  computePosteriorgram(recording: Recording, prompts: readonly PromptWord[][]): Posteriorgram;
  /** A recognizer with no open vocabulary reports only `keywords`. */
  recognizeSpeech(recording: Recording, keywords: readonly string[]): Promise<Recognition>;
}
