import path from 'node:path';

import englishModel from 'wink-eng-lite-web-model';
import winkNlp from 'wink-nlp';

import { readLines } from '../readDataFile';
import type { RatedEssay } from '../training/essayRegression';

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

type VerbSelector = (tags: string[], words: string[]) => number;

const isVerbTag = (tag: string | undefined) => tag === 'VERB' || tag === 'AUX';
const findFirstVerb: VerbSelector = (tags) => tags.findIndex(isVerbTag);
/** The last past verb after the first verb that follows a personal pronoun or "and". */
const findLaterVerb: VerbSelector = (tags, words) =>
  tags.findLastIndex(
    (tag, index) =>
      isVerbTag(tag) &&
      index > findFirstVerb(tags, words) &&
      PAST_FORM_PATTERN.test(words[index] ?? '') &&
      /^(i|we|he|she|they|it|and)$/i.test(words[index - 1] ?? ''),
  );

function changeVerbToPresent(sentence: string, selectVerb: VerbSelector): TenseProbe | null {
  const tokens = nlp.readDoc(sentence).tokens();
  const words = tokens.out();
  const index = selectVerb(tokens.out(nlp.its.pos), words);
  const verb = words[index] ?? '';
  if (index < 1 || !PAST_FORM_PATTERN.test(verb) || /eed$/.test(verb)) return null;

  const lemma = String(tokens.itemAt(index).out(nlp.its.lemma as typeof nlp.its.value));
  const present =
    verb === 'was' && words[index - 1]?.toLowerCase() === 'i' ? 'am' : (PRESENT_BE_FORMS[verb] ?? lemma);
  if (present === verb) return null;
  const offset =
    words.slice(0, index + 1).reduce((end, word) => sentence.indexOf(word, end) + word.length, 0) -
    verb.length;
  return {
    text: sentence.slice(0, offset) + present + sentence.slice(offset + verb.length),
    correctText: sentence,
    offset,
  };
}

/** Changes the first verb of `sentence` to the present, or returns null when that verb is not past. */
export function changeFirstVerbToPresent(sentence: string): TenseProbe | null {
  return changeVerbToPresent(sentence, findFirstVerb);
}

export function changeLaterVerbToPresent(sentence: string): TenseProbe | null {
  return changeVerbToPresent(sentence, findLaterVerb);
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

/** Runs of four past sentences from `essays`, with the third sentence changed. */
export function createNarrativeProbes(
  essays: RatedEssay[],
  changeVerb: (sentence: string) => TenseProbe | null,
): TenseProbe[] {
  const paragraphs = essays.flatMap(({ text }) => text.split(/\n+/));
  return paragraphs.flatMap((paragraph) => {
    const sentences = paragraph.split(/(?<=[.!?])\s+/);
    const pastFlags = sentences.map((sentence) => changeFirstVerbToPresent(sentence) !== null);
    return sentences.flatMap((sentence, index) => {
      const isInNarrative = [-2, -1, 0, 1].every((distance) => pastFlags[index + distance]);
      const probe = isInNarrative ? changeVerb(sentence) : null;
      if (!probe || TIME_CUE_PATTERN.test(probe.text)) return [];
      const [before, after] = [`${sentences.slice(index - 2, index).join(' ')} `, ` ${sentences[index + 1]}`];
      return {
        text: before + probe.text + after,
        correctText: before + probe.correctText + after,
        offset: before.length + probe.offset,
      };
    });
  });
}
