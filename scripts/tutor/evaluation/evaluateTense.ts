import type { WritingEngine } from '@/functions/src/writing/engine/loadWritingEngine';

import { readRatedEssays } from '../training/essayRegression';
import { formatPercent } from './formatPercent';
import {
  changeFirstVerbToPresent,
  changeLaterVerbToPresent,
  createNarrativeProbes,
  createTimeCueProbes,
  type TenseProbe,
} from './tenseProbes';

function reportProbes(name: string, probes: TenseProbe[], engine: WritingEngine): void {
  const findTenseErrors = (text: string) =>
    engine.checkGrammar(text).filter(({ category }) => category === 'tense');
  const marked = probes.filter(({ text, offset }) =>
    findTenseErrors(text).some(({ span }) => span.start <= offset && offset < span.end),
  );
  const falseAlarms = probes.filter(({ correctText }) => findTenseErrors(correctText).length > 0);
  console.log(
    `${name}: marked ${formatPercent(marked.length, probes.length)}; originals with a tense mark ${formatPercent(falseAlarms.length, probes.length)}`,
  );
}

const MIN_HELD_OUT_SCORE = 3.5;

const isEven = (_: TenseProbe, index: number) => index % 2 === 0;
const isOdd = (_: TenseProbe, index: number) => index % 2 === 1;

/** Odd-numbered probes are held out, except those from low-rated essays, which are all for tuning. */
export function evaluateTense(engine: WritingEngine, dataDirectory: string): void {
  const essays = readRatedEssays(dataDirectory);
  const timeCueProbes = createTimeCueProbes(dataDirectory);
  reportProbes('Time cue, tuning', timeCueProbes.filter(isEven), engine);
  reportProbes('Time cue, held out', timeCueProbes.filter(isOdd), engine);

  const verbChanges = { 'first verb': changeFirstVerbToPresent, 'later verb': changeLaterVerbToPresent };
  for (const [name, changeVerb] of Object.entries(verbChanges)) {
    const highRated = createNarrativeProbes(
      essays.filter(({ score }) => score >= MIN_HELD_OUT_SCORE),
      changeVerb,
    );
    const lowRated = createNarrativeProbes(
      essays.filter(({ score }) => score < MIN_HELD_OUT_SCORE),
      changeVerb,
    );
    reportProbes(`Narrative, ${name}, tuning`, [...highRated.filter(isEven), ...lowRated], engine);
    reportProbes(`Narrative, ${name}, held out`, highRated.filter(isOdd), engine);
  }
}
