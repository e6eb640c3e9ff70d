import { getWritingEngine } from '@/tests/support/writing/getWritingEngine';

const BICYCLE = {
  sourceZh: '我昨天買了一輛新的腳踏車。',
  references: ['I bought a new bicycle yesterday.', 'Yesterday I bought a new bicycle.'],
};
const COFFEE = {
  sourceZh: '她不喜歡喝咖啡。',
  references: ["She doesn't like to drink coffee.", "She doesn't like coffee."],
};
const KEY = { sourceZh: '他把鑰匙弄丟了。', references: ['He lost his key.', 'He has lost the key.'] };
const DOG = { sourceZh: '那隻狗在追一隻貓。', references: ['The dog is chasing the cat.'] };

const grade = (prompt: typeof BICYCLE, userEn: string) =>
  getWritingEngine().gradeTranslation({ ...prompt, userEn });

describe('a valid translation', () => {
  it.each([
    ['a reference', BICYCLE, 'I bought a new bicycle yesterday.'],
    ['a synonym', BICYCLE, 'I purchased a new bike yesterday.'],
    ['another construction', COFFEE, 'She does not enjoy drinking coffee.'],
    ['a curly apostrophe', COFFEE, 'She doesn’t like coffee.'],
    ['full-width letters', KEY, 'Ｈｅ lost his ｋｅｙ.'],
    ['no final period', KEY, 'He lost the keys'],
  ])('is accepted unchanged with %s', (_description, prompt, userEn) => {
    expect(grade(prompt, userEn)).toMatchObject({ verdict: 'correct', correctedEn: userEn, errors: [] });
  });

  it('stays correct when only a capital is missing', () => {
    expect(grade(KEY, 'he lost his key.')).toMatchObject({
      verdict: 'correct',
      correctedEn: 'He lost his key.',
    });
  });
});

describe('an unlisted wording', () => {
  it.each([
    ['a phrasal verb', '比賽取消了。', 'They canceled the game.', 'They called off the game.'],
    ['a comparative synonym', '這個房間比較大。', 'This room is larger.', 'This room is bigger.'],
    ['an age without its unit', '我妹妹十歲。', 'My sister is ten years old.', 'My sister is ten.'],
    ['an adverb at the end', '已經是午夜了。', 'It is already midnight.', 'It is midnight already.'],
  ])('is accepted with %s', (_description, sourceZh, reference, userEn) => {
    expect(grade({ sourceZh, references: [reference] }, userEn).verdict).toBe('correct');
  });

  it('is rejected with another phrasal verb', () => {
    const prompt = { sourceZh: '比賽取消了。', references: ['They canceled the game.'] };

    expect(grade(prompt, 'They put off the game.').verdict).toBe('incorrect');
  });
});

describe('a near miss', () => {
  it.each([
    ['a wrong tense', KEY, 'He will lose his key.', 'He lost his key.'],
    ['a dropped negation', COFFEE, 'She likes coffee.', "She doesn't like coffee."],
    ['an added negation', KEY, "He didn't lose his key.", 'He lost his key.'],
    ['a wrong key word', BICYCLE, 'I purchased a new car yesterday.', 'I purchased a new bicycle yesterday.'],
    ['an antonym', BICYCLE, 'I sold a new bicycle yesterday.', 'I bought a new bicycle yesterday.'],
    ['a wrong person', COFFEE, "He doesn't like coffee.", "She doesn't like coffee."],
    ['an omission', BICYCLE, 'I bought a bicycle yesterday.', 'I bought a new bicycle yesterday.'],
    ['an addition', KEY, 'He lost his key and his wallet.', 'He lost his key.'],
    ['swapped roles', DOG, 'The cat is chasing the dog.', 'The dog is chasing the cat.'],
    ['an untranslated word', KEY, 'He lost his 鑰匙.', 'He lost his key.'],
  ])('with %s is incorrect and gets the smallest fix', (_description, prompt, userEn, correctedEn) => {
    expect(grade(prompt, userEn)).toMatchObject({ verdict: 'incorrect', correctedEn });
  });
});

describe('the right meaning in faulty English', () => {
  it.each([
    ["She don't enjoy drinking coffee.", "She doesn't enjoy drinking coffee."],
    ["She doesn't like cofee.", "She doesn't like coffee."],
  ])("keeps the learner's wording: %s", (userEn, correctedEn) => {
    expect(grade(COFFEE, userEn)).toMatchObject({ verdict: 'almost', correctedEn });
  });

  it("gives the grammar rule's reason where one applies", () => {
    expect(grade(BICYCLE, 'Yesterday I buy a new bike.').errors).toMatchObject([
      { ruleId: 'past-time-cue', fix: 'bought' },
    ]);
  });
});

describe('a form that no reference has', () => {
  it.each([
    ['這家店十點開門。', 'This store opens at ten.', 'This store open at ten.'],
    ['現在正在下雨。', 'It is raining now.', 'It rains now.'],
    ['我學英文五年了。', 'I have studied English for five years.', 'I study English for five years.'],
    [
      '他畢生致力於幫助窮人。',
      'He devoted his life to helping the poor.',
      'He devoted his life to help the poor.',
    ],
    ['桌上有三顆蘋果。', 'There are three apples on the table.', 'There are three apple on the table.'],
    ['如果我是你，我會接受。', 'If I were you, I would accept it.', 'If I am you, I will accept it.'],
  ])('is corrected for %s', (sourceZh, reference, userEn) => {
    const { verdict, correctedEn } = grade({ sourceZh, references: [reference] }, userEn);

    expect(correctedEn).toBe(reference);
    expect(verdict).not.toBe('correct');
  });
});

it('rejects an unrelated sentence and corrects it to a reference', () => {
  const { verdict, correctedEn } = grade(KEY, 'The weather is lovely today.');

  expect(verdict).toBe('incorrect');
  expect(KEY.references).toContain(correctedEn);
});

it('rejects the right words in a scrambled order', () => {
  expect(grade(BICYCLE, 'New I a yesterday bicycle bought.').verdict).not.toBe('correct');
});

it('offers the closest reference as the model answer', () => {
  expect(grade(BICYCLE, 'Yesterday I bought a new bike.').modelAnswer).toBe(
    'Yesterday I bought a new bicycle.',
  );
});
