import { AppError } from '@/domain/AppError';
import type { FieldPath } from '@/domain/publishing/contentProblem';
import type { VideoSource } from '@/domain/publishing/sourceFields';
import type { Cue, PairedCue } from '@/domain/subtitles/cue';
import { pairCues } from '@/domain/subtitles/pairCues';
import { parseSubtitles } from '@/domain/subtitles/parseSubtitles';

import type { BuildContext } from '../ContentKind';

const HAN_PATTERN = /[\u3400-\u9fff]/;

type SubtitleField = 'englishSubtitleKey' | 'chineseSubtitleKey';

/** Reads and pairs both subtitle tracks of the video at `path`. A refused track counts as empty. */
export async function readCues(
  video: VideoSource,
  path: FieldPath,
  context: BuildContext,
): Promise<PairedCue[]> {
  async function readTrack(field: SubtitleField): Promise<Cue[]> {
    try {
      const cues = parseSubtitles(new TextDecoder().decode(await context.readFile(video[field])));
      const message = checkTrack(cues, field, video.durationSec);
      if (message) context.reportProblem([...path, field], message);
      return cues;
    } catch (error) {
      if (!(error instanceof AppError && error.code === 'invalidInput')) throw error;
      context.reportProblem([...path, field], {
        'zh-TW': `無法讀取字幕，請使用 UTF-8 編碼的 SRT 或 WebVTT 檔。（${error.message}）`,
        en: error.message,
      });
      return [];
    }
  }

  return pairCues(await readTrack('englishSubtitleKey'), await readTrack('chineseSubtitleKey'));
}

function checkTrack(cues: Cue[], field: SubtitleField, durationSec: number) {
  const lastCue = cues.at(-1);
  if (lastCue === undefined) return { 'zh-TW': '這個檔案裡沒有字幕。', en: 'The file has no cues.' };
  if (lastCue.startSec > durationSec) {
    const startSec = Math.floor(lastCue.startSec);
    return {
      'zh-TW': `最後一句字幕在第 ${startSec} 秒，但影片只有 ${durationSec} 秒。`,
      en: `The last cue starts at ${startSec} s, after the video ends at ${durationSec} s.`,
    };
  }
  const isChinese = cues.filter((cue) => HAN_PATTERN.test(cue.text)).length > cues.length / 2;
  if (field === 'chineseSubtitleKey' && !isChinese) {
    return { 'zh-TW': '這不是中文字幕。', en: 'Most cues of the Chinese track have no Chinese.' };
  }
  if (field === 'englishSubtitleKey' && isChinese) {
    return { 'zh-TW': '英文字幕裡不能大多是中文。', en: 'Most cues of the English track have Chinese.' };
  }
  return null;
}
