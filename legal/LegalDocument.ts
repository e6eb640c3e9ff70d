import type { Language } from '@/domain/language';

interface Credit {
  name: string;
  /** The authors and the license. */
  attribution: string;
}

export interface LegalSection {
  heading: string;
  paragraphs?: string[];
  credits?: Credit[];
}

export type LegalDocument = Record<Language, { title: string; sections: LegalSection[] }>;
