import { essayFeedbackSchema } from '@/domain/writing/essayGrade';
import { getWritingEngine } from '@/tests/support/writing/getWritingEngine';
import {
  BAKING_ESSAY,
  FLUENT_ESSAY,
  TOFU_ESSAY,
  TRIP_PROMPT,
  WEAK_ESSAY,
} from '@/tests/support/writing/sampleEssays';

const grade = (text: string, prompt = TRIP_PROMPT, topicKeywords?: string[]) =>
  getWritingEngine().gradeEssay({ text, prompt, topicKeywords });
const listNotes = (text: string) => grade(text).feedback.structure.map((note) => note.text.en);
const listUpgrades = (text: string) =>
  grade(text, '').feedback.vocab.map(({ original, suggestions }) => [original, suggestions[0]]);

describe('band', () => {
  it('is high for a fluent essay', () => {
    expect(grade(FLUENT_ESSAY).band).toBeGreaterThanOrEqual(5);
  });

  it('is low for an essay with many errors', () => {
    expect(grade(WEAK_ESSAY).band).toBeLessThanOrEqual(3);
  });

  it('comes with feedback that matches the schema', () => {
    const { feedback } = grade(WEAK_ESSAY);

    expect(essayFeedbackSchema.parse(feedback)).toEqual(feedback);
  });

  it('does not depend on the line endings', () => {
    expect(grade(FLUENT_ESSAY.replaceAll('\n', '\r\n')).score).toBe(grade(FLUENT_ESSAY).score);
  });
});

describe('caps', () => {
  it.each([
    ['repeated', `${FLUENT_ESSAY}\n\n${FLUENT_ESSAY}`],
    ['repeated', 'My trip was a wonderful journey. '.repeat(30)],
    ['shuffled', FLUENT_ESSAY.split(/\s+/).reverse().join(' ')],
    [
      'nonEnglish',
      'El invierno pasado mi familia hizo un viaje a las montañas y conocimos a una señora muy amable.',
    ],
    ['nonEnglish', `My trip was fun. ${'去年冬天我們全家到南投的山上旅行，遇見了一位親切的農夫。'}`],
  ])('limits %s text to band 2', (cause, text) => {
    const { band, feedback } = grade(text);

    expect(feedback.cap?.cause).toBe(cause);
    expect(band).toBeLessThanOrEqual(2);
  });

  it('limits an essay on another topic to band 2', () => {
    const { band, feedback } = grade(FLUENT_ESSAY, 'Should students be allowed to use smartphones in class?');

    expect(feedback.cap?.cause).toBe('offTopic');
    expect(band).toBe(2);
  });

  it('reads the topic of a Chinese prompt from its keywords', () => {
    expect(
      grade(FLUENT_ESSAY, '學生可以帶手機上學嗎？', ['phone', 'student', 'classroom']).feedback.cap?.cause,
    ).toBe('offTopic');
  });

  it('caps an essay that uses one keyword in passing', () => {
    const keywords = ['company', 'employee', 'employer', 'salary', 'productivity', 'schedule'];

    expect(grade(FLUENT_ESSAY, 'Should companies pay higher salaries?', keywords).feedback.cap?.cause).toBe(
      'offTopic',
    );
  });

  it('accepts an essay whose words are only related to the keywords', () => {
    const keywords = ['food', 'taste', 'delicious', 'cook', 'restaurant', 'noodle', 'soup', 'dish', 'meal'];

    expect(grade(TOFU_ESSAY, 'What is your favorite food?', keywords).feedback.cap).toBeNull();
  });

  it('accepts any subject under an open prompt', () => {
    const keywords = ['hobby', 'practice', 'music', 'sport', 'basketball'];

    expect(grade(BAKING_ESSAY, 'Write about your hobby.', keywords).feedback.cap).toBeNull();
  });

  it('never finds a free topic off topic', () => {
    expect(grade(FLUENT_ESSAY, '').feedback.cap).toBeNull();
  });

  it('does not cap an honest essay with many errors', () => {
    expect(grade(WEAK_ESSAY).feedback.cap).toBeNull();
  });
});

describe('vocabulary upgrades', () => {
  it('inflects the suggestion like the original', () => {
    expect(listUpgrades('She found out that the shop had closed.')).toEqual([['found out', 'discovered']]);
  });

  it('adjusts the article', () => {
    expect(listUpgrades('It is a very important day.')).toEqual([['a very important', 'an essential']]);
  });

  it('leaves a word alone where the suggestion would not fit', () => {
    expect(listUpgrades('We got home late, and my mother was very good with the baby.')).toEqual([]);
  });

  it('does not overlap an error', () => {
    expect(listUpgrades('Yesterday I find out that he left.')).toEqual([]);
  });
});

describe('structure notes', () => {
  it('asks for paragraphs when there is only one', () => {
    expect(listNotes(WEAK_ESSAY)).toContainEqual(expect.stringContaining('single paragraph'));
  });

  it('names the linking words that the essay uses', () => {
    expect(listNotes(FLUENT_ESSAY)).toContainEqual(expect.stringContaining('“however”'));
  });

  it('quotes a sentence that is too long', () => {
    expect(listNotes(FLUENT_ESSAY.replaceAll('. ', ' and '))).toContainEqual(
      expect.stringContaining('“On the second morning'),
    );
  });

  it('has no praise for a capped essay', () => {
    const { structure } = grade(`${FLUENT_ESSAY}\n\n${FLUENT_ESSAY}`).feedback;

    expect(structure.filter(({ kind }) => kind === 'strength')).toEqual([]);
  });
});
