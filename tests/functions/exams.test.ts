import type { Account } from '@/dev/accounts/createAccount';
import type { Answers } from '@/domain/exams/answer';
import {
  gradeAttemptWritingCallable,
  startAttemptCallable,
  submitAttemptCallable,
} from '@/domain/exams/examCallables';
import { getContentPath } from '@/domain/exams/paper';
import type { PaperSourceInput } from '@/domain/exams/paperSource';
import { getContentItemId } from '@/domain/publishing/contentItem';
import { publishContentCallable, withdrawContentCallable } from '@/domain/publishing/publishingCallables';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { getTaipeiDate } from '@/domain/time/taipeiTime';
import { getAiUsagePath } from '@/domain/tutor/aiUsage';
import { paperSourceInput, writingSection } from '@/tests/support/examFixtures';
import { setUpBackend } from '@/tests/support/setUpBackend';

const backend = setUpBackend();
const editor = { uid: 'editor', isEditor: true };
/** The sections without audio, worth 10 points. */
const source = { ...paperSourceInput, sections: paperSourceInput.sections.slice(0, 2) };
let paperCount = 0;
let paperId: string;
let revision: string | null;
let user: Account;

async function publishPaper(paperSource: PaperSourceInput, publishAt: number | null = null) {
  const request = {
    kind: 'examPapers',
    contentId: paperId,
    publishAt,
    source: paperSource,
    baseRevision: revision,
  };
  const response = await backend.call(publishContentCallable, request, editor);
  if (response.status === 'refused') throw new Error(JSON.stringify(response.problems));
  revision = response.item.revision;
}

/** Changes the key of q1 from option 1 to option 0. */
function publishEditedPaper() {
  const editedSource = structuredClone(source);
  editedSource.sections[0]!.groups[0]!.items[0]!.answerIndexes = [0];
  return publishPaper(editedSource);
}

function startAttempt(sectionIndex: number | null = null, caller = user) {
  return backend.call(startAttemptCallable, { paperId, sectionIndex }, caller);
}

function submitAttempt(
  attemptId: string,
  unsentAnswers: Answers = {},
  trigger: 'user' | 'timer' = 'user',
  caller = user,
) {
  return backend.call(submitAttemptCallable, { attemptId, unsentAnswers, trigger }, caller);
}

function listAttempts() {
  return backend.listDocuments(`users/${user.uid}/testAttempts`);
}

beforeEach(async () => {
  paperCount += 1;
  paperId = `paper-${paperCount}`;
  revision = null;
  user = await backend.createUser({ subscription: 'value' });
  await publishPaper(source);
});

