import type { Level } from '@/domain/level';
import type { LimitedQuery } from '@/services/cache/databaseQueries';

export function getIssuePath(issueId: string): string {
  return `issues/${issueId}`;
}

/** The published issues of `level`, newest first. */
export function getIssuesQuery(level: Level, limit: number): LimitedQuery {
  return {
    collectionPath: 'issues',
    filters: [
      ['level', '==', level],
      ['isPublished', '==', true],
    ],
    orderBy: ['month', 'desc'],
    limit,
  };
}
