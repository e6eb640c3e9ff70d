import { useEffect, useEffectEvent, useMemo } from 'react';
import { useStore } from 'zustand';

import { fontNames } from '@/constants/typography';
import type { EbookIssue } from '@/domain/content/ebookIssue';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/hooks/useLanguage';

import { listPictureKeys, renderPage } from '../pages/renderPage';
import type { ReaderStore } from '../readerStore';
import type { Reader } from '../useReader';
import { FrameFont, FramePicture } from './FrameAssets';
import type { FrameConnection } from './PageFrame.types';
import { useStyleVariables } from './useStyleVariables';

/** Pages this far from the open one are rendered, so a page turn costs the same in an issue of any length. */
const PRERENDER_DISTANCE = 2;

interface FrameContentProps {
  connection: FrameConnection;
  ebook: EbookIssue;
  store: ReaderStore;
  reader: Reader;
  hasLinks: boolean;
}

/** Keeps the frame's document up to date with the reader's state. It renders no view. */
export function FrameContent({ connection, ebook, store, reader, hasLinks }: FrameContentProps) {
  const { pages, pageIndex, glossaryIndex, answers, selection } = reader;
  const language = useLanguage();
  const monthLabel = useFormatters().formatMonth(ebook.month);
  const { textPercentage, areTranslationsShown } = useStore(store);
  const variables = useStyleVariables(ebook.issueId, textPercentage);
  const nearbyPages = useMemo(
    () => [...pages.entries()].filter(([index]) => Math.abs(index - pageIndex) <= PRERENDER_DISTANCE),
    [pages, pageIndex],
  );
  const context = useMemo(
    () => ({ ebook, pages, glossaryIndex, answers, language, monthLabel, areTranslationsShown, hasLinks }),
    [ebook, pages, glossaryIndex, answers, language, monthLabel, areTranslationsShown, hasLinks],
  );

  useEffect(() => {
    connection.send({ type: 'setAppearance', language, variables });
  }, [connection, language, variables]);

  useEffect(() => {
    const entries = nearbyPages.map(([index, page]) => [index, renderPage(page, index, context)] as const);
    connection.send({ type: 'setPages', pageCount: pages.length, htmlByIndex: Object.fromEntries(entries) });
  }, [connection, pages, nearbyPages, context]);

  // Echoing every `pageIndex` would interrupt a swipe, so only a new document or a revised issue gets it here.
  const showOpenPage = useEffectEvent(() => connection.send({ type: 'showPage', pageIndex }));
  useEffect(() => {
    showOpenPage();
  }, [connection, pages]);

  useEffect(() => {
    connection.send({ type: 'setSelection', message: selection?.message ?? null });
  }, [connection, selection]);

  const pictureKeys = new Set(nearbyPages.flatMap(([, page]) => listPictureKeys(page, ebook)));
  return (
    <>
      {[...pictureKeys].map((mediaKey) => (
        <FramePicture key={mediaKey} connection={connection} mediaKey={mediaKey} />
      ))}
      {Object.values(fontNames).map((family) => (
        <FrameFont key={family} connection={connection} family={family} />
      ))}
    </>
  );
}
