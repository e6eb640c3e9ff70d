import { z } from 'zod';

export const languageSchema = z.enum(['zh-TW', 'en']);
export type Language = z.infer<typeof languageSchema>;

/** Text that the server produces in both interface languages. */
export const localizedTextSchema = z.object({ 'zh-TW': z.string(), en: z.string() });
export type LocalizedText = z.infer<typeof localizedTextSchema>;
