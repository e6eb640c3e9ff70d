import type { z } from 'zod';

import { AppError } from '@/domain/AppError';
import type { previewContentCallable, publishContentCallable } from '@/domain/publishing/publishingCallables';

import type { FunctionDependencies } from '../core/FunctionDependencies';
import { getContentKind } from './contentKinds';
import { getStatusAt, stampDocument, writeContent } from './contentStore';
import { prepareSubmissions } from './prepareSubmissions';

type PreviewRequest = z.output<typeof previewContentCallable.requestSchema>;
type PublishRequest = z.output<typeof publishContentCallable.requestSchema>;

async function prepareRequest(
  { firestore, objectStorage, getNow }: FunctionDependencies,
  request: PreviewRequest,
) {
  const submission = { ...request, kind: getContentKind(request.kind) };
  const [preparation] = await prepareSubmissions([submission], {
    firestore,
    files: objectStorage,
    now: getNow(),
  });
  if (!preparation) throw new Error('prepareSubmissions returned no result for its one submission.');
  return preparation;
}

export async function previewContent(dependencies: FunctionDependencies, request: PreviewRequest) {
  const { content, problems } = await prepareRequest(dependencies, request);
  if (problems) return { status: 'refused' as const, problems };
  const { publishAt } = content.item;
  const isDue = getStatusAt(publishAt, dependencies.getNow()) === 'published';
  const documents = content.documents.map((document) => ({
    ...document,
    data: stampDocument(document, publishAt, isDue),
  }));
  return { status: 'built' as const, documents, publishAt, isDue, missingWords: content.missingWords };
}

export async function publishContent(dependencies: FunctionDependencies, request: PublishRequest) {
  const { content, problems } = await prepareRequest(dependencies, request);
  if (problems) return { status: 'refused' as const, problems };

  const storedRevision = content.previousItem?.revision ?? null;
  // The stored revision equals the new one when a request is repeated after its response was lost.
  if (storedRevision !== request.baseRevision && storedRevision !== content.item.revision) {
    throw new AppError('conflict', `baseRevision is not the stored revision of "${content.item.id}".`);
  }
  const item = await writeContent(dependencies.firestore, content, dependencies.getNow());
  return { status: 'saved' as const, item, missingWords: content.missingWords };
}
