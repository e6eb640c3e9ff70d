import { AppError } from '@/domain/AppError';

import { alignPrompt } from './alignment/alignPrompt';
import type { Recording } from './audio/Recording';
import { parsePrompt, type PromptWord } from './lexicon/parsePrompt';
import type { Recognizer } from './Recognizer';
import { hasSpeech, scoreReply, scoreSentence, scoreWord } from './scoring/assessPosteriorgram';
import { convertToScore, SENTENCE_RATING_RANGE } from './scoring/calibration';
import { measureUtterance } from './scoring/measurements';
import { rateUtterance } from './scoring/rateUtterance';
import type { SpeechEngine, TranscriptionResult } from './SpeechEngine';

/** More words than anyone says in the longest recording. It bounds the alignment's memory. */
const MAX_PROMPT_WORD_COUNT = 300;

export function createSpeechEngine(recognizer: Recognizer): SpeechEngine {
  const { scoringModel } = recognizer;
  return {
    async assessWord(recording, word) {
      const prompt = parseScorablePrompt(word);
      return scoreWord(recognizer.computePosteriorgram(recording, [prompt]), prompt, scoringModel);
    },
    async assessSentence(recording, text) {
      const prompt = parseScorablePrompt(text);
      return scoreSentence(recognizer.computePosteriorgram(recording, [prompt]), prompt, scoringModel);
    },
    async assessReply(recording, replies) {
      if (replies.length === 0) throw new AppError('invalidInput', 'replies must not be empty.');
      const prompts = replies.map(parseScorablePrompt);
      return scoreReply(recognizer.computePosteriorgram(recording, prompts), prompts, scoringModel);
    },
    transcribe: (recording, keywords) => transcribeRecording(recognizer, recording, keywords),
  };
}

function hasKnownWord(prompt: readonly PromptWord[]): boolean {
  return prompt.some((word) => word.pronunciations.length > 0);
}

function parseScorablePrompt(text: string): PromptWord[] {
  const prompt = parsePrompt(text);
  if (prompt.length > MAX_PROMPT_WORD_COUNT) {
    throw new AppError(
      'invalidInput',
      `The prompt has ${prompt.length} words; the maximum is ${MAX_PROMPT_WORD_COUNT}.`,
    );
  }
  if (!hasKnownWord(prompt)) {
    throw new AppError('invalidInput', `The prompt "${text}" has no word with a known pronunciation.`);
  }
  return prompt;
}

async function transcribeRecording(
  recognizer: Recognizer,
  recording: Recording,
  keywords: readonly string[],
): Promise<TranscriptionResult> {
  const { text, posteriorgram } = await recognizer.recognizeSpeech(recording, keywords);
  const prompt = parsePrompt(text);
  if (!hasKnownWord(prompt) || !posteriorgram || !hasSpeech(posteriorgram)) {
    return { status: 'rejected', reason: 'noSpeech' };
  }

  const utterance = measureUtterance(posteriorgram, alignPrompt(posteriorgram, prompt));
  const { total } = rateUtterance(utterance, recognizer.scoringModel);
  return { status: 'scored', text, score: convertToScore(total, SENTENCE_RATING_RANGE) };
}
