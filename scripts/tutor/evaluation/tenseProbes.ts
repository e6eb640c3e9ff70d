import path from 'node:path';

import englishModel from 'wink-eng-lite-web-model';
import winkNlp from 'wink-nlp';

import { readLines } from '../readDataFile';
import { readRatedEssays } from '../training/essayRegression';

/** A text in which the past verb at `offset` of `correctText` has been put into the present. */
export interface TenseProbe {
  text: string;
  correctText: string;
  offset: number;
}

// The probes are chosen by wink-nlp and by these patterns, not by the engine's own analysis.
const nlp = winkNlp(englishModel, ['sbd', 'pos']);
const TIME_CUE_PATTERN =
  /\b(yesterday|(?<!the |his |her |their )last (night|week|month|year|summer|winter|weekend|\w+day)|ago)\b(?!')/i;
const PAST_FORM_PATTERN =
  /ed$|^(was|were|had|did|went|came|saw|got|took|made|said|told|gave|ate|bought|felt|found|met|left|ran|sat|began|wrote|spent|lost|won|slept|woke|fell|thought|knew|became)$/;
const PRESENT_BE_FORMS: Record<string, string> = { was: 'is', were: 'are' };

/** Changes the first verb of `sentence` to the present, or returns null when that verb is not past. */
export function changeFirstVerbToPresent(sentence: string): TenseProbe | null {
  const tokens = nlp.readDoc(sentence).tokens();
  const tags = tokens.out(nlp.its.pos);
  const index = tags.findIndex((tag) => tag === 'VERB' || tag === 'AUX');
  const words = tokens.out();
  const verb = words[index] ?? '';
  if (index < 1 || !PAST_FORM_PATTERN.test(verb) || /eed$/.test(verb)) return null;

  const lemma = String(tokens.itemAt(index).out(nlp.its.lemma as typeof nlp.its.value));
  const present =
    verb === 'was' && words[index - 1]?.toLowerCase() === 'i' ? 'am' : (PRESENT_BE_FORMS[verb] ?? lemma);
  const offset = sentence.search(new RegExp(`\\b${verb}(\\b|n't)`));
  if (present === verb || offset < 0) return null;
  return {
    text: sentence.slice(0, offset) + present + sentence.slice(offset + verb.length),
    correctText: sentence,
    offset,
  };
}

/** With a second clause, the cue may date that one, and the present tense may be correct in the first. */
function hasOneClause(sentence: string): boolean {
  const tags = nlp.readDoc(sentence).tokens().out(nlp.its.pos).join(' ');
  return tags.match(/(VERB|AUX)( (PART|ADV|VERB|AUX))*/g)?.length === 1;
}

/** One-clause sentences from the training text that have a past time cue. */
export function createTimeCueProbes(dataDirectory: string): TenseProbe[] {
  return readLines(path.join(dataDirectory, 'training-text.txt.gz'))
    .filter((line) => TIME_CUE_PATTERN.test(line) && /^[A-Z][^".]*\.$/.test(line) && hasOneClause(line))
    .flatMap((line) => changeFirstVerbToPresent(line) ?? []);
}

/** Runs of four past sentences from the essays rated 3.5 or more, with the third sentence changed. */
export function createNarrativeProbes(dataDirectory: string): TenseProbe[] {
  const paragraphs = readRatedEssays(dataDirectory)
    .filter(({ score }) => score >= 3.5)
    .flatMap(({ text }) => text.split(/\n+/));
  return paragraphs.flatMap((paragraph) => {
    const sentences = paragraph.split(/(?<=[.!?])\s+/);
    const probes = sentences.map(changeFirstVerbToPresent);
    return probes.flatMap((probe, index) => {
      const isInNarrative = [-2, -1, 1].every((distance) => probes[index + distance]);
      if (!probe || !isInNarrative || TIME_CUE_PATTERN.test(probe.text)) return [];
      const [before, after] = [`${sentences.slice(index - 2, index).join(' ')} `, ` ${sentences[index + 1]}`];
      return {
        text: before + probe.text + after,
        correctText: before + probe.correctText + after,
        offset: before.length + probe.offset,
      };
    });
  });
}
