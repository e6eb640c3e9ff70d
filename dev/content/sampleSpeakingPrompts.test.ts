import fc from 'fast-check';

import { LEVELS } from '@/domain/level';
import { chooseReply } from '@/domain/speaking/dialogue/chooseReply';
import { findScenarioProblems } from '@/domain/speaking/rolePlay';
import { scenarioSourceSchema, topicSourceSchema } from '@/domain/speaking/speakingPrompts';
import { findUnknownWords } from '@/functions/src/speaking/engine/lexicon/parsePrompt';

import scenarioItems from './samples/speakingScenarios/scenarios.json';
import sentenceSets from './samples/speakingSentences/sentences.json';
import topicItems from './samples/speakingTopics/topics.json';

const scenarios = scenarioItems.map(({ id: _id, ...source }) => scenarioSourceSchema.parse(source));
const topics = topicItems.map(({ id: _id, ...source }) => topicSourceSchema.parse(source));
const replies = scenarios.flatMap(({ steps }) => steps).flatMap((step) => step.replies);
const keywords = topics.flatMap(({ reactions }) => reactions).flatMap((reaction) => reaction.keywords);

test.each(LEVELS)('level %s has sentences and three scenarios', (level) => {
  expect(sentenceSets.some((set) => set.level === level)).toBe(true);
  expect(scenarios.filter((scenario) => scenario.level === level)).toHaveLength(3);
});

test.each(scenarios)('"$title" is a valid scenario with a branch', ({ steps }) => {
  expect(findScenarioProblems(steps)).toEqual([]);
  expect(steps.some((step) => new Set(step.replies.map(({ nextStep }) => nextStep)).size > 1)).toBe(true);
});

test('every word that a learner is asked to say has a pronunciation', () => {
  const texts = [
    ...sentenceSets.flatMap(({ sentences }) => sentences.map(({ en }) => en)),
    ...replies.map(({ text }) => text),
    ...keywords,
  ];
  expect(texts.flatMap(findUnknownWords)).toEqual([]);
});

test('the tutor repeats no sentence in a talk of 40 turns on any of at least 12 topics', () => {
  const learnerText = fc.oneof(
    fc.constantFrom(...keywords).map((keyword) => `I like ${keyword}.`),
    fc.constantFrom('Yes.', "I don't know.", 'What about you?', 'It was a very long day.'),
  );
  const talk = fc.array(learnerText, { minLength: 40, maxLength: 40 });
  expect(topics.length).toBeGreaterThanOrEqual(12);

  fc.assert(
    fc.property(fc.constantFrom(...topics), talk, ({ opening }, learnerTexts) => {
      const tutorTexts = [opening];
      for (const text of learnerTexts) tutorTexts.push(chooseReply(text, tutorTexts, topics).text);
      const sentences = tutorTexts.flatMap((text) => text.split(/(?<=[.!?]) /));
      expect(sentences).toEqual([...new Set(sentences)]);
    }),
    { seed: 6, numRuns: 15 },
  );
});