describe('startAttempt', () => {
  test('sets the deadline from the server’s clock', async () => {
    expect((await startAttempt()).deadlineAt).toBe(backend.getNow() + 10 * MINUTE_MS);
  });

  test('puts no answer or explanation in its response or in any readable document', async () => {
    const attempt = await startAttempt();
    const content = await backend.readDocument(getContentPath(paperId, attempt.paperVersion));
    const readableData = [
      attempt,
      await listAttempts(),
      content,
      await backend.readDocument(`examPapers/${paperId}`),
    ];
    expect(JSON.stringify(readableData)).not.toMatch(/answerIndexes|explanation|o'clock/);
  });

  test('resumes the attempt in progress without extending its deadline', async () => {
    const attempt = await startAttempt();
    backend.setNow(backend.getNow() + 5 * MINUTE_MS);
    expect(await startAttempt()).toEqual(attempt);
  });

  test('creates one attempt for two calls at once', async () => {
    const [first, second] = await Promise.all([startAttempt(), startAttempt()]);
    expect(second.id).toBe(first.id);
    expect(await listAttempts()).toHaveLength(1);
  });

  test('starts no practice during a mock test, whose keys it would reveal', async () => {
    const attempt = await startAttempt();
    expect(await startAttempt(0)).toMatchObject({ id: attempt.id, sectionIndex: null });
  });

  test('creates a new attempt once the last is submitted', async () => {
    const attempt = await submitAttempt((await startAttempt()).id);
    expect((await startAttempt()).id).not.toBe(attempt.id);
  });

  test.each([undefined, 'expired'] as const)(
    'refuses a user whose subscription is %s',
    async (subscription) => {
      await expect(startAttempt(null, await backend.createUser({ subscription }))).rejects.toMatchObject({
        code: 'accessDenied',
      });
    },
  );

  test('refuses a paper that is not published yet', async () => {
    await publishPaper(source, backend.getNow() + HOUR_MS);
    await expect(startAttempt()).rejects.toMatchObject({ code: 'notFound' });
  });

  test.each([{ paperId: '../answerKeys' }, { sectionIndex: -1 }, { sectionIndex: 2 }])(
    'refuses %j',
    async (fields) => {
      const request = { paperId, sectionIndex: null, ...fields };
      await expect(backend.callUnchecked('startAttempt', request, user)).rejects.toMatchObject({
        code: 'invalidInput',
      });
    },
  );
});

describe('submitAttempt', () => {
  test('scores the stored and the unsent answers', async () => {
    const { id } = await startAttempt();
    await backend.writeDocument(`users/${user.uid}/testAttempts/${id}`, { answers: { q1: 1 } });
    expect(await submitAttempt(id, { q2: 1 })).toMatchObject({
      status: 'submitted',
      points: 3,
      scoreBySection: { Vocabulary: { correct: 1, total: 1 }, Reading: { correct: 1, total: 4 } },
    });
  });

  test('stores the explanations with the result', async () => {
    await submitAttempt((await startAttempt()).id);
    expect(await listAttempts()).toMatchObject([
      { answerKey: { items: { q1: { explanation: '下雨要帶雨傘。' } } } },
    ]);
  });

  test('gives one result for two calls at once', async () => {
    const { id } = await startAttempt();
    const [first, second] = await Promise.all([submitAttempt(id, { q1: 1 }), submitAttempt(id, { q1: 0 })]);
    expect(second.itemPoints).toEqual(first.itemPoints);
    expect(await listAttempts()).toMatchObject([{ points: first.points }]);
  });

  test('does not score again with answers learned from the key', async () => {
    const { id } = await submitAttempt((await startAttempt()).id);
    expect((await submitAttempt(id, { q1: 1 })).points).toBe(0);
  });

  test('ignores a timer that fires before the server’s deadline', async () => {
    const { id } = await startAttempt();
    expect(await submitAttempt(id, {}, 'timer')).toMatchObject({ status: 'in_progress', answerKey: null });
  });

  test('expires an overdue attempt without counting late answers', async () => {
    const { id } = await startAttempt();
    backend.setNow(backend.getNow() + HOUR_MS);
    expect(await submitAttempt(id, { q1: 1 })).toMatchObject({
      status: 'expired',
      points: 0,
      lateAnswers: { q1: 1 },
    });
  });

  test('finishes an attempt after the subscription has ended', async () => {
    const { id } = await startAttempt();
    await backend.setSubscription(user.uid, 'expired');
    expect((await submitAttempt(id)).status).toBe('submitted');
  });

  test('does not find another user’s attempt', async () => {
    const { id } = await startAttempt();
    const otherUser = await backend.createUser({ subscription: 'value' });
    await expect(submitAttempt(id, {}, 'user', otherUser)).rejects.toMatchObject({ code: 'notFound' });
  });

  test('refuses an attempt id that is a path', async () => {
    await expect(submitAttempt('a/b/c')).rejects.toMatchObject({ code: 'invalidInput' });
  });
});

describe('editing a paper', () => {
  test('leaves a running attempt on the key that it started with', async () => {
    const { id } = await startAttempt();
    await publishEditedPaper();
    expect((await submitAttempt(id, { q1: 1 })).points).toBe(2);
  });

  test('leaves an earlier result and its questions unchanged', async () => {
    const attempt = await submitAttempt((await startAttempt()).id, { q1: 1 });
    await publishEditedPaper();
    expect(await listAttempts()).toEqual([attempt]);
    expect(await backend.readDocument(getContentPath(paperId, attempt.paperVersion))).not.toBeNull();
  });

  test('gives a new attempt the new key', async () => {
    await publishEditedPaper();
    expect((await submitAttempt((await startAttempt()).id, { q1: 0 })).points).toBe(2);
  });

  test('a running attempt can be submitted after the paper is withdrawn', async () => {
    const { id } = await startAttempt();
    await backend.call(withdrawContentCallable, { itemId: getContentItemId('examPapers', paperId) }, editor);
    expect((await submitAttempt(id, { q1: 1 })).points).toBe(2);
  });
});

describe('gradeAttemptWriting', () => {
  const writtenAnswers = { q1: 'I take the bus to school every day.', q2: 'My school is big. I like it.' };
  const getUsagePath = () => getAiUsagePath(user.uid, getTaipeiDate(backend.getNow()));
  const gradeWriting = (attemptId: string) => backend.call(gradeAttemptWritingCallable, { attemptId }, user);

  async function submitWriting(answers: Answers = writtenAnswers): Promise<string> {
    await publishPaper({ ...source, sections: [writingSection] });
    return (await submitAttempt((await startAttempt()).id, answers)).id;
  }

  test('grades every written item', async () => {
    expect(await gradeWriting(await submitWriting())).toMatchObject({
      itemPoints: { q1: 4, q2: expect.any(Number) },
      maxPoints: 10,
    });
  });

  test('takes one unit for two items and two calls at once', async () => {
    const attemptId = await submitWriting();
    await Promise.all([gradeWriting(attemptId), gradeWriting(attemptId)]);
    expect(await backend.readDocument(getUsagePath())).toMatchObject({ count: 1 });
  });

  test('takes no unit when there is no English to grade', async () => {
    await gradeWriting(await submitWriting({ q1: '不會' }));
    expect(await backend.readDocument(getUsagePath())).toBeNull();
  });

  test('refuses at the daily limit, and grades the next day', async () => {
    const attemptId = await submitWriting();
    await backend.writeDocument(getUsagePath(), { count: 20 });
    await expect(gradeWriting(attemptId)).rejects.toMatchObject({ code: 'quotaExceeded' });
    backend.setNow(backend.getNow() + 24 * HOUR_MS);
    expect((await gradeWriting(attemptId)).itemPoints.q1).toBe(4);
  });

  test('gives no feedback during a test', async () => {
    await publishPaper({ ...source, sections: [writingSection] });
    const { id } = await startAttempt();
    await backend.writeDocument(`users/${user.uid}/testAttempts/${id}`, { answers: writtenAnswers });
    expect((await gradeWriting(id)).writingGrades).toEqual({});
  });

  test('refuses a user without access', async () => {
    const attemptId = await submitWriting();
    await backend.setSubscription(user.uid, 'expired');
    await expect(gradeWriting(attemptId)).rejects.toMatchObject({ code: 'accessDenied' });
  });

  test('refuses an attempt id that is a path', async () => {
    await expect(gradeWriting('a/b/c')).rejects.toMatchObject({ code: 'invalidInput' });
  });
});
