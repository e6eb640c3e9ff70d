import { createSpeakerFolds } from './corpus';

const clips = ['a', 'a', 'b', 'c', 'c', 'd'].map((speakerId) => ({ speakerId }));
const folds = createSpeakerFolds(clips, 3);

test('tests every clip in exactly one fold', () => {
  expect(folds.flatMap((fold) => fold.testClips.map((clip) => clips.indexOf(clip))).sort()).toEqual([
    0, 1, 2, 3, 4, 5,
  ]);
});

test('never trains on a tested speaker', () => {
  for (const { trainingClips, testClips } of folds) {
    for (const testClip of testClips) expect(trainingClips).not.toContainEqual(testClip);
  }
});
