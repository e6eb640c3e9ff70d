import { useNavigation } from '@react-navigation/native';

import { getIssuePath } from '@/app/magazine/issueQueries';
import { StateView } from '@/components/ui';
import { downloadsDictionary } from '@/constants/i18n/downloads';
import { issueSchema } from '@/domain/content/issue';
import { createDownloadSource, type Download, getDownloadId } from '@/domain/downloads/download';
import { useDocument } from '@/hooks/data/useDocument';
import { useDictionary } from '@/hooks/useDictionary';

import { useDownload } from './useDownload';

interface PdfFailureProps {
  download: Download;
  /** False if the file is missing, and true if it could not be rendered. */
  hasFile: boolean;
  onShare(): void;
}

export function PdfFailure({ download: { mediaId: issueId, kind }, hasFile, onShare }: PdfFailureProps) {
  const navigation = useNavigation();
  const strings = useDictionary(downloadsDictionary);
  const { transfer, startDownload } = useDownload(getDownloadId(issueId, kind));
  // An editor may have replaced the PDF since the download, so its storage key comes from the issue.
  const { data: issue, error } = useDocument(getIssuePath(issueId), issueSchema);

  function downloadAgain() {
    if (issue) void startDownload(createDownloadSource(issue, kind));
    // The Issue screen says why the issue cannot be loaded.
    else navigation.navigate('Issue', { issueId });
  }

  return (
    <StateView
      illustration="page-facing-up"
      title={hasFile ? strings.unreadableTitle : strings.missingTitle}
      message={hasFile ? strings.unreadableMessage : undefined}
      action={{
        label: strings.downloadAgain,
        isLoading: transfer?.status === 'running' || (issue === undefined && !error),
        onPress: downloadAgain,
      }}
      secondaryAction={hasFile ? { label: strings.share, onPress: onShare } : undefined}
    />
  );
}
