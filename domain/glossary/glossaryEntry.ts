import { z } from 'zod';

import type { LocalizedText } from '@/domain/language';

export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'phrase',
  'name',
  'pronoun',
  'preposition',
  'conjunction',
  'determiner',
  'auxiliary',
  'number',
  'interjection',
] as const;
export const partOfSpeechSchema = z.enum(PARTS_OF_SPEECH);
export type PartOfSpeech = z.infer<typeof partOfSpeechSchema>;

export const PART_OF_SPEECH_LABELS: Record<PartOfSpeech, LocalizedText> = {
  noun: { 'zh-TW': '名詞', en: 'n.' },
  verb: { 'zh-TW': '動詞', en: 'v.' },
  adjective: { 'zh-TW': '形容詞', en: 'adj.' },
  adverb: { 'zh-TW': '副詞', en: 'adv.' },
  phrase: { 'zh-TW': '片語', en: 'phr.' },
  name: { 'zh-TW': '專有名詞', en: 'name' },
  pronoun: { 'zh-TW': '代名詞', en: 'pron.' },
  preposition: { 'zh-TW': '介系詞', en: 'prep.' },
  conjunction: { 'zh-TW': '連接詞', en: 'conj.' },
  determiner: { 'zh-TW': '限定詞', en: 'det.' },
  auxiliary: { 'zh-TW': '助動詞', en: 'aux.' },
  number: { 'zh-TW': '數詞', en: 'num.' },
  interjection: { 'zh-TW': '感嘆詞', en: 'int.' },
};

export const glossaryEntrySchema = z.object({
  /** The dictionary form of a word or phrase: "catch on". */
  term: z.string(),
  /** KK phonetics without brackets. Null when the pronunciation is unknown. */
  kk: z.string().nullable(),
  partOfSpeech: partOfSpeechSchema,
  zh: z.string(),
  /** Spellings that inflection rules do not produce: "cacti", "made up her mind". */
  forms: z.array(z.string()),
  /** Null when the term has no recording, in which case the device speaks it. */
  audioKey: z.string().nullable(),
});
export type GlossaryEntry = z.infer<typeof glossaryEntrySchema>;
