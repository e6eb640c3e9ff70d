import { z } from 'zod';

import type { LocalizedText } from '@/domain/language';
import { levelSchema } from '@/domain/level';

import { explanationSchema, playbackSchema } from './lesson';
import { publishedDocumentSchema } from './publication';

export const FIRST_THEME_YEAR = 2022;

export const THEME_CATEGORIES = ['travel', 'food', 'technology', 'nature', 'culture', 'work'] as const;
export const themeCategorySchema = z.enum(THEME_CATEGORIES);
export type ThemeCategory = z.infer<typeof themeCategorySchema>;

export const THEME_CATEGORY_LABELS: Record<ThemeCategory, LocalizedText> = {
  travel: { 'zh-TW': '旅遊', en: 'Travel' },
  food: { 'zh-TW': '美食', en: 'Food' },
  technology: { 'zh-TW': '科技', en: 'Technology' },
  nature: { 'zh-TW': '自然', en: 'Nature' },
  culture: { 'zh-TW': '文化', en: 'Culture' },
  work: { 'zh-TW': '職場', en: 'Work' },
};

const themeVideoHeaderSchema = publishedDocumentSchema.extend({
  category: themeCategorySchema,
  year: z.number().int(),
  level: levelSchema,
  title: z.string(),
  titleZh: z.string(),
  durationSec: z.number(),
  thumbnailKey: z.string(),
});

/** `themeVideos/{videoId}`: readable without access. */
export const themeVideoSchema = themeVideoHeaderSchema.extend({ searchTokens: z.array(z.string()) });
export type ThemeVideo = z.infer<typeof themeVideoSchema>;

/** `themeVideoContents/{videoId}`: needs access, and is the only document that the player reads. */
export const themeVideoContentSchema = themeVideoHeaderSchema.extend({
  ...playbackSchema.shape,
  explanations: z.array(explanationSchema),
});
export type ThemeVideoContent = z.infer<typeof themeVideoContentSchema>;
