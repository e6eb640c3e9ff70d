import { z } from 'zod';

import { FIRST_THEME_YEAR, themeCategorySchema } from '@/domain/content/themeVideo';
import { levelSchema } from '@/domain/level';

import { glossarySourceSchema, videoSourceSchema } from './sourceFields';

export const themeVideoSourceSchema = videoSourceSchema.extend({
  category: themeCategorySchema,
  year: z.number().int().min(FIRST_THEME_YEAR).max(2100),
  level: levelSchema,
  glossary: glossarySourceSchema,
});
