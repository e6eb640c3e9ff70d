import { ebookIssueSchema } from '@/domain/content/ebookIssue';
import { issueSchema } from '@/domain/content/issue';
import { useGatedDocuments } from '@/hooks/useGatedDocuments';

const EBOOKS = { name: 'ebookIssues', schema: ebookIssueSchema };
const ISSUES = { name: 'issues', schema: issueSchema };

/** Reads the document of the e-book and the games, or without access the issue's catalog entry. */
export function useEbookIssue(issueId: string) {
  return useGatedDocuments(issueId, EBOOKS, ISSUES);
}
