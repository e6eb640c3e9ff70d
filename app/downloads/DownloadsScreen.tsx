import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { MediaImage } from '@/components/MediaImage';
import { Button, EmptyState, IconButton, ListCard, ListRow, Screen, Text } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { downloadsDictionary } from '@/constants/i18n/downloads';
import { getDownloadId, OFFLINE_ACCESS_DAY_COUNT, type Download } from '@/domain/downloads/download';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';

import { formatFileSize } from './formatFileSize';
import { useDownloads } from './useDownloads';

function DownloadRow({ download, onDelete }: { download: Download; onDelete: (downloadId: string) => void }) {
  const navigation = useNavigation();
  const strings = useDictionary(downloadsDictionary);
  const { levels } = useDictionary(commonDictionary);
  const { formatMonth } = useFormatters();
  const downloadId = getDownloadId(download.mediaId, download.kind);
  const kindName = strings.kinds[download.kind];
  const deleteLabel = strings.deleteOne(`${download.title} ${kindName}`);

  return (
    <ListRow
      leading={<MediaImage mediaKey={download.coverKey} style={styles.cover} />}
      title={download.title}
      subtitle={`${kindName} · ${formatFileSize(download.bytes)}\n${formatMonth(download.month)} · ${levels[download.level]}`}
      onPress={() => navigation.navigate('Pdf', { downloadId })}
      action={
        <IconButton
          icon="trash-outline"
          variant="plain"
          color="mutedText"
          label={deleteLabel}
          onPress={() => onDelete(downloadId)}
        />
      }
    />
  );
}

export function DownloadsScreen() {
  const navigation = useNavigation();
  const strings = useDictionary(downloadsDictionary);
  const { downloads, summary, deleteDownload, deleteAllDownloads } = useDownloads();

  if (downloads.length === 0) {
    const openLibrary = () => navigation.navigate('Tabs', { screen: 'Magazines' }, { pop: true });
    return (
      <Screen title={strings.title}>
        <EmptyState
          illustration="inbox-tray"
          title={strings.emptyTitle}
          message={strings.emptyMessage}
          action={{ label: strings.browse, onPress: openLibrary }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={strings.title}
      subtitle={summary}
      footer={
        <Button
          variant="secondary"
          icon="trash-outline"
          label={strings.deleteAll}
          onPress={deleteAllDownloads}
        />
      }
    >
      <ListCard>
        {downloads.map((download) => (
          <DownloadRow key={download.localPath} download={download} onDelete={deleteDownload} />
        ))}
      </ListCard>
      <Text variant="secondary" color="mutedText">
        {strings.offlineRule(OFFLINE_ACCESS_DAY_COUNT)}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ cover: { width: 48, height: 64, borderRadius: 6 } });
