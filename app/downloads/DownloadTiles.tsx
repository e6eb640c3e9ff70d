import { useNavigation } from '@react-navigation/native';

import { ActionTile } from '@/components/ActionTile';
import { Icon, ProgressRing, Row, Text } from '@/components/ui';
import { downloadsDictionary } from '@/constants/i18n/downloads';
import type { Issue } from '@/domain/content/issue';
import { DOWNLOAD_KINDS, getDownloadId, type DownloadKind } from '@/domain/downloads/download';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';
import type { DownloadSource } from '@/services/downloads/DownloadManager';

import { formatFileSize } from './formatFileSize';
import { useDownload } from './useDownload';

function createSource(issue: Issue, kind: DownloadKind): DownloadSource {
  const { id: mediaId, title, level, month, coverKey } = issue;
  const file = { mediaKey: issue[`${kind}PdfKey`], bytes: issue[`${kind}PdfBytes`] };
  return { mediaId, kind, title, level, month, coverKey, ...file };
}

function DownloadTile({ source }: { source: DownloadSource }) {
  const navigation = useNavigation();
  const strings = useDictionary(downloadsDictionary);
  const access = useAccess();
  const downloadId = getDownloadId(source.mediaId, source.kind);
  const { download, transfer, startDownload, cancelDownload } = useDownload(downloadId);
  const title = strings.kinds[source.kind];

  if (transfer?.status === 'running') {
    const ring = (
      <ProgressRing value={transfer.fraction} size={36} label={title}>
        <Text variant="caption">{Math.floor(transfer.fraction * 100)}</Text>
      </ProgressRing>
    );
    return <ActionTile leading={ring} title={title} status={strings.downloading} onPress={cancelDownload} />;
  }
  if (download) {
    return (
      <ActionTile
        leading={<Icon name="checkmark-circle" size={36} color="success" />}
        title={title}
        status={strings.open}
        statusColor="accent"
        onPress={() => navigation.navigate('Pdf', { downloadId })}
      />
    );
  }
  if (access.state === 'denied') {
    return (
      <ActionTile
        leading={<Icon name="lock-closed" size={24} color="goldText" />}
        title={title}
        status={strings.locked}
        onPress={() => navigation.navigate('Subscription', { feature: 'download' })}
      />
    );
  }
  const color = transfer ? 'error' : 'accent';
  return (
    <ActionTile
      leading={
        <Icon
          name={transfer ? 'refresh-circle-outline' : 'arrow-down-circle-outline'}
          size={36}
          color={color}
        />
      }
      title={title}
      status={transfer ? strings.failed : strings.download(formatFileSize(source.bytes))}
      statusColor={transfer ? 'error' : 'mutedText'}
      onPress={() => void startDownload(source)}
    />
  );
}

export function DownloadTiles({ issue }: { issue: Issue }) {
  return (
    <Row gap="md" align="stretch" wrap>
      {DOWNLOAD_KINDS.map((kind) => (
        <DownloadTile key={kind} source={createSource(issue, kind)} />
      ))}
    </Row>
  );
}
