import { z } from 'zod';

import { languageSchema } from '@/domain/language';
import { timestampSchema } from '@/domain/time/timestampFields';

/** `users/{uid}/pushTokens/{deviceId}`: an APNs token on iOS, an FCM token on Android. */
export const pushTokenSchema = z.object({
  token: z.string(),
  platform: z.enum(['ios', 'android']),
  /** The app's language on the device. Without it, pushes are in the profile's language. */
  language: languageSchema.optional(),
  updatedAt: timestampSchema,
});
export type PushToken = z.infer<typeof pushTokenSchema>;
export type PushPlatform = PushToken['platform'];
