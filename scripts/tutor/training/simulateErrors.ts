import type { Sentence } from '@/functions/src/writing/engine/text/analyzeText';
import { capitalize } from '@/functions/src/writing/engine/text/letterCase';
import type { Token } from '@/functions/src/writing/engine/text/Token';
import { getInlineText } from '@/functions/src/writing/engine/text/tokenQueries';

import { listErrorSimulations, type ErrorSimulation } from './errorSimulations';

export interface SimulatedSentence {
  text: string;
  /** The edit that undoes each error, by the offset of its token in `text`. */
  labelsByOffset: Map<number, string>;
}

function drawError(token: Token, random: () => number): ErrorSimulation | undefined {
  let remainder = random();
  return listErrorSimulations(token).find(({ probability }) => (remainder -= probability) < 0);
}

/** Rewrites a correct sentence with random learner errors. */
export function simulateErrors({ tokens }: Sentence, random: () => number): SimulatedSentence {
  const labelsByOffset = new Map<number, string>();
  let text = '';
  let omissionLabel: string | undefined;
  let index = 0;
  for (let token = tokens[0]; token; token = tokens[index]) {
    // A token has one label, so the token after an omission stays correct.
    const error: ErrorSimulation | undefined = omissionLabel ? undefined : drawError(token, random);
    index += error?.tokenCount ?? 1;
    if (error?.text === '') {
      omissionLabel = error.label;
      continue;
    }
    if (text !== '' && token.start > (token.previous?.end ?? 0)) text += ' ';
    const label = error?.label ?? omissionLabel;
    if (label) labelsByOffset.set(text.length, label);
    text += error?.text ?? getInlineText(token);
    omissionLabel = undefined;
  }
  return { text: capitalize(text), labelsByOffset };
}
