import type { Language } from '@/domain/language';

export type LegalDocument = Record<
  Language,
  { title: string; sections: { heading: string; paragraphs: string[] }[] }
>;
