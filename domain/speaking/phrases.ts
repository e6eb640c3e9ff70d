import { z } from 'zod';

import { ebookIssueSchema } from '@/domain/content/ebookIssue';
import { identifierSchema } from '@/domain/identifier';
import { pairedCueSchema } from '@/domain/subtitles/cue';

import { sentenceSetSchema } from './speakingPrompts';

export const phraseSourceTypeSchema = z.enum(['issue', 'sentenceSet', 'lesson', 'themeVideo']);
export type PhraseSourceType = z.infer<typeof phraseSourceTypeSchema>;

/** A word or a sentence to read aloud, with the document that holds it. */
export interface Phrase {
  sourceType: PhraseSourceType;
  sourceId: string;
  text: string;
  zh: string | null;
  kk: string | null;
  /** The model recording. Null when the device speaks the text. */
  audioKey: string | null;
}

/** Excludes phrases and patterns such as "used to + V". */
const SINGLE_WORD_PATTERN = /^[a-z][a-z'’-]*$/i;

const issuePhrasesSchema = ebookIssueSchema.pick({ id: true, wordList: true }).transform(({ id, wordList }) =>
  wordList
    .filter(({ word, kk }) => kk !== null && SINGLE_WORD_PATTERN.test(word))
    .map(({ word, zh, kk, audioKey }): Phrase => ({
      sourceType: 'issue',
      sourceId: id,
      text: word,
      zh,
      kk,
      audioKey,
    })),
);

const sentenceSetPhrasesSchema = sentenceSetSchema.transform(({ id, sentences }) =>
  sentences.map(({ en, zh, audioKey }): Phrase => ({
    sourceType: 'sentenceSet',
    sourceId: id,
    text: en,
    zh,
    kk: null,
    audioKey,
  })),
);

function createCuePhrasesSchema(sourceType: PhraseSourceType) {
  return z.object({ id: identifierSchema, cues: z.array(pairedCueSchema) }).transform(({ id, cues }) =>
    cues.map(({ en, zh }): Phrase => ({
      sourceType,
      sourceId: id,
      text: en,
      zh: zh || null,
      kk: null,
      audioKey: null,
    })),
  );
}

/** Where each type of source is stored, and the schema that reads its document as phrases. */
export const PHRASE_SOURCES: Record<PhraseSourceType, { collection: string; schema: z.ZodType<Phrase[]> }> = {
  issue: { collection: 'ebookIssues', schema: issuePhrasesSchema },
  sentenceSet: { collection: 'tutorPrompts', schema: sentenceSetPhrasesSchema },
  lesson: { collection: 'lessonContents', schema: createCuePhrasesSchema('lesson') },
  themeVideo: { collection: 'themeVideoContents', schema: createCuePhrasesSchema('themeVideo') },
};

export function getPhraseMode(sourceType: PhraseSourceType): 'word' | 'repeat' {
  return sourceType === 'issue' ? 'word' : 'repeat';
}

/** Puts phrases that are not in `recentTexts` first, then the least recent. `recentTexts` is newest first. */
export function orderPhrases(phrases: readonly Phrase[], recentTexts: readonly string[]): Phrase[] {
  const getRecency = ({ text }: Phrase) =>
    recentTexts.includes(text) ? recentTexts.length - recentTexts.indexOf(text) : 0;
  return [...phrases].sort((left, right) => getRecency(left) - getRecency(right));
}
