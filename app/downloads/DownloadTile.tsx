import { useNavigation } from '@react-navigation/native';

import { ACTION_TILE_ICON_SIZE, ActionTile } from '@/components/ActionTile';
import { Icon, ProgressRing, Text } from '@/components/ui';
import { downloadsDictionary } from '@/constants/i18n/downloads';
import type { Issue } from '@/domain/content/issue';
import { createDownloadSource, getDownloadId, type DownloadKind } from '@/domain/downloads/download';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';

import { formatFileSize } from './formatFileSize';
import { useDownload } from './useDownload';

export function DownloadTile({ issue, kind }: { issue: Issue; kind: DownloadKind }) {
  const source = createDownloadSource(issue, kind);
  const navigation = useNavigation();
  const strings = useDictionary(downloadsDictionary);
  const access = useAccess();
  const downloadId = getDownloadId(issue.id, kind);
  const { download, transfer, startDownload, cancelDownload } = useDownload(downloadId);
  const title = strings.kinds[kind];

  if (transfer?.status === 'running') {
    const ring = (
      <ProgressRing value={transfer.fraction} size={ACTION_TILE_ICON_SIZE} label={title}>
        <Text variant="caption">{Math.floor(transfer.fraction * 100)}</Text>
      </ProgressRing>
    );
    return <ActionTile leading={ring} title={title} status={strings.downloading} onPress={cancelDownload} />;
  }
  if (download) {
    return (
      <ActionTile
        leading={<Icon name="checkmark-circle" size={ACTION_TILE_ICON_SIZE} color="success" />}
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
          size={ACTION_TILE_ICON_SIZE}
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
