import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { MINUTE_MS } from '@/domain/time/duration';
import { useImageUri } from '@/hooks/data/useImageUri';

import type { FontName, FrameConnection } from './PageFrame.types';
import { readFontDataUri, readImageDataUri } from './readDataUri';

// The frame can reach neither the network nor the app's files, so it receives each file as a data URI.
const QUERY_OPTIONS = { networkMode: 'offlineFirst', staleTime: Infinity, gcTime: MINUTE_MS } as const;

/** Sends a picture to the frame once it has loaded. The page shows a gradient until then. */
export function FramePicture({ connection, mediaKey }: { connection: FrameConnection; mediaKey: string }) {
  const uri = useImageUri(mediaKey);
  const { data: dataUri } = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['imageDataUri', uri],
    queryFn: uri ? () => readImageDataUri(uri) : skipToken,
  });
  useEffect(() => {
    if (dataUri) connection.send({ type: 'addPicture', mediaKey, dataUri });
  }, [connection, mediaKey, dataUri]);
  return null;
}

/** Sends a font to the frame once it has loaded. The page uses a system font until then. */
export function FrameFont({ connection, family }: { connection: FrameConnection; family: FontName }) {
  const { data: dataUri } = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['fontDataUri', family],
    queryFn: () => readFontDataUri(family),
  });
  useEffect(() => {
    if (dataUri) connection.send({ type: 'addFont', family, dataUri });
  }, [connection, family, dataUri]);
  return null;
}
