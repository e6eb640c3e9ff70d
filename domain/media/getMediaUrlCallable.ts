import { z } from 'zod';

import { defineCallable } from '@/domain/Callable';
import { timestampSchema } from '@/domain/time/timestampFields';

export const MAX_MEDIA_KEY_COUNT = 50;

const mediaGrantSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('granted'), url: z.string(), expiresAt: timestampSchema }),
  z.object({ status: z.literal('denied') }),
]);
export type MediaGrant = z.infer<typeof mediaGrantSchema>;

/** Returns one grant per key, in the order of `keys`, so that a screen of covers costs one request. */
export const getMediaUrlCallable = defineCallable({
  name: 'getMediaUrl',
  requestSchema: z.object({ keys: z.array(z.string().min(1).max(512)).min(1).max(MAX_MEDIA_KEY_COUNT) }),
  responseSchema: z.object({ grants: z.array(mediaGrantSchema) }),
});
