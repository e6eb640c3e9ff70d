import type { Explanation } from '@/domain/content/lesson';
import type { GlossaryEntry } from '@/domain/glossary/glossaryEntry';
import { createGlossaryIndex } from '@/domain/glossary/glossaryIndex';
import { segmentText } from '@/domain/glossary/segmentText';
import type { VideoSource } from '@/domain/publishing/sourceFields';
import type { PairedCue } from '@/domain/subtitles/cue';

import { buildExample } from './buildGlossary';

export function buildExplanations({ explanations }: VideoSource, cues: PairedCue[]): Explanation[] {
  return explanations.map((source) => ({
    type: source.type,
    term: source.term,
    note: source.note,
    example: buildExample(source),
    startSec: findFirstCue(source.term, cues)?.startSec ?? null,
  }));
}

function findFirstCue(term: string, cues: PairedCue[]): PairedCue | undefined {
  // A phrase inflects both as a verb and as a noun, so this also finds "caught on" and "lanterns".
  const entry: GlossaryEntry = { term, partOfSpeech: 'phrase', kk: null, zh: '', forms: [], audioKey: null };
  const index = createGlossaryIndex([entry]);
  return cues.find((cue) => segmentText(cue.en, index).some((segment) => segment.entry === entry));
}
