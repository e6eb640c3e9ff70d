import { PART_OF_SPEECH_LABELS } from '@/domain/glossary/glossaryEntry';
import type { Level } from '@/domain/level';
import { getKkPhonetics } from '@/functions/src/phonetics/getKkPhonetics';

import type { WordSource } from '../sourceSchemas';

export const LEVEL_LABELS: Record<Level, { en: string; zh: string }> = {
  beginner: { en: 'Beginner', zh: '初級' },
  intermediate: { en: 'Intermediate', zh: '中級' },
  upper: { en: 'Upper-Intermediate', zh: '中高級' },
};

export function formatPhonetics({ term, partOfSpeech }: WordSource): string {
  const kk = getKkPhonetics(term, partOfSpeech);
  if (kk === null) throw new Error(`No phonetics for the key word "${term}".`);
  return `[${kk}]`;
}

export function formatMeaning({ partOfSpeech, zh }: WordSource): string {
  return `${PART_OF_SPEECH_LABELS[partOfSpeech].en} ${zh}`;
}

/** Puts the Chinese meaning of an explained term before the explanation's note. */
export function formatNote(zh: string, note: string): string {
  return `「${zh}」。${note}`;
}
