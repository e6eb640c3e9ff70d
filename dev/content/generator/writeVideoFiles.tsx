import path from 'node:path';

import type { Level } from '@/domain/level';

import type { Renderer } from './createRenderer';
import type { Shot } from './createStoryboard';
import { measureDurationSec } from './encodeVideo';
import { THUMBNAIL_FILE_NAME, VIDEO_FILE_NAMES } from './paths';
import type { VideoSource } from './sourceSchemas';
import { formatNote } from './templates/labels';
import { Thumbnail } from './templates/Thumbnail';
import { writeNarratedVideo } from './writeNarratedVideo';
import { writeImage } from './writeRenderedFile';

interface VideoFileOptions {
  source: VideoSource;
  shots: Shot[];
  level: Level;
  /** The directory of content.json. */
  itemDirectory: string;
  subdirectory: string;
}

/** Writes a video's media and returns the content.json fields that lessons and theme videos share. */
export async function writeVideoFiles(options: VideoFileOptions, renderer: Renderer) {
  const { source, shots, level, itemDirectory, subdirectory } = options;
  const directory = path.join(itemDirectory, subdirectory);
  await writeNarratedVideo(shots, level, directory, renderer);
  await writeImage(<Thumbnail artwork={source} />, path.join(directory, THUMBNAIL_FILE_NAME), renderer);

  return {
    title: source.title.en,
    titleZh: source.title.zh,
    durationSec: Math.ceil(await measureDurationSec(path.join(directory, VIDEO_FILE_NAMES.video))),
    videoFile: path.posix.join(subdirectory, VIDEO_FILE_NAMES.video),
    thumbnailFile: path.posix.join(subdirectory, THUMBNAIL_FILE_NAME),
    englishSubtitleFile: path.posix.join(subdirectory, VIDEO_FILE_NAMES.en),
    chineseSubtitleFile: path.posix.join(subdirectory, VIDEO_FILE_NAMES.zh),
    explanations: source.explanations.map(({ zh, note, ...explanation }) => ({
      ...explanation,
      note: formatNote(zh, note),
    })),
  };
}
