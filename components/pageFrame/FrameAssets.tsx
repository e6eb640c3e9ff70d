import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { MINUTE_MS } from '@/domain/time/duration';
import { useImageUri } from '@/hooks/data/useImageUri';

import type { FontName, FrameConnection } from './frameProtocol';
import { readFontSource } from './readFontSource';
import { readImageDataUri } from './readImageDataUri';

// The frame can reach neither the network nor the app's files, so it receives the content of each file.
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

/** Loads a font while the frame starts, and sends it. The page uses a system font until then. */
export function FrameFont({ connection, family }: { connection: FrameConnection | null; family: FontName }) {
  const { data: source } = useQuery({
    ...QUERY_OPTIONS,
    queryKey: ['fontSource', family],
    queryFn: () => readFontSource(family),
  });
  useEffect(() => {
    if (source) connection?.send({ type: 'addFont', family, source });
  }, [connection, family, source]);
  return null;
}
