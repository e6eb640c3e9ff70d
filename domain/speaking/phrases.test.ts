import { ebookIssue } from '@/tests/support/speakingFixtures';

import { orderPhrases, PHRASE_SOURCES } from './phrases';

const phrases = PHRASE_SOURCES.issue.schema.parse(ebookIssue);

test("an issue's phrases are its single words", () => {
  expect(phrases.map(({ text }) => text)).toEqual(['think', 'market']);
});

test.each([
  [['think'], 'market'],
  [['think', 'market'], 'market'],
  [['market', 'think'], 'think'],
])('after the sessions %j, newest first, a round begins with "%s"', (recentTexts, expectedText) => {
  expect(orderPhrases(phrases, recentTexts)[0]?.text).toBe(expectedText);
});
