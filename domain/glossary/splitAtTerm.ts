import { partOfSpeechSchema } from './glossaryEntry';
import { createGlossaryIndex } from './glossaryIndex';
import { segmentText } from './segmentText';

export interface SentencePart {
  text: string;
  isTerm: boolean;
}

/** Splits `sentence` into parts that concatenate to it, and marks each form of `term`, inflected or not. */
export function splitAtTerm(sentence: string, term: string, partOfSpeech: string | null): SentencePart[] {
  const index = createGlossaryIndex([
    {
      term,
      // A phrase is inflected both as a verb and as a noun.
      partOfSpeech: partOfSpeechSchema.catch('phrase').parse(partOfSpeech),
      kk: null,
      zh: '',
      forms: [],
      audioKey: null,
    },
  ]);
  return segmentText(sentence, index).map(({ text, entry }) => ({ text, isTerm: entry?.term === term }));
}
