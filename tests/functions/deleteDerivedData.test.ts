import type { Account } from '@/dev/accounts/createAccount';
import { createErrorReportCallable, type ReportTarget } from '@/domain/reports/errorReport';
import { getProfilePath } from '@/domain/sync/recordPaths';
import { deleteDerivedData } from '@/functions/src/writing/deleteDerivedData';
import { setUpBackend } from '@/tests/support/setUpBackend';

const backend = setUpBackend();
const { firestore } = backend.dependencies;
let user: Account;

beforeEach(async () => {
  user = await backend.createUser();
});

function sendReport(excerpt: string, target: ReportTarget, reporter = user) {
  const request = { requestId: excerpt, target, excerpt, reason: 'feedback', comment: '' } as const;
  return backend.call(createErrorReportCallable, request, reporter);
}

const createEssayTarget = (recordId?: string) =>
  ({ type: 'tutorFeedback', feature: 'essay', recordId }) as const;

async function listExcerpts({ uid } = user) {
  const reports = await backend.listDocuments('errorReports');
  return reports.filter(({ userId }) => userId === uid).map(({ excerpt }) => excerpt);
}

describe('reports', () => {
  it('deletes those that quote the deleted record', async () => {
    await sendReport('deleted', createEssayTarget('first_essay'));
    await sendReport('kept', createEssayTarget('second'));

    await deleteDerivedData(firestore, user.uid, 'essays_first_essay');

    expect(await listExcerpts()).toEqual(['kept']);
  });

  it('deletes those that name no record', async () => {
    await sendReport('unnamed', createEssayTarget());

    await deleteDerivedData(firestore, user.uid, 'essays_first');

    expect(await listExcerpts()).toEqual([]);
  });

  it("deletes all of a feature's when its whole collection is deleted", async () => {
    await sendReport('essay', createEssayTarget('first'));
    await sendReport('speaking', { type: 'tutorFeedback', feature: 'speaking', recordId: 'first' });

    await deleteDerivedData(firestore, user.uid, 'speakingSessions');

    expect(await listExcerpts()).toEqual(['essay']);
  });

  it("keeps another user's", async () => {
    const otherUser = await backend.createUser();
    await sendReport('other', createEssayTarget('first'), otherUser);

    await deleteDerivedData(firestore, user.uid, 'essays');

    expect(await listExcerpts(otherUser)).toEqual(['other']);
  });
});

describe('the error history', () => {
  it.each([
    ['translationAttempts_first', []],
    ['essays', []],
    ['reviewCards_first', ['tense']],
  ])('after the marker %s is %j', async (markerId, expectedHistory) => {
    await firestore.doc(getProfilePath(user.uid)).update({ recentErrorCategories: ['tense'] });

    await deleteDerivedData(firestore, user.uid, markerId);

    expect(await backend.readDocument(getProfilePath(user.uid))).toMatchObject({
      recentErrorCategories: expectedHistory,
    });
  });

  it('does not recreate the profile of a deleted account', async () => {
    await deleteDerivedData(firestore, 'deleted', 'essays');

    expect((await firestore.doc(getProfilePath('deleted')).get()).exists).toBe(false);
  });
});
