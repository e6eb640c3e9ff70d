import { memory } from '@tensorflow/tfjs-core';

import { speechFixtures } from '@/dev/speech/speechFixtures';
import { PASSING_SCORE } from '@/domain/speaking/assessment';
import { createSpeechEngineLoader } from '@/functions/src/speaking/engine/createSpeechEngineLoader';
import { memoizeLoader } from '@/functions/src/speaking/engine/memoizeLoader';
import { resolveSpeechModel } from '@/scripts/speech/model/resolveSpeechModel';

import { describeSpeechEngine, getAssessment, readFixture } from '../support/speech/describeSpeechEngine';

const loadEngine = memoizeLoader(async () => createSpeechEngineLoader(await resolveSpeechModel())());

function repeatFixture(name: keyof typeof speechFixtures, count: number) {
  const { samples, durationSec } = readFixture(name);
  return {
    samples: new Int16Array(samples.length * count).map((_, index) => samples[index % samples.length]!),
    durationSec: durationSec * count,
  };
}

describeSpeechEngine(loadEngine);

test('names the phone that was heard instead of the expected one', async () => {
  const engine = await loadEngine();
  const { words } = getAssessment(await engine.assessWord(readFixture('word'), 'pink'));
  expect(words[0]!.phones[0]).toMatchObject({ phone: 'P', status: 'substituted', heardPhone: 'TH' });
});

test.each(['sink', 'thank', 'thick', 'thing', 'thinker'])('does not pass "think" as "%s"', async (word) => {
  const engine = await loadEngine();
  expect(getAssessment(await engine.assessWord(readFixture('word'), word)).score).toBeLessThan(PASSING_SCORE);
});

test('rejects a whole sentence in Word mode', async () => {
  const engine = await loadEngine();
  expect(await engine.assessWord(readFixture('sentence'), 'green')).toMatchObject({ reason: 'mismatch' });
});

test('marks the unread end of a sentence as omitted', async () => {
  const engine = await loadEngine();
  const text = `${speechFixtures.sentence.text} Thank you.`;
  const { words } = getAssessment(await engine.assessSentence(readFixture('sentence'), text));
  expect(words.slice(-3).map((word) => word.status)).toEqual(['correct', 'omitted', 'omitted']);
});

test('scores a recording of almost 60 seconds', async () => {
  const engine = await loadEngine();
  const text = `${speechFixtures.sentence.text} `.repeat(20);
  const { score } = getAssessment(await engine.assessSentence(repeatFixture('sentence', 20), text));
  expect(score).toBeGreaterThanOrEqual(PASSING_SCORE);
});

test('transcribes free speech without keywords', async () => {
  const engine = await loadEngine();
  const result = await engine.transcribe(readFixture('freeTalk'), []);
  expect(result).toMatchObject({ text: 'i like to play basketball with my friends after school' });
});

test('transcribes two recordings at the same time', async () => {
  const engine = await loadEngine();
  const results = await Promise.all([
    engine.transcribe(readFixture('freeTalk'), []),
    engine.transcribe(readFixture('sentence'), []),
  ]);
  expect(results).toMatchObject([
    { text: expect.stringContaining('basketball') },
    { text: expect.stringContaining('green tea') },
  ]);
});

test('releases every tensor that an assessment allocates', async () => {
  const engine = await loadEngine();
  const tensorCount = memory().numTensors;
  await engine.assessWord(readFixture('word'), 'think');
  expect(memory().numTensors).toBe(tensorCount);
});

test('transcribes every sentence of a recording with pauses', async () => {
  const engine = await loadEngine();
  const result = await engine.transcribe(repeatFixture('freeTalk', 3), []);
  expect(result).toMatchObject({ text: expect.stringMatching(/(basketball.*){3}/) });
});
