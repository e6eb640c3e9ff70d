import type { GlossaryEntry } from '@/domain/glossary/glossaryEntry';
import { createGlossaryIndex, type GlossaryIndex } from '@/domain/glossary/glossaryIndex';
import { segmentText } from '@/domain/glossary/segmentText';

import type { Shot } from './createStoryboard';
import { loadSharedGlossary } from './loadSources';
import type { GlossarySource, VideoSource } from './sourceSchemas';

const sharedGlossary = loadSharedGlossary();

export function indexGlossary(glossary: GlossarySource): GlossaryIndex {
  return createGlossaryIndex(
    glossary.map((entry): GlossaryEntry => ({ kk: null, forms: [], audioKey: null, ...entry })),
  );
}

/** Returns a glossary entry for each phrase that `video` explains. */
export function listExplainedPhrases(video: VideoSource): GlossarySource {
  return video.explanations
    .filter((explanation) => explanation.type === 'phrase')
    .map(({ term, zh }) => ({ term, partOfSpeech: 'phrase', zh }));
}

/** Returns the entries that `shots` use. An entry of `ownGlossary` replaces a shared one with its term. */
export function selectGlossary(shots: Shot[], ownGlossary: GlossarySource): GlossarySource {
  const entries = [...ownGlossary, ...sharedGlossary];
  const glossaryIndex = indexGlossary(entries);
  const usedTerms = new Set(
    shots
      .flatMap((shot) => shot.sentences)
      .flatMap((sentence) => segmentText(sentence.en, glossaryIndex))
      .map((segment) => segment.entry?.term),
  );
  return entries
    .filter((entry) => usedTerms.has(entry.term))
    .filter(
      (entry, index, usedEntries) => usedEntries.findIndex(({ term }) => term === entry.term) === index,
    );
}
