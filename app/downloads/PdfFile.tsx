import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Skeleton, SkeletonGroup } from '@/components/ui';
import type { Download } from '@/domain/downloads/download';
import { fileStore } from '@/services/files/fileStore';
import { logError } from '@/services/logError';

import { PdfFailure } from './PdfFailure';
import { PdfReader } from './PdfReader';

/** Shows a downloaded file, or PdfFailure when it is missing or cannot be rendered. */
export function PdfFile({ download, onShare }: { download: Download; onShare: () => void }) {
  const [hasRenderingFailed, setHasRenderingFailed] = useState(false);
  const { data: uri, isPending } = useQuery({
    queryKey: ['fileUri', download.localPath, download.downloadedAt],
    queryFn: () => fileStore.getFileUri(download.localPath),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });

  function handleRenderingError(error: unknown) {
    logError(`Rendering ${download.localPath}`, error);
    setHasRenderingFailed(true);
  }

  if (isPending) {
    return (
      <SkeletonGroup style={{ flex: 1 }}>
        <Skeleton height="100%" />
      </SkeletonGroup>
    );
  }
  if (uri && !hasRenderingFailed)
    return <PdfReader download={download} uri={uri} onError={handleRenderingError} />;
  return <PdfFailure download={download} hasFile={Boolean(uri)} onShare={onShare} />;
}
