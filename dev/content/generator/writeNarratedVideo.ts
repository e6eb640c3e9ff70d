import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { withTemporaryDirectory } from '@/dev/media/withTemporaryDirectory';
import { writeNarration, type Narration } from '@/dev/media/writeNarration';
import type { Level } from '@/domain/level';

import { createNarrationLines } from './createNarrationLines';
import { createMarkup, type Renderer } from './createRenderer';
import type { Shot } from './createStoryboard';
import { encodeVideo, type TimedImage } from './encodeVideo';
import { formatWebVtt } from './formatWebVtt';
import { generateIfChanged } from './generateIfChanged';
import { VIDEO_FILE_NAMES } from './paths';

/** A picture changes shortly before its sentence, and a subtitle stays shortly after it. */
const PICTURE_LEAD_SEC = 0.2;
const SUBTITLE_TAIL_SEC = 0.4;
const FRAME_INTERVAL_SEC = 0.8;

type Timings = Narration['timings'];

function getTiming(timings: Timings, index: number): Timings[number] {
  const timing = timings[index];
  if (!timing) throw new Error(`No narration timing at index ${index}.`);
  return timing;
}

async function writeSubtitles(sentences: Shot['sentences'], timings: Timings, directory: string) {
  for (const language of ['en', 'zh'] as const) {
    const cues = sentences.map((sentence, index) => {
      const { startSec, endSec } = getTiming(timings, index);
      return { startSec, endSec: endSec + SUBTITLE_TAIL_SEC, text: sentence[language] };
    });
    await writeFile(path.join(directory, VIDEO_FILE_NAMES[language]), formatWebVtt(cues));
  }
}

/** Writes the narrated video of `shots` and its two subtitle files into `directory`. */
export async function writeNarratedVideo(shots: Shot[], level: Level, directory: string, renderer: Renderer) {
  const sentences = shots.flatMap((shot) => shot.sentences);
  const lines = createNarrationLines(sentences, level);
  const frames = shots.flatMap((shot, shotIndex) =>
    shot.frames.map((frame, frameIndex) => ({
      markup: createMarkup(frame, ['artwork', 'scenes', 'landscape']),
      sentenceIndex: shots.slice(0, shotIndex).flatMap((earlierShot) => earlierShot.sentences).length,
      offsetSec: frameIndex * FRAME_INTERVAL_SEC - PICTURE_LEAD_SEC,
    })),
  );
  const outputPath = path.join(directory, VIDEO_FILE_NAMES.video);

  await generateIfChanged(outputPath, { sentences, lines, frames }, () =>
    withTemporaryDirectory(async (temporaryDirectory) => {
      const audioPath = path.join(temporaryDirectory, 'narration.m4a');
      const { timings, durationSec } = await writeNarration(lines, audioPath);
      await writeSubtitles(sentences, timings, directory);

      const images: TimedImage[] = [];
      for (const { markup, sentenceIndex, offsetSec } of frames) {
        const startSec = getTiming(timings, sentenceIndex).startSec + offsetSec;
        images.push({ png: await renderer.renderImage(markup), startSec });
      }
      const keyframeTimesSec = timings.map((timing) => timing.startSec - PICTURE_LEAD_SEC);
      await encodeVideo({ images, keyframeTimesSec, audioPath, durationSec, temporaryDirectory, outputPath });
    }),
  );
}
