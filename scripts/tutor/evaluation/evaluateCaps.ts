import { shuffler } from 'd3-array';
import { randomLcg } from 'd3-random';

import type { EssayInput } from '@/functions/src/writing/engine/essay/gradeEssay';
import type { WritingEngine } from '@/functions/src/writing/engine/loadWritingEngine';

import { readRatedEssays, type RatedEssay } from '../training/essayRegression';
import { formatPercent } from './formatPercent';
import { KEYWORDS_BY_TITLE } from './topicKeywords';

const SAMPLE_INTERVAL = 14;

/** The share of a sample of essays that is capped, unchanged and after each change that should cap it. */
export function evaluateCaps(engine: WritingEngine, dataDirectory: string): void {
  // The thresholds of the topic check were chosen on even-numbered essays.
  const essays = readRatedEssays(dataDirectory).filter((_, index) => index % SAMPLE_INTERVAL === 1);
  const shuffle = shuffler(randomLcg(1));
  const findOtherTitle = ({ prompt }: RatedEssay, index: number) =>
    [...essays.slice(index), ...essays].find((other) => other.prompt !== prompt)?.prompt ?? '';
  const addKeywords = (text: string, prompt: string) => {
    const topicKeywords = KEYWORDS_BY_TITLE.get(prompt);
    return topicKeywords ? { text, prompt, topicKeywords } : [];
  };
  const variants: Record<string, (essay: RatedEssay, index: number) => EssayInput | never[]> = {
    'Own title': (essay) => essay,
    'Own title and keywords': ({ text, prompt }) => addKeywords(text, prompt),
    'Another title': (essay, index) => ({ text: essay.text, prompt: findOtherTitle(essay, index) }),
    'Another title and keywords': (essay, index) => addKeywords(essay.text, findOtherTitle(essay, index)),
    'First half written twice': ({ text, prompt }) => ({
      text: `${text.slice(0, text.length / 2)} `.repeat(2),
      prompt,
    }),
    'Words shuffled': ({ text, prompt }) => ({ text: shuffle(text.split(/\s+/)).join(' '), prompt }),
  };
  for (const [name, createInput] of Object.entries(variants)) {
    const inputs = essays.flatMap(createInput);
    const capped = inputs.filter((input) => engine.gradeEssay(input).feedback.cap);
    console.log(`${name}: capped ${formatPercent(capped.length, inputs.length)}`);
  }
}
