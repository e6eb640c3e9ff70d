import type { ThemeCategory } from '@/domain/content/themeVideo';
import type { DocumentFilter } from '@/domain/database/documentQuery';
import type { Level } from '@/domain/level';
import type { LimitedQuery } from '@/services/cache/databaseQueries';

/** A page costs one read per video, and at most as many again for their watched state. */
export const THEME_PAGE_SIZE = 12;

export interface ThemeFilters {
  category?: ThemeCategory;
  level?: Level;
  year?: number;
}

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
