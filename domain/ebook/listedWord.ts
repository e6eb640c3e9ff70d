import type { WordListEntry } from '@/domain/content/ebookIssue';
import type { WordOccurrence } from '@/domain/glossary/wordOccurrence';

type ListedWord = Pick<WordOccurrence, 'text' | 'entry'> & { sentence: WordListEntry['example'] };

export function convertListedWord({ word, example, ...fields }: WordListEntry): ListedWord {
  return { text: word, entry: { term: word, forms: [], ...fields }, sentence: example };
}
