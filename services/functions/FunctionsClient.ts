import type { z } from 'zod';

import type { Callable } from '@/domain/Callable';

export interface FunctionsClient {
  /** Calls a Cloud Function with the user's ID token. Rejects with an AppError. */
  call<Request extends z.ZodType, Response extends z.ZodType>(
    callable: Callable<Request, Response>,
    request: z.input<Request>,
  ): Promise<z.output<Response>>;
}
