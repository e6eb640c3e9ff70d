import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type UIEvent } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { commonDictionary } from '@/constants/i18n/common';
import { downloadsDictionary } from '@/constants/i18n/downloads';
import { columnWidths, spacing } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';
import { useTheme } from '@/hooks/useTheme';

import { PdfPage } from './PdfPage.web';
import type { PdfPagesProps } from './PdfPages.types';
import { usePdfDocument } from './usePdfDocument.web';

const PAGE_GAP = spacing.sm;
/** Pages farther than this from the current one hold no canvas. */
const RENDERED_PAGE_DISTANCE = 3;

export function PdfPages({ uri, initialPageNumber, zoom, onPageChange, onError }: PdfPagesProps) {
  const { colors } = useTheme();
  const strings = useDictionary(downloadsDictionary);
  const { loading } = useDictionary(commonDictionary);
  const pdfDocument = usePdfDocument(uri, onError);
  const scrollRef = useRef<HTMLDivElement>(null);
  const [viewWidth, setViewWidth] = useState(0);
  const [pageNumber, setPageNumber] = useState(initialPageNumber);

  const pageCount = pdfDocument?.pdf.numPages ?? 0;
  const width = Math.min(viewWidth, columnWidths.regular) * zoom;
  const height = pdfDocument ? width / pdfDocument.aspectRatio : 0;

  const reportPage = useEffectEvent(() => onPageChange(Math.min(pageNumber, pageCount), pageCount));
  useEffect(() => {
    if (pageCount > 0) reportPage();
  }, [pageNumber, pageCount]);

  const scrollToCurrentPage = useEffectEvent(() => {
    scrollRef.current?.scrollTo({ top: (pageNumber - 1) * (height + PAGE_GAP) });
  });
  useLayoutEffect(() => scrollToCurrentPage(), [height]);

  function handleScroll({ currentTarget }: UIEvent<HTMLDivElement>) {
    const { scrollTop, clientHeight, scrollHeight } = currentTarget;
    const isAtEnd = scrollTop + clientHeight >= scrollHeight - 1;
    setPageNumber(isAtEnd ? pageCount : Math.round(scrollTop / (height + PAGE_GAP)) + 1);
  }

  return (
    <View
      style={{ flex: 1, backgroundColor: colors.surface }}
      onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
    >
      <div
        ref={scrollRef}
        onScroll={handleScroll}
        role="document"
        aria-label={strings.pages}
        tabIndex={0}
        style={{ position: 'absolute', inset: 0, overflow: 'auto' }}
      >
        {pdfDocument &&
          width > 0 &&
          Array.from({ length: pageCount }, (_, index) => (
            <div key={index} style={{ width, height, margin: `0 auto ${PAGE_GAP}px` }}>
              {Math.abs(index + 1 - pageNumber) <= RENDERED_PAGE_DISTANCE && (
                <PdfPage
                  pdf={pdfDocument.pdf}
                  pageNumber={index + 1}
                  width={width}
                  height={height}
                  onError={onError}
                />
              )}
            </div>
          ))}
      </div>
      {!pdfDocument && (
        <ActivityIndicator
          size="large"
          color={colors.mutedText}
          aria-label={loading}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
