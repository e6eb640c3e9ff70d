import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Skeleton, SkeletonGroup, StateView } from '@/components/ui';
import { downloadsDictionary } from '@/constants/i18n/downloads';
import { getDownloadId, type Download } from '@/domain/downloads/download';
import { useDictionary } from '@/hooks/useDictionary';
import { fileStore } from '@/services/files/fileStore';
import { logError } from '@/services/logError';

import { PdfReader } from './PdfReader';
import { useDownload } from './useDownload';

/** Shows a downloaded file, or the ways out when it is missing or cannot be rendered. */
export function PdfFile({ download, onShare }: { download: Download; onShare: () => void }) {
  const strings = useDictionary(downloadsDictionary);
  const { transfer, startDownload } = useDownload(getDownloadId(download.mediaId, download.kind));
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
  return (
    <StateView
      illustration="page-facing-up"
      title={uri ? strings.unreadableTitle : strings.missingTitle}
      message={uri ? strings.unreadableMessage : undefined}
      action={{
        label: strings.downloadAgain,
        isLoading: transfer?.status === 'running',
        onPress: () => void startDownload(download),
      }}
      secondaryAction={uri ? { label: strings.share, onPress: onShare } : undefined}
    />
  );
}
