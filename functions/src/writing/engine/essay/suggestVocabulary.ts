import type { VocabularyUpgrade } from '@/domain/writing/essayGrade';

import { expandTemplate } from '../grammar/checkPhrases';
import { doSpansOverlap, removeOverlaps } from '../grammar/createWritingError';
import { compilePattern } from '../grammar/tokenPattern';
import type { EnglishModel } from '../model/loadEnglishModel';
import { capitalize, isCapitalized } from '../text/letterCase';
import type { AnalyzedEssay } from './analyzeEssay';
import { UPGRADES } from './vocabularyUpgrades';

const MAX_UPGRADE_COUNT = 8;

const COMPILED_UPGRADES = UPGRADES.map(([pattern, templates, senseZh]) => ({
  findMatches: compilePattern(pattern),
  templates: templates.split('|'),
  senseZh,
}));

/** Suggests stronger wordings for correct text, each kind once, inflected to fit where it stands. */
export function suggestVocabulary(
  text: string,
  { sentences, errors }: AnalyzedEssay,
  model: EnglishModel,
): VocabularyUpgrade[] {
  const upgrades = COMPILED_UPGRADES.flatMap(({ findMatches, templates, senseZh }) => {
    const candidates = sentences.flatMap(({ tokens }) =>
      findMatches(tokens).flatMap(({ markStart, markEnd }): VocabularyUpgrade[] => {
        const marked = tokens.slice(markStart, markEnd);
        const [first, last] = [marked[0], marked.at(-1)];
        if (!first || !last || first.isQuoted || last.next?.isClitic) return [];
        const span = { start: first.start, end: last.end };
        const original = text.slice(span.start, span.end);
        const suggestions = templates
          .map((template) => expandTemplate(template, marked, last.next, model))
          .map((suggestion) => (isCapitalized(original) ? capitalize(suggestion) : suggestion));
        const best = suggestions[0]?.replace(/,$/, '');
        const reason = {
          'zh-TW': `「${original}」沒有錯，換成「${best}」（${senseZh}）會更精準。`,
          en: `“${original}” is correct, and “${best}” is more precise.`,
        };
        return [{ span, original, suggestions, reason }];
      }),
    );
    return candidates.find(({ span }) => !errors.some((error) => doSpansOverlap(error.span, span))) ?? [];
  });
  return removeOverlaps(upgrades).slice(0, MAX_UPGRADE_COUNT);
}
