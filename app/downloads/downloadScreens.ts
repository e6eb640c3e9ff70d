import { DownloadsScreen } from './DownloadsScreen';
import { PdfScreen } from './PdfScreen';

export const downloadScreens = {
  Downloads: { screen: DownloadsScreen, linking: 'downloads' },
  Pdf: { screen: PdfScreen, linking: 'downloads/:downloadId' },
};
