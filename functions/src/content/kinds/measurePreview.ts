import { createFile, MP4BoxBuffer } from 'mp4box';

import { MAX_PREVIEW_SEC } from '@/domain/content/lesson';

import type { BuildContext } from '../ContentKind';

/** Encoders pad a cut to a whole audio frame, so a 60 s export measures slightly more. */
const PADDING_SEC = 0.1;

/** Returns the duration of the preview video, read from the file, because anyone may watch all of it. */
export async function measurePreview(videoKey: string, context: BuildContext): Promise<number> {
  const durationSec = readMp4DurationSec(await context.readFile(videoKey));
  if (durationSec === null) {
    context.reportProblem(['preview', 'videoKey'], {
      'zh-TW': '無法讀取影片長度，請重新輸出成一般的 MP4 檔。',
      en: 'The duration is unreadable. Export the video as a standard, unfragmented MP4.',
    });
  } else if (durationSec > MAX_PREVIEW_SEC + PADDING_SEC) {
    context.reportProblem(['preview', 'videoKey'], {
      'zh-TW': `試看影片最長 ${MAX_PREVIEW_SEC} 秒，這支有 ${durationSec.toFixed(1)} 秒。`,
      en: `A preview lasts at most ${MAX_PREVIEW_SEC} s; this one lasts ${durationSec.toFixed(1)} s.`,
    });
  }
  return Math.min(durationSec ?? 0, MAX_PREVIEW_SEC);
}

function readMp4DurationSec(bytes: Uint8Array): number | null {
  const file = createFile();
  file.appendBuffer(MP4BoxBuffer.fromArrayBuffer(new Uint8Array(bytes).buffer, 0));
  const movie = file.getInfo();
  // The header of a fragmented file gives the duration of its first fragment only.
  return movie.hasMoov && !movie.isFragmented && movie.duration > 0 ? movie.duration / movie.timescale : null;
}
