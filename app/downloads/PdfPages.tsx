import { useMemo } from 'react';
import Pdf from 'react-native-pdf';

import { spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { MAX_ZOOM, MIN_ZOOM, type PdfPagesProps } from './PdfPages.types';

const FIT_WIDTH = 0;

export function PdfPages({ uri, initialPageNumber, zoom, onPageChange, onError }: PdfPagesProps) {
  const { colors } = useTheme();
  const source = useMemo(() => ({ uri }), [uri]);
  return (
    <Pdf
      source={source}
      page={initialPageNumber}
      scale={zoom}
      minScale={MIN_ZOOM}
      maxScale={MAX_ZOOM}
      fitPolicy={FIT_WIDTH}
      spacing={spacing.sm}
      trustAllCerts={false}
      onLoadComplete={(pageCount) => onPageChange(Math.min(initialPageNumber, pageCount), pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
      style={{ flex: 1, backgroundColor: colors.surface }}
    />
  );
}
