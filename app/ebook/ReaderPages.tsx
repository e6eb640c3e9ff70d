import { useMemo } from 'react';
import { useStore } from 'zustand';

import { FramePages } from '@/components/pageFrame/FramePages';
import type { FrameConnection } from '@/components/pageFrame/frameProtocol';
import { useStyleVariables } from '@/components/pageFrame/useStyleVariables';
import type { EbookIssue } from '@/domain/content/ebookIssue';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/hooks/useLanguage';

import { listPagePictureKeys, renderPage } from './pages/renderPage';
import type { ReaderStore } from './readerStore';
import type { Reader } from './useReader';

/** Pages this far from the open one are rendered, so a page turn costs the same in an issue of any length. */
const PRERENDER_DISTANCE = 1;

interface ReaderPagesProps {
  connection: FrameConnection;
  ebook: EbookIssue;
  store: ReaderStore;
  reader: Reader;
  hasLinks: boolean;
}

/** Renders the pages near the open one into the frame. */
export function ReaderPages({ connection, ebook, store, reader, hasLinks }: ReaderPagesProps) {
  const { pages, pageIndex, glossaryIndex, answers } = reader;
  const language = useLanguage();
  const monthLabel = useFormatters().formatMonth(ebook.month);
  const textPercentage = useStore(store, (state) => state.textPercentage);
  const areTranslationsShown = useStore(store, (state) => state.areTranslationsShown);
  const variables = useStyleVariables(ebook.issueId, textPercentage);
  const nearbyPages = useMemo(
    () => [...pages.entries()].filter(([index]) => Math.abs(index - pageIndex) <= PRERENDER_DISTANCE),
    [pages, pageIndex],
  );
  const htmlByIndex = useMemo(() => {
    const context = {
      ebook,
      pages,
      glossaryIndex,
      answers,
      language,
      monthLabel,
      areTranslationsShown,
      hasLinks,
    };
    return Object.fromEntries(nearbyPages.map(([index, page]) => [index, renderPage(page, index, context)]));
  }, [
    nearbyPages,
    ebook,
    pages,
    glossaryIndex,
    answers,
    language,
    monthLabel,
    areTranslationsShown,
    hasLinks,
  ]);

  return (
    <FramePages
      connection={connection}
      variables={variables}
      pageCount={pages.length}
      pageIndex={pageIndex}
      htmlByIndex={htmlByIndex}
      pictureKeys={nearbyPages.flatMap(([, page]) => listPagePictureKeys(page, ebook))}
      selection={reader.selection?.message ?? null}
      shortcuts={reader.shortcuts}
      onMessage={reader.handleMessage}
    />
  );
}
