import type { GlossaryEntry } from '@/domain/glossary/glossaryEntry';

/** Concatenates `factor` copies of a list. */
export function repeatItems<Item>(factor: number, createCopy: (copyIndex: number) => Item[]): Item[] {
  return Array.from({ length: factor }, (_, copyIndex) => createCopy(copyIndex)).flat();
}

/** The first copy keeps its terms, and each other copy has terms of its own. */
export function repeatGlossary(glossary: GlossaryEntry[], factor: number): GlossaryEntry[] {
  return repeatItems(factor, (copyIndex) =>
    glossary.map((entry) => ({ ...entry, term: 'x'.repeat(copyIndex) + entry.term })),
  );
}
