import { PASSING_SCORE } from '@/domain/speaking/assessment';
import { createPosteriorgram } from '@/tests/support/speech/createPosteriorgram';
import { getAssessment } from '@/tests/support/speech/describeSpeechEngine';

import { parsePrompt } from '../lexicon/parsePrompt';
import model from '../vosk/scoringModel.json';
import { scoreReply, scoreSentence, scoreWord } from './assessPosteriorgram';

const WE_LIKE_GREEN_TEA = '_ W IY L AY K G R IY N T IY _';

const runSentence = (symbols: string, text: string) =>
  scoreSentence(createPosteriorgram(symbols), parsePrompt(text), model);
const assessSentence = (symbols: string, text: string) => getAssessment(runSentence(symbols, text));
const assessWord = (symbols: string, text: string) =>
  getAssessment(scoreWord(createPosteriorgram(symbols), parsePrompt(text), model));

describe('scoreSentence', () => {
  test('marks every word of an exact reading correct', () => {
    const { words } = assessSentence(WE_LIKE_GREEN_TEA, 'We like green tea.');
    expect(words.map((word) => word.status)).toEqual(['correct', 'correct', 'correct', 'correct']);
  });

  test('reports when each word was spoken', () => {
    const { words } = assessSentence(WE_LIKE_GREEN_TEA, 'We like green tea.');
    expect(words[1]).toMatchObject({ text: 'like', startMs: 270, endMs: 540 });
  });

  test('marks an omitted word', () => {
    expect(assessSentence(WE_LIKE_GREEN_TEA, 'We also like green tea.').words[1]!.status).toBe('omitted');
  });

  test('scores no higher than the percentage of words spoken', () => {
    const { score, completeness } = assessSentence(WE_LIKE_GREEN_TEA, 'We also like green tea.');
    expect(completeness).toBe(80);
    expect(score).toBeLessThanOrEqual(80);
  });

  test('keeps a word with no pronunciation in position, unscored', () => {
    const { words } = assessSentence('_ W IY L AY K P IH NG SH IY T IY _', 'We like Pingxi tea.');
    expect(words.map((word) => word.status)).toEqual(['correct', 'correct', 'unscored', 'correct']);
  });

  test('lowers fluency for long pauses', () => {
    const pause = '_ '.repeat(10);
    const halting = assessSentence(
      `_ W IY ${pause}L AY K ${pause}G R IY N ${pause}T IY _`,
      'We like green tea.',
    );
    expect(halting.fluency).toBeLessThan(
      assessSentence(WE_LIKE_GREEN_TEA, 'We like green tea.').fluency - 10,
    );
  });

  test('rejects a blip of one phone as no speech', () => {
    expect(runSentence('_ _ T _ _', 'tea')).toEqual({ status: 'rejected', reason: 'noSpeech' });
  });

  test('rejects another sentence as a mismatch', () => {
    expect(runSentence(WE_LIKE_GREEN_TEA, 'Show us your photos.')).toEqual({
      status: 'rejected',
      reason: 'mismatch',
    });
  });
});

describe('scoreWord', () => {
  test('fails a long word for one wrong phone', () => {
    expect(assessWord('_ S AH M S IH NG _', 'something').score).toBeLessThan(PASSING_SCORE);
  });

  test('names the phone that was heard instead', () => {
    const { words } = assessWord('_ S IH NG K _', 'think');
    expect(words[0]!.phones[0]).toMatchObject({ phone: 'TH', status: 'substituted', heardPhone: 'S' });
  });

  test('marks a dropped final consonant as omitted', () => {
    const { words } = assessWord('_ F R EH N _', 'French');
    expect(words[0]!.phones.at(-1)).toMatchObject({ phone: 'CH', status: 'omitted', heardPhone: null });
  });
});

test('scoreReply distinguishes replies that differ in one word', () => {
  const replies = ['We like black tea.', 'We like green tea.', 'We like tea.'].map(parsePrompt);
  expect(scoreReply(createPosteriorgram(WE_LIKE_GREEN_TEA), replies, model)).toMatchObject({ replyIndex: 1 });
});
