import { randomUUID } from 'node:crypto';

import type { Account } from '@/dev/accounts/createAccount';
import { DAY_MS } from '@/domain/time/duration';
import { getTaipeiDate, getTaipeiDayStart } from '@/domain/time/taipeiTime';
import { getAiUsagePath } from '@/domain/tutor/aiUsage';
import { gradeEssayCallable, GRADING_TIMEOUT_MS, type EssayDraft } from '@/domain/writing/essay';
import { gradeTranslationCallable } from '@/domain/writing/translationAttempt';
import { getWritingEngine } from '@/functions/src/writing/getWritingEngine';
import { setUpBackend } from '@/tests/support/setUpBackend';
import { createDraft, createEssay, essayPrompt, translationPrompt } from '@/tests/support/writingFixtures';

jest.mock('firebase-functions/logger');

const backend = setUpBackend();
const references = ['We went to the night market yesterday.', 'We visited the night market yesterday.'];
let user: Account;

beforeAll(() =>
  backend.writeDocuments({
    [`tutorPrompts/${translationPrompt.id}`]: translationPrompt,
    [`answerKeys/${translationPrompt.id}`]: { references, tips: [] },
    'tutorPrompts/scheduled': { ...translationPrompt, isPublished: false },
    'answerKeys/scheduled': { references, tips: [] },
    'tutorPrompts/phones': {
      ...essayPrompt,
      prompt: 'Should schools ban phones?',
      topicKeywords: ['phone', 'school', 'teacher', 'rule', 'screen'],
    },
  }),
);
beforeEach(async () => {
  user = await backend.createUser({ subscription: 'value' });
});
afterEach(() => jest.restoreAllMocks());

const getUsagePath = () => getAiUsagePath(user.uid, getTaipeiDate(backend.getNow()));
const setUsage = (count: number) => backend.writeDocument(getUsagePath(), { count });
const readUsage = async () => (await backend.readDocument(getUsagePath()))?.count ?? 0;

function translate(userEn = 'We go to the night market yesterday.', overrides = {}) {
  return backend.call(
    gradeTranslationCallable,
    { attemptId: randomUUID(), promptId: translationPrompt.id, userEn, ...overrides },
    user,
  );
}

function submitEssay(overrides: Partial<EssayDraft> = {}, essayId = 'essay') {
  return backend.call(gradeEssayCallable, { essayId, draft: createDraft(overrides) }, user);
}

describe.each([
  ['gradeTranslation', () => translate()],
  ['gradeEssay', () => submitEssay()],
])('%s', (_name, sendRequest) => {
  test('costs one unit', async () => {
    await sendRequest();
    expect(await readUsage()).toBe(1);
  });

  test('is refused without access', async () => {
    await backend.setSubscription(user.uid, 'expired');
    await expect(sendRequest()).rejects.toMatchObject({ code: 'accessDenied' });
  });

  test("is refused at the Value plan's limit", async () => {
    await setUsage(20);
    await expect(sendRequest()).rejects.toMatchObject({ code: 'quotaExceeded' });
  });

  test("adds its errors to the history behind Home's suggestion", async () => {
    await sendRequest();
    expect(await backend.readDocument(`users/${user.uid}`)).toMatchObject({
      recentErrorCategories: ['tense'],
    });
  });
});

describe('quota', () => {
  test('the Smart plan has its 100th request', async () => {
    await backend.setSubscription(user.uid, 'smart');
    await setUsage(99);
    await translate();
    expect(await readUsage()).toBe(100);
  });

  test('it resets at midnight in Taiwan', async () => {
    await setUsage(20);
    backend.setNow(getTaipeiDayStart(backend.getNow()) + DAY_MS);
    await translate();
    expect(await readUsage()).toBe(1);
  });

  async function listOutcomes(requests: Promise<unknown>[]): Promise<string[]> {
    const results = await Promise.allSettled(requests);
    return results.map((result) => (result.status === 'fulfilled' ? 'admitted' : result.reason.code)).sort();
  }

  test('50 concurrent requests at 19 of 20 admit exactly one', async () => {
    await setUsage(19);
    const outcomes = await listOutcomes(Array.from({ length: 50 }, () => translate()));
    expect(outcomes).toEqual(['admitted', ...Array(49).fill('quotaExceeded')]);
  }, 180_000);

  test('concurrent translations and essays share the last units', async () => {
    await setUsage(17);
    const outcomes = await listOutcomes(
      ['first', 'second', 'third'].flatMap((essayId) => [translate(), submitEssay({}, essayId)]),
    );
    expect(outcomes).toEqual([...Array(3).fill('admitted'), ...Array(3).fill('quotaExceeded')]);
  });

  test('concurrent copies of one translation share the last unit', async () => {
    await setUsage(19);
    const sendCopy = () => translate(undefined, { attemptId: 'attempt' });
    expect(await listOutcomes([sendCopy(), sendCopy()])).toEqual(['admitted', 'admitted']);
  });

  test('a translation that fails leaves the last unit to a concurrent one', async () => {
    await setUsage(19);
    jest
      .spyOn(await getWritingEngine(backend.dependencies), 'gradeTranslation')
      .mockImplementationOnce(() => {
        throw new Error('The engine failed.');
      });
    expect(await listOutcomes([translate(), translate()])).toEqual(['admitted', 'unknown']);
  });
});

