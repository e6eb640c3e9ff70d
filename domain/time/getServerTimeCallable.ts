import { z } from 'zod';

import { defineCallable } from '@/domain/Callable';

import { timestampSchema } from './timestampFields';

export const getServerTimeCallable = defineCallable({
  name: 'getServerTime',
  requestSchema: z.object({}),
  responseSchema: z.object({ now: timestampSchema }),
});
