import type { z } from 'zod';

/** The contract of one callable Cloud Function, shared by its handler and its callers. */
export interface Callable<Request extends z.ZodType = z.ZodType, Response extends z.ZodType = z.ZodType> {
  name: string;
  requestSchema: Request;
  responseSchema: Response;
  /** How long the client waits for the response. Defaults to 15 s. */
  timeoutMs?: number;
}

export function defineCallable<Request extends z.ZodType, Response extends z.ZodType>(
  callable: Callable<Request, Response>,
): Callable<Request, Response> {
  return callable;
}

export const FUNCTIONS_REGION = 'asia-east1';
