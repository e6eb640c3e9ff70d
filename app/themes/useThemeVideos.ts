import { useEffect, useMemo } from 'react';

import { getQueryTokens, matchesQueryTokens } from '@/domain/content/searchTokens';
import { type ThemeVideo, themeVideoSchema } from '@/domain/content/themeVideo';
import { type PagedResource, useDocumentPages } from '@/hooks/data/useDocumentPages';

import { createThemeQuery, THEME_PAGE_SIZE, type ThemeFilters } from './themeQuery';

/** How many videos a search reads on its own before it asks whether to go on. */
const MAX_SCANNED_VIDEO_COUNT = 8 * THEME_PAGE_SIZE;

export interface ThemeListItem {
  video: ThemeVideo;
  /** The ids of the listed videos of its page, whose watched state is read in one query. */
  pageIds: string[];
}

function listItems(videos: ThemeVideo[], queryTokens: string[]): ThemeListItem[] {
  const items: ThemeListItem[] = [];
  for (let startIndex = 0; startIndex < videos.length; startIndex += THEME_PAGE_SIZE) {
    const matches = videos
      .slice(startIndex, startIndex + THEME_PAGE_SIZE)
      .filter((video) => matchesQueryTokens(video.searchTokens, queryTokens));
    const pageIds = matches.map((video) => video.id);
    items.push(...matches.map((video) => ({ video, pageIds })));
  }
  return items;
}

/** Firestore matches the longest token of `searchText`, and the other tokens are matched here. */
export function useThemeVideos(filters: ThemeFilters, searchText: string): PagedResource<ThemeListItem> {
  const queryTokens = useMemo(() => getQueryTokens(searchText), [searchText]);
  const pages = useDocumentPages(createThemeQuery(filters, queryTokens[0]), themeVideoSchema);
  const items = useMemo(() => pages.data && listItems(pages.data, queryTokens), [pages.data, queryTokens]);

  const { loadNextPage } = pages;
  const isScanning =
    pages.hasNextPage &&
    pages.error === null &&
    (items?.length ?? 0) < THEME_PAGE_SIZE &&
    (pages.data?.length ?? 0) < MAX_SCANNED_VIDEO_COUNT;
  useEffect(() => {
    if (isScanning) loadNextPage();
  }, [isScanning, loadNextPage]);

  return { ...pages, data: items, isLoadingNextPage: pages.isLoadingNextPage || isScanning };
}
