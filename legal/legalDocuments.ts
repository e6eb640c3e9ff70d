import { credits } from './credits';
import { privacy } from './privacy';
import { terms } from './terms';

export const LEGAL_DOCUMENTS = { terms, privacy, credits };
export type LegalDocumentName = keyof typeof LEGAL_DOCUMENTS;
export const LEGAL_DOCUMENT_NAMES = Object.keys(LEGAL_DOCUMENTS) as LegalDocumentName[];
