import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { languageSchema } from '@/domain/language';
import type { KeyValueStore } from '@/services/storage/KeyValueStore';
import { loadPersistedStore } from '@/services/storage/loadPersistedStore';
import { createDeviceStorage } from '@/services/storage/ScopedStorage';

const devicePreferencesSchema = z.object({
  language: z.enum(['system', ...languageSchema.options]).default('system'),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  textSize: z.enum(['small', 'medium', 'large']).default('medium'),
  isHapticsEnabled: z.boolean().default(true),
  isNotificationInvitationAnswered: z.boolean().default(false),
  isGameSoundEnabled: z.boolean().default(true),
  subtitleMode: z.enum(['zh', 'en', 'both', 'off']).default('both'),
  playbackRate: z.literal([0.5, 0.75, 1, 1.25, 1.5]).default(1),
});

/** Settings of this device. They hold nothing personal and outlast sign-out. */
export type DevicePreferences = z.infer<typeof devicePreferencesSchema>;

export function loadDevicePreferences(keyValueStore: KeyValueStore): Promise<StoreApi<DevicePreferences>> {
  return loadPersistedStore(createDeviceStorage(keyValueStore), 'preferences', devicePreferencesSchema);
}
