import { type Issue, issueSchema } from '@/domain/content/issue';
import type { Level } from '@/domain/level';

import type { Backend } from './fixtures';

/** Returns the published issues of `level`, newest first. */
export async function listIssues(backend: Backend, level: Level): Promise<[Issue, ...Issue[]]> {
  const [newestIssue, ...olderIssues] = (await backend.listDocuments('issues'))
    .map((storedIssue) => issueSchema.parse(storedIssue))
    .filter((issue) => issue.level === level && issue.isPublished)
    .sort((left, right) => right.month.localeCompare(left.month));
  if (!newestIssue) throw new Error(`The test stack has no published ${level} issue.`);
  return [newestIssue, ...olderIssues];
}
