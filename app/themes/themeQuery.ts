import { z } from 'zod';

import { FIRST_THEME_YEAR, themeCategorySchema } from '@/domain/content/themeVideo';
import type { DocumentFilter } from '@/domain/database/documentQuery';
import { levelSchema } from '@/domain/level';
import type { LimitedQuery } from '@/services/cache/databaseQueries';

/** A page costs one read per video, and at most as many again for their watched state. */
export const THEME_PAGE_SIZE = 12;

/** A URL can carry any text, so a value that is no filter is ignored. */
export const themeFiltersSchema = z.object({
  category: themeCategorySchema.optional().catch(undefined),
  level: levelSchema.optional().catch(undefined),
  year: z.coerce.number().int().min(FIRST_THEME_YEAR).optional().catch(undefined),
});
export type ThemeFilters = z.infer<typeof themeFiltersSchema>;

/** Returns the query for the newest videos that match `filters` and contain `searchToken`. */
export function createThemeQuery(
  { category, level, year }: ThemeFilters,
  searchToken?: string,
): LimitedQuery {
  const filters: DocumentFilter[] = [['isPublished', '==', true]];
  if (category) filters.push(['category', '==', category]);
  if (level) filters.push(['level', '==', level]);
  if (year) filters.push(['year', '==', year]);
  if (searchToken) filters.push(['searchTokens', 'array-contains', searchToken]);
  return { collectionPath: 'themeVideos', filters, orderBy: ['publishAt', 'desc'], limit: THEME_PAGE_SIZE };
}
