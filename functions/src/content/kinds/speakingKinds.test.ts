import { createSteps, scenario, sentenceSet, topic } from '@/tests/support/speakingFixtures';

import type { BuildContext } from '../ContentKind';
import { speakingKinds } from './speakingKinds';

async function listProblems(kindName: string, source: object): Promise<string[]> {
  const problems: string[] = [];
  const context: BuildContext = {
    contentId: 'prompt',
    publishAt: 0,
    readFile: jest.fn(),
    getFileSize: jest.fn(),
    reportMissingWords: jest.fn(),
    reportProblem: (path, message) => problems.push(`${path.join('.')}: ${message.en}`),
  };
  await speakingKinds.find(({ name }) => name === kindName)?.build(source, context);
  return problems;
}

test.each(['Zhongxiao', '你好', '…'])('refuses a sentence with "%s"', async (en) => {
  expect(await listProblems('speakingSentences', { ...sentenceSet, sentences: [{ en }] })).toEqual([
    `sentences.0.en: The dictionary has no pronunciation for "${en}". Use another word.`,
  ]);
});

test('accepts numbers, contractions and curly quotes', async () => {
  const sentences = [{ en: '“It’s 25 dollars,” she said.' }];
  expect(await listProblems('speakingSentences', { ...sentenceSet, sentences })).toEqual([]);
});

test('refuses a role-play reply with an unknown word', async () => {
  const replies = ['Yes.', 'To Zhongxiao please.'].map((text) => ({ text, nextStep: '' }));
  const steps = createSteps(6).map((step, index) => (index === 2 ? { ...step, replies } : step));
  expect(await listProblems('speakingScenarios', { ...scenario, steps })).toEqual([
    expect.stringMatching(/^steps\.2\.replies\.1\.text: .*"Zhongxiao"/),
  ]);
});

test('refuses a scenario that is too short', async () => {
  expect(await listProblems('speakingScenarios', scenario)).toEqual([
    expect.stringContaining('6 to 10 replies'),
  ]);
});

test('refuses a keyword that cannot be recognized', async () => {
  const reactions = [{ keywords: ['tea', 'Zhongxiao'], reply: 'Why?' }];
  expect(await listProblems('speakingTopics', { ...topic, reactions })).toEqual([
    expect.stringMatching(/^reactions\.0\.keywords: .*"Zhongxiao"/),
  ]);
});
