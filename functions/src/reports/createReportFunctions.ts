import { createHash } from 'node:crypto';

import { AppError } from '@/domain/AppError';
import {
  createErrorReportCallable,
  DAILY_REPORT_LIMIT,
  setErrorReportStatusCallable,
} from '@/domain/reports/errorReport';
import { getTaipeiDate } from '@/domain/time/taipeiTime';

import { createCallable } from '../core/createCallable';
import { serializeDocument } from '../core/documents';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { requireEditor } from '../core/guards';

export function createReportFunctions({ firestore, getNow }: FunctionDependencies) {
  return {
    createErrorReport: createCallable(createErrorReportCallable, ({ requestId, ...fields }, { uid }) => {
      const now = getNow();
      const reportId = createHash('sha256').update(`${uid}/${requestId}`).digest('hex');
      const reportReference = firestore.doc(`errorReports/${reportId}`);
      const usageReference = firestore.doc(`users/${uid}/reportUsage/${getTaipeiDate(now)}`);

      return firestore.runTransaction(async (transaction) => {
        const [profile, report, usage] = await transaction.getAll(
          firestore.doc(`users/${uid}`),
          reportReference,
          usageReference,
        );
        if (!profile?.exists) throw new AppError('accessDenied', `User ${uid} has no profile.`);
        if (report?.exists) return {};
        const reportCount = Number(usage?.get('reportCount') ?? 0);
        if (reportCount >= DAILY_REPORT_LIMIT) {
          throw new AppError('rateLimited', `A user may send ${DAILY_REPORT_LIMIT} reports a day.`);
        }
        transaction.set(usageReference, { reportCount: reportCount + 1 });
        transaction.set(
          reportReference,
          serializeDocument({ ...fields, userId: uid, status: 'open', createdAt: now }),
        );
        return {};
      });
    }),

    setErrorReportStatus: createCallable(
      setErrorReportStatusCallable,
      async ({ reportId, status }, caller) => {
        requireEditor(caller);
        const reference = firestore.doc(`errorReports/${reportId}`);
        if (!(await reference.get()).exists)
          throw new AppError('notFound', `No report has reportId "${reportId}".`);
        await reference.update({ status });
        return {};
      },
    ),
  };
}
