import type { z } from 'zod';

import { AppError, getErrorCode } from '@/domain/AppError';
import { identifierSchema } from '@/domain/identifier';
import type { Resource } from './data/Resource';
import { useDocument } from './data/useDocument';
import { useAccess } from './useAccess';

interface Collection<T> {
  name: string;
  schema: z.ZodType<T>;
}

interface GatedDocuments<Content, Summary> extends Omit<Resource<never>, 'data'> {
  /** Defined only for a user with access, and not once the server has withdrawn it. */
  content: Content | undefined;
  /** Defined only for a user without access. */
  summary: Summary | undefined;
}

const NOT_FOUND_ERROR = new AppError('notFound', 'The document does not exist or is not published.');

/** Reads the one document that a study screen needs: the paid content, or without access the public summary. */
export function useGatedDocuments<Content, Summary>(
  id: string,
  contents: Collection<Content>,
  summaries: Collection<Summary>,
): GatedDocuments<Content, Summary> {
  const access = useAccess();
  const isValidId = identifierSchema.safeParse(id).success;
  const getPath = (name: string, isNeeded: boolean) => (isValidId && isNeeded ? `${name}/${id}` : null);
  const content = useDocument(getPath(contents.name, access.state === 'granted'), contents.schema);
  const summary = useDocument(getPath(summaries.name, access.state === 'denied'), summaries.schema);

  const resource = access.hasAccess ? content : summary;
  // The rules deny a missing or unpublished document.
  const isMissing = !isValidId || resource.data === null || getErrorCode(resource.error) === 'accessDenied';
  const { error, refetch } = access.state === 'unknown' ? access : resource;
  return {
    content: isMissing ? undefined : (content.data ?? undefined),
    summary: isMissing ? undefined : (summary.data ?? undefined),
    error: isMissing ? NOT_FOUND_ERROR : error,
    refetch,
  };
}