describe('gradeTranslation', () => {
  test("stores the learner's own sentence corrected", async () => {
    const { id } = await translate();
    expect(await backend.readDocument(`users/${user.uid}/translationAttempts/${id}`)).toMatchObject({
      correctedEn: references[0],
    });
  });

  test('a repeated attemptId returns the stored attempt, even at the limit', async () => {
    await setUsage(19);
    const attempt = await translate();
    expect(await translate(attempt.userEn, { attemptId: attempt.id })).toEqual(attempt);
  });

  test('an engine failure costs no unit', async () => {
    jest.spyOn(await getWritingEngine(backend.dependencies), 'gradeTranslation').mockImplementation(() => {
      throw new Error('The engine failed.');
    });
    await expect(translate()).rejects.toMatchObject({ code: 'unknown' });
    expect(await readUsage()).toBe(0);
  });

  test.each(['', '我們去了夜市', '🙂🙂', 'a'.repeat(301)])('refuses the input %j', (userEn) =>
    expect(translate(userEn)).rejects.toMatchObject({ code: 'invalidInput' }),
  );

  test.each(['scheduled', 'missing', 'phones'])('refuses the prompt "%s"', (promptId) =>
    expect(translate(undefined, { promptId })).rejects.toMatchObject({ code: 'notFound' }),
  );
});

describe('gradeEssay', () => {
  test('marks the tense error at its offsets', async () => {
    const { text, feedback } = await submitEssay({ text: `🙂 <b>“Hi!”</b> ${createDraft().text}` });
    const tenseError = feedback!.errors.find(({ category }) => category === 'tense')!;
    expect(text.slice(tenseError.span.start, tenseError.span.end)).toBe('visit');
  });

  test("checks the topic against the published prompt, not the request's", async () => {
    const { feedback } = await submitEssay({ promptId: 'phones', prompt: essayPrompt.prompt });
    expect(feedback?.cap?.cause).toBe('offTopic');
  });

  test.each([119, 601])('refuses %i words', (wordCount) =>
    expect(submitEssay({ text: 'word '.repeat(wordCount) })).rejects.toMatchObject({ code: 'invalidInput' }),
  );

  test('a repeated request costs nothing', async () => {
    await submitEssay();
    await submitEssay();
    expect(await readUsage()).toBe(1);
  });

  test('a graded essay cannot be submitted with another text', async () => {
    await submitEssay();
    await expect(submitEssay({ text: `${createDraft().text} Yes.` })).rejects.toMatchObject({
      code: 'conflict',
    });
  });

  test('an engine failure keeps the text and refunds the unit', async () => {
    jest.spyOn(await getWritingEngine(backend.dependencies), 'gradeEssay').mockImplementation(() => {
      throw new Error('The engine failed.');
    });
    expect(await submitEssay()).toMatchObject({ status: 'failed', text: createDraft().text });
    expect(await readUsage()).toBe(0);
  });

  test('a grade that comes after 45 s fails and refunds the unit', async () => {
    const engine = await getWritingEngine(backend.dependencies);
    const grade = engine.gradeEssay({ text: createDraft().text, prompt: '' });
    jest.spyOn(engine, 'gradeEssay').mockImplementation(() => {
      backend.setNow(backend.getNow() + GRADING_TIMEOUT_MS + 1);
      return grade;
    });
    expect(await submitEssay()).toMatchObject({ status: 'failed', band: null });
    expect(await readUsage()).toBe(0);
  });

  test('a retry after the function died reuses its unit, even at the limit', async () => {
    await setUsage(20);
    const abandonedFields = {
      gradingDeadlineAt: backend.getNow() - 1,
      quotaDate: getTaipeiDate(backend.getNow()),
    };
    await backend.writeDocument(
      `users/${user.uid}/essays/essay`,
      createEssay({ status: 'grading', ...abandonedFields }),
    );
    expect(await submitEssay()).toMatchObject({ status: 'graded' });
  });
});
