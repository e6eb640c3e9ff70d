import { applyFixes } from '@/domain/writing/writingError';
import type { Rule } from '@/functions/src/writing/engine/grammar/Rule';

import { getWritingEngine } from './getWritingEngine';

interface RuleExamples {
  /** Text with its error marked as "[wrong>right]". */
  fires: string[];
  /** Correct text that resembles the error. */
  silent: string[];
}

const MARK_PATTERN = /\[(.*?)>(.*?)\]/g;

/** Declares the tests of `rules`. A rule without both kinds of example fails. */
export function describeRules(
  rules: readonly Pick<Rule, 'id'>[],
  examplesByRuleId: Record<string, RuleExamples>,
): void {
  describe.each(rules.map(({ id }) => id))('%s', (ruleId) => {
    const { fires, silent } = examplesByRuleId[ruleId] ?? { fires: [], silent: [] };

    it.each(fires)('corrects: %s', (example) => {
      const text = example.replace(MARK_PATTERN, '$1');

      const errors = getWritingEngine().checkGrammar(text);

      expect(applyFixes(text, errors)).toBe(example.replace(MARK_PATTERN, '$2'));
      expect(errors.map((error) => error.ruleId)).toContain(ruleId);
    });

    it("names the learner's words in both reasons", () => {
      const text = fires[0]!.replace(MARK_PATTERN, '$1');

      const { reason } = getWritingEngine()
        .checkGrammar(text)
        .find((error) => error.ruleId === ruleId)!;

      const listQuotes = (explanation: string) =>
        [...explanation.matchAll(/[「“](.*?)[」”]/g)].map((match) => match[1]!);
      const isLearnerText = (quote: string) => text.toLowerCase().includes(quote.toLowerCase());
      for (const quotes of [listQuotes(reason['zh-TW']), listQuotes(reason.en)]) {
        expect(quotes).not.toContain('');
        expect(quotes.some(isLearnerText)).toBe(true);
      }
    });

    it.each(silent)('accepts: %s', (text) => {
      expect(getWritingEngine().checkGrammar(text)).toEqual([]);
    });
  });
}
