import { speechFixtures } from '@/dev/speech/speechFixtures';
import { createPronunciationPredictor } from '@/scripts/tutor/createPronunciationPredictor';

let predict: Awaited<ReturnType<typeof createPronunciationPredictor>>;

beforeAll(async () => {
  predict = await createPronunciationPredictor();
});

test('returns a score for every word, including one with no pronunciation', async () => {
  const output = await predict({
    ...speechFixtures.sentence,
    text: 'I would like a cup of Greenq tea, please.',
  });
  expect(output).toEqual({ score: expect.any(Number), wordScores: Array(9).fill(expect.any(Number)) });
});

test('returns a null score for a rejected recording', async () => {
  const output = await predict({ ...speechFixtures.sentence, text: 'Where is the station?' });
  expect(output).toEqual({ score: null, wordScores: [0, 0, 0, 0] });
});

test('returns a score of 0 for every word of a file that is not audio, and the cause', async () => {
  const output = await predict({ text: 'Good morning.', audioPath: __filename });
  expect(output).toEqual({ score: null, wordScores: [0, 0], error: 'The recording is not a WAV file.' });
});
