import { useOpenLibrary } from '@/app/magazine/useOpenLibrary';
import { Button, Card, EmptyState, Grid, ListRow, Screen } from '@/components/ui';
import { downloadsDictionary } from '@/constants/i18n/downloads';
import { OFFLINE_ACCESS_DAY_COUNT } from '@/domain/downloads/download';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { DownloadItem } from './DownloadItem';
import { useDownloads } from './useDownloads';

const MIN_ITEM_WIDTH = 360;
const MAX_COLUMN_COUNT = 2;

export function DownloadsScreen() {
  const strings = useDictionary(downloadsDictionary);
  const openLibrary = useOpenLibrary();
  const { isMedium } = useLayout();
  const columnCount = Math.min(MAX_COLUMN_COUNT, useColumnCount(MIN_ITEM_WIDTH));
  const { downloads, summary, deleteDownload, deleteAllDownloads } = useDownloads();

  if (downloads.length === 0) {
    return (
      <Screen title={strings.title} width="full">
        <EmptyState
          illustration="inbox-tray"
          title={strings.emptyTitle}
          message={strings.emptyMessage}
          action={{ label: strings.browse, onPress: openLibrary }}
        />
      </Screen>
    );
  }

  const deleteAllButton = (
    <Button
      variant="secondary"
      size={isMedium ? 'small' : 'regular'}
      icon="trash-outline"
      label={strings.deleteAll}
      onPress={deleteAllDownloads}
    />
  );
  return (
    <Screen title={strings.title} width="full" footer={!isMedium && deleteAllButton}>
      <Card variant="list">
        <ListRow
          illustration="inbox-tray"
          title={summary}
          subtitle={strings.offlineRule(OFFLINE_ACCESS_DAY_COUNT)}
          action={isMedium && deleteAllButton}
        />
      </Card>
      <Grid gap="md" columnCount={columnCount}>
        {downloads.map((download) => (
          <DownloadItem key={download.localPath} download={download} onDelete={deleteDownload} />
        ))}
      </Grid>
    </Screen>
  );
}
