import {
  createErrorReportCallable,
  DAILY_REPORT_LIMIT,
  setErrorReportStatusCallable,
} from '@/domain/reports/errorReport';
import { DAY_MS } from '@/domain/time/duration';
import { setUpBackend } from '@/tests/support/setUpBackend';

const backend = setUpBackend();
const editor = { uid: 'editor', isEditor: true };

const request = {
  requestId: 'first',
  target: { type: 'lesson', lessonId: 'march_one', positionSec: 12 },
  reason: 'translation',
  excerpt: 'The drink caught on.',
  comment: '<b>翻譯</b>不對',
} as const;

async function listReports(uid: string) {
  return (await backend.listDocuments('errorReports')).filter((report) => report.userId === uid);
}

async function createUserAtLimit() {
  const user = await backend.createUser();
  for (let index = 0; index < DAILY_REPORT_LIMIT; index++) {
    await backend.call(createErrorReportCallable, { ...request, requestId: `request-${index}` }, user);
  }
  return user;
}

describe('createErrorReport', () => {
  it('stores an open report with the text as it was typed', async () => {
    const user = await backend.createUser();
    await backend.call(createErrorReportCallable, request, user);
    expect(await listReports(user.uid)).toMatchObject([{ status: 'open', comment: '<b>翻譯</b>不對' }]);
  });

  it('stores a repeated request once', async () => {
    const user = await backend.createUser();
    await backend.call(createErrorReportCallable, request, user);
    await backend.call(createErrorReportCallable, request, user);
    expect(await listReports(user.uid)).toHaveLength(1);
  });

  it('refuses a report past the daily limit', async () => {
    const user = await createUserAtLimit();
    await expect(backend.call(createErrorReportCallable, request, user)).rejects.toMatchObject({
      code: 'rateLimited',
    });
  });

  it('accepts reports again on the next day', async () => {
    const user = await createUserAtLimit();
    backend.setNow(backend.getNow() + DAY_MS);
    await backend.call(createErrorReportCallable, request, user);
    expect(await listReports(user.uid)).toHaveLength(DAILY_REPORT_LIMIT + 1);
  });

  it('refuses a request without a token', async () => {
    await expect(backend.call(createErrorReportCallable, request, null)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('refuses a deleted account', async () => {
    await expect(
      backend.call(createErrorReportCallable, request, { uid: 'deleted', isEditor: false }),
    ).rejects.toMatchObject({ code: 'accessDenied' });
  });

  it('refuses a comment that is too long', async () => {
    const longRequest = { ...request, comment: '字'.repeat(501) };
    await expect(
      backend.call(createErrorReportCallable, longRequest, await backend.createUser()),
    ).rejects.toMatchObject({ code: 'invalidInput' });
  });
});

describe('setErrorReportStatus', () => {
  const statusRequest = { reportId: 'report', status: 'resolved' } as const;

  it('resolves a report', async () => {
    await backend.writeDocument('errorReports/report', { status: 'open' });
    await backend.call(setErrorReportStatusCallable, statusRequest, editor);
    expect(await backend.readDocument('errorReports/report')).toMatchObject({ status: 'resolved' });
  });

  it.each([
    ['unauthenticated', statusRequest, null],
    ['accessDenied', statusRequest, { uid: 'learner', isEditor: false }],
    ['invalidInput', { ...statusRequest, status: 'deleted' }, editor],
    ['notFound', { ...statusRequest, reportId: 'absent' }, editor],
  ])('rejects with %s', async (code, data, caller) => {
    await expect(backend.callUnchecked('setErrorReportStatus', data, caller)).rejects.toMatchObject({ code });
  });
});
