import type { Recording } from './audio/Recording';
import type { PromptWord } from './lexicon/parsePrompt';
import type { Posteriorgram } from './Posteriorgram';
import type { ScoringModel } from './scoring/ScoringModel';

/** The part of the speech engine that depends on an acoustic model. */
export interface Recognizer {
  /** Weights trained on this recognizer's posteriors. */
  scoringModel: ScoringModel;
  /** `prompts` are the texts that the recording will be aligned with; a recognizer may ignore them. */
  computePosteriorgram(recording: Recording, prompts: readonly PromptWord[][]): Posteriorgram;
  /** Returns lower-case words. A recognizer with no open vocabulary reports only `keywords`. */
  recognizeWords(recording: Recording, keywords: readonly string[]): Promise<string>;
}
