import type { AnalysisModel } from '@/functions/src/writing/engine/model/loadEnglishModel';
import { stemIsolatedWord } from '@/functions/src/writing/engine/text/stemWord';
import { tokenize } from '@/functions/src/writing/engine/text/tokenize';

const CONTENT_TAGS = ['NOUN', 'PROPN', 'VERB', 'ADJ'] as const;

/** For each of `lines`, the stems of the words that are mostly content words. */
export function listContentStems(lines: string[], { lexicon, morphology }: AnalysisModel): string[][] {
  const isContentWord = (word: string) =>
    CONTENT_TAGS.reduce((share, tag) => share + lexicon.getTagShare(word, tag), 0) > 0.5;
  const stemsByWord = new Map(
    [...lexicon.entries.keys()]
      .filter(isContentWord)
      .map((word) => [word, stemIsolatedWord(word, morphology)]),
  );
  return lines.map((line) => tokenize(line).flatMap(({ word }) => stemsByWord.get(word) ?? []));
}
