import path from 'node:path';

import type { WritingEngine } from '@/functions/src/writing/engine/loadWritingEngine';
import type { TranslationInput } from '@/functions/src/writing/engine/translation/gradeTranslation';

import { readJsonLines } from '../readDataFile';
import { tagCorpus } from '../training/tagCorpus';
import { formatPercent } from './formatPercent';
import { changeFirstVerbToPresent } from './tenseProbes';

interface TranslationRecord {
  zh: string;
  references: string[];
}

const SUBSTITUTE_NOUNS = ['window', 'river', 'pencil', 'garden', 'bottle', 'soldier', 'lemon'];

function dropNegation(sentence: string): string | null {
  const affirmative = sentence
    .replace(/\b(do|is|are|was|were|have|has|should)n't\b/, '$1')
    .replace(/\bcan't\b/, 'can')
    .replace(/\bwon't\b/, 'will')
    .replace(/ (not|never)\b/, '');
  return affirmative === sentence ? null : affirmative;
}

/** Pairs each record with answers of every kind. A null answer means that the kind does not apply. */
export function createTranslationProbes(records: TranslationRecord[]): Record<string, TranslationInput[]> {
  const taggedReferences = tagCorpus(records.map(({ references }) => references[0] ?? ''));
  const createProbes = (
    createAnswer: (reference: string, index: number) => string | null | undefined,
    isWithheld = false,
  ) =>
    records.flatMap(({ zh, references }, index) => {
      const userEn = createAnswer(references[0] ?? '', index);
      return userEn ? { sourceZh: zh, references: references.slice(isWithheld ? 1 : 0), userEn } : [];
    });
  const replaceNoun = (reference: string, index: number) => {
    const noun = taggedReferences[index]?.findLast(({ tag }) => tag === 'NOUN');
    return (
      noun &&
      reference.replace(
        new RegExp(`\\b${noun.text}\\b`),
        SUBSTITUTE_NOUNS[index % SUBSTITUTE_NOUNS.length] ?? '',
      )
    );
  };
  return {
    'A listed reference': createProbes((reference) => reference),
    'A valid translation that is not listed': createProbes((reference) => reference, true),
    'An unrelated sentence': createProbes(
      (_, index) => records[(index + 101) % records.length]?.references[0],
    ),
    'Past changed to present': createProbes((reference) => changeFirstVerbToPresent(reference)?.text),
    'Negation dropped': createProbes(dropNegation),
    'A noun replaced': createProbes(replaceNoun),
    'A noun replaced in an unlisted translation': createProbes(replaceNoun, true),
  };
}

/** Even-numbered records are for tuning, and odd-numbered ones are held out. */
export function evaluateTranslation(engine: WritingEngine, dataDirectory: string): void {
  const records = readJsonLines<TranslationRecord>(path.join(dataDirectory, 'translations.jsonl'));
  ['Tuning', 'Held out'].forEach((part, remainder) => {
    const probeSets = createTranslationProbes(records.filter((_, index) => index % 2 === remainder));
    for (const [name, probes] of Object.entries(probeSets)) {
      const accepted = probes.filter((probe) => engine.gradeTranslation(probe).verdict === 'correct');
      console.log(`${part}. ${name}: accepted ${formatPercent(accepted.length, probes.length)}`);
    }
  });
}
