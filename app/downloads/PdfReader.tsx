import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Row, Text } from '@/components/ui';
import { downloadsDictionary } from '@/constants/i18n/downloads';
import { radii, spacing } from '@/constants/layout';
import { getDownloadId, type Download } from '@/domain/downloads/download';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
import { useSession } from '@/hooks/useSession';
import { useStudyTimer } from '@/hooks/useStudyTimer';

import { PdfPages } from './PdfPages';
import { MAX_ZOOM, MIN_ZOOM } from './PdfPages.types';

const ZOOM_STEP = 0.5;

interface PdfReaderProps {
  download: Download;
  uri: string;
  onError(error: unknown): void;
}

export function PdfReader({ download, uri, onError }: PdfReaderProps) {
  const { downloads } = useSession();
  const strings = useDictionary(downloadsDictionary);
  const { isMedium } = useLayout();
  const [view, setView] = useState({ zoom: MIN_ZOOM, pageNumber: download.lastPageNumber });
  const [pageCount, setPageCount] = useState<number | null>(null);
  useStudyTimer();

  function handlePageChange(pageNumber: number, loadedPageCount: number) {
    setPageCount(loadedPageCount);
    downloads.saveLastPage(getDownloadId(download.mediaId, download.kind), pageNumber);
  }

  // The native view lays itself out again at its `page` when its scale changes, so both change together.
  const changeZoom = (step: number) =>
    setView({ zoom: view.zoom + step, pageNumber: download.lastPageNumber });

  return (
    <>
      <View style={[styles.pages, isMedium ? styles.framedPages : styles.edgeToEdgePages]}>
        <PdfPages
          uri={uri}
          initialPageNumber={view.pageNumber}
          zoom={view.zoom}
          onPageChange={handlePageChange}
          onError={onError}
        />
      </View>
      <Row gap="xl" justify={isMedium ? 'center' : 'space-between'}>
        <IconButton
          icon="remove"
          label={strings.zoomOut}
          disabled={view.zoom <= MIN_ZOOM}
          onPress={() => changeZoom(-ZOOM_STEP)}
        />
        <Text variant="secondary" font="bold" aria-live="polite">
          {pageCount === null ? '' : strings.pagePosition(download.lastPageNumber, pageCount)}
        </Text>
        <IconButton
          icon="add"
          label={strings.zoomIn}
          disabled={view.zoom >= MAX_ZOOM}
          onPress={() => changeZoom(ZOOM_STEP)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, overflow: 'hidden' },
  framedPages: { borderRadius: radii.card },
  edgeToEdgePages: { marginHorizontal: -spacing.lg },
});
