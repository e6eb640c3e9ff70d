import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { speechFixtures } from '@/dev/speech/speechFixtures';
import { type Assessment, assessmentSchema, PASSING_SCORE } from '@/domain/speaking/assessment';
import { readRecording } from '@/functions/src/speaking/engine/audio/readRecording';
import type { Recording } from '@/functions/src/speaking/engine/audio/Recording';
import type { AssessmentResult, SpeechEngine } from '@/functions/src/speaking/engine/SpeechEngine';
import { createNoise, NOISE_KINDS } from '@/scripts/speech/noise';

import { createWave } from './createWave';

export function readFixture(name: keyof typeof speechFixtures): Recording {
  return readRecording(readFileSync(speechFixtures[name].audioPath));
}

export function getAssessment(result: AssessmentResult): Assessment {
  if (result.status === 'rejected') throw new Error(`Expected a score, but the reason was ${result.reason}.`);
  return assessmentSchema.parse(result.assessment);
}

/** The behavior that the engine has with the production recognizer and with the stand-in alike. */
export function describeSpeechEngine(loadEngine: () => Promise<SpeechEngine>): void {
  const { text } = speechFixtures.sentence;
  const sentence = readFixture('sentence');
  let engine: SpeechEngine;

  beforeAll(async () => {
    engine = await loadEngine();
  });

  test('passes a clearly spoken word', async () => {
    const { score } = getAssessment(await engine.assessWord(readFixture('word'), speechFixtures.word.text));
    expect(score).toBeGreaterThanOrEqual(PASSING_SCORE);
  });

  test('scores a clearly spoken sentence above 90', async () => {
    expect(getAssessment(await engine.assessSentence(sentence, text)).score).toBeGreaterThan(90);
  });

  test('gives the same recording the same assessment twice', async () => {
    expect(await engine.assessSentence(sentence, text)).toEqual(await engine.assessSentence(sentence, text));
  });

  test('flags a word that was replaced by another', async () => {
    const { words } = getAssessment(await engine.assessSentence(sentence, text.replace('green', 'black')));
    expect(words.find((word) => word.text === 'black')!.status).not.toBe('correct');
  });

  test('rejects another sentence', async () => {
    const result = await engine.assessSentence(readFixture('freeTalk'), text);
    expect(result).toEqual({ status: 'rejected', reason: 'mismatch' });
  });

  test('identifies the spoken reply', async () => {
    const replies = ['I would like a glass of water, please.', text, 'Nothing for me, thanks.'];
    expect(await engine.assessReply(sentence, replies)).toMatchObject({ status: 'scored', replyIndex: 1 });
  });

  test('recognizes the keyword that was spoken', async () => {
    const result = await engine.transcribe(readFixture('freeTalk'), ['swimming', 'basketball', 'piano']);
    expect(result).toMatchObject({ status: 'scored', text: expect.stringContaining('basketball') });
  });

  test('reports no speech for silence in every mode', async () => {
    const silence = { samples: new Int16Array(32_000), durationSec: 2 };
    const results = [
      await engine.assessWord(silence, 'think'),
      await engine.assessSentence(silence, text),
      await engine.assessReply(silence, [text]),
      await engine.transcribe(silence, ['basketball']),
    ];
    expect(results).toEqual(Array(4).fill({ status: 'rejected', reason: 'noSpeech' }));
  });

  test.each(NOISE_KINDS)('rejects %s noise', async (kind) => {
    const noise = { samples: createNoise(kind, 3000, 32_000), durationSec: 2 };
    expect((await engine.assessSentence(noise, text)).status).toBe('rejected');
  });

  test.each([8_000, 44_100, 48_000])('passes a sentence uploaded at %i Hz', async (sampleRate) => {
    const wave = new WaveFile(createWave([sentence.samples]));
    wave.toSampleRate(sampleRate);
    const { score } = getAssessment(await engine.assessSentence(readRecording(wave.toBuffer()), text));
    expect(score).toBeGreaterThanOrEqual(PASSING_SCORE);
  });

  test('refuses a prompt with no known word', async () => {
    await expect(engine.assessSentence(sentence, '你好')).rejects.toMatchObject({ code: 'invalidInput' });
  });
}
