import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { useOpenLibrary } from '@/app/magazine/useOpenLibrary';
import { EmptyState, IconButton, LockedState, Screen, StateView, useToast } from '@/components/ui';
import { downloadsDictionary } from '@/constants/i18n/downloads';
import { OFFLINE_ACCESS_DAY_COUNT, type Download } from '@/domain/downloads/download';
import { useDictionary } from '@/hooks/useDictionary';
import { fileStore } from '@/services/files/fileStore';

import { PdfFile } from './PdfFile';
import { useDownload } from './useDownload';
import { useDownloadAccess } from './useDownloadAccess';

function PdfViewer({ download }: { download: Download }) {
  const navigation = useNavigation();
  const strings = useDictionary(downloadsDictionary);
  const { showError } = useToast();
  const access = useDownloadAccess();
  const titles = { title: strings.kinds[download.kind], subtitle: download.title };

  function shareFile() {
    const fileName = `Moonread-${download.month}-${download.level}-${download.kind}.pdf`;
    fileStore.shareFile(download.localPath, fileName).catch(showError);
  }

  if (access === 'granted') {
    const shareButton = <IconButton icon="share-outline" label={strings.share} onPress={shareFile} />;
    return (
      <Screen {...titles} body="fixed" width="full" headerTrailing={shareButton}>
        <PdfFile key={download.downloadedAt} download={download} onShare={shareFile} />
      </Screen>
    );
  }
  return (
    <Screen {...titles} width="full">
      {access === 'denied' ? (
        <LockedState
          message={strings.expiredMessage}
          onSubscribe={() => navigation.navigate('Subscription', { feature: 'download' })}
        />
      ) : (
        <StateView
          illustration="satellite-antenna"
          title={strings.verifyTitle}
          message={strings.verifyMessage(OFFLINE_ACCESS_DAY_COUNT)}
        />
      )}
    </Screen>
  );
}

export function PdfScreen({ route }: StaticScreenProps<{ downloadId: string }>) {
  const openLibrary = useOpenLibrary();
  const strings = useDictionary(downloadsDictionary);
  const { download } = useDownload(route.params.downloadId);
  if (download) return <PdfViewer download={download} />;

  return (
    <Screen title={strings.title} width="full">
      <EmptyState
        illustration="page-facing-up"
        title={strings.missingTitle}
        message={strings.missingMessage}
        action={{ label: strings.browse, onPress: openLibrary }}
      />
    </Screen>
  );
}
