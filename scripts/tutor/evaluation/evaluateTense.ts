import type { WritingEngine } from '@/functions/src/writing/engine/loadWritingEngine';

import { formatPercent } from './formatPercent';
import { createNarrativeProbes, createTimeCueProbes, type TenseProbe } from './tenseProbes';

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

/** Even-numbered probes are for tuning, and odd-numbered ones are held out. */
export function evaluateTense(engine: WritingEngine, dataDirectory: string): void {
  const probeSets = {
    'Time cue': createTimeCueProbes(dataDirectory),
    Narrative: createNarrativeProbes(dataDirectory),
  };
  for (const [name, probes] of Object.entries(probeSets)) {
    reportProbes(
      `${name}, tuning`,
      probes.filter((_, index) => index % 2 === 0),
      engine,
    );
    reportProbes(
      `${name}, held out`,
      probes.filter((_, index) => index % 2 === 1),
      engine,
    );
  }
}
