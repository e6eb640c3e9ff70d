import path from 'node:path';

function createFixture(fileName: string, text: string) {
  return { audioPath: path.join(__dirname, 'fixtures', fileName), text };
}

/** 16 kHz mono WAV files, synthesized with Festival's `cmu_us_slt_arctic_hts` voice. */
export const speechFixtures = {
  word: createFixture('word.wav', 'think'),
  sentence: createFixture('sentence.wav', 'I would like a cup of green tea, please.'),
  freeTalk: createFixture('freeTalk.wav', 'I like to play basketball with my friends after school.'),
};
