import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runCommand, runFfmpeg } from '@/dev/media/runCommand';

const FRAME_RATE = 5;
const OUTPUT_FLAGS = ['-bitexact', '-map_metadata', '-1', '-movflags', '+faststart'];

// A constant quantizer spends nothing on the repeated frames of a still picture.
const VIDEO_FLAGS = [
  ...['-vf', `fps=${FRAME_RATE},scale=out_color_matrix=bt709,format=yuv420p`],
  ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
  ...['-c:v', 'libx264', '-preset', 'veryfast', '-qp', '29', '-threads', '1'],
  ...['-x264-params', 'keyint=infinite:scenecut=0:bframes=0:trellis=2'],
];

export interface TimedImage {
  png: Buffer;
  startSec: number;
}

interface EncodeOptions {
  images: TimedImage[];
  keyframeTimesSec: number[];
  audioPath: string;
  durationSec: number;
  temporaryDirectory: string;
  outputPath: string;
}

function floorToFrame(timeSec: number): number {
  return Math.floor(timeSec * FRAME_RATE) / FRAME_RATE;
}

/** Encodes still `images` as H.264 beside the AAC audio at `audioPath`. */
export async function encodeVideo(options: EncodeOptions): Promise<void> {
  const { images, keyframeTimesSec, audioPath, durationSec, temporaryDirectory, outputPath } = options;
  const playlist: string[] = [];
  for (const [index, image] of images.entries()) {
    await writeFile(path.join(temporaryDirectory, `${index}.png`), image.png);
    const endSec = floorToFrame(images[index + 1]?.startSec ?? durationSec);
    playlist.push(`file ${index}.png`, `duration ${(endSec - floorToFrame(image.startSec)).toFixed(1)}`);
  }
  // The concat demuxer applies a duration only when another file follows.
  playlist.push(`file ${images.length - 1}.png`);
  const playlistPath = path.join(temporaryDirectory, 'playlist.txt');
  await writeFile(playlistPath, playlist.join('\n'));

  await runFfmpeg([
    ...['-f', 'concat', '-i', playlistPath, '-i', audioPath, ...VIDEO_FLAGS],
    ...['-force_key_frames', keyframeTimesSec.map(floorToFrame).join(',')],
    ...['-c:a', 'copy', ...OUTPUT_FLAGS, outputPath],
  ]);
}

export async function trimVideo(inputPath: string, durationSec: number, outputPath: string): Promise<void> {
  await runFfmpeg(['-i', inputPath, '-t', String(durationSec), '-c', 'copy', ...OUTPUT_FLAGS, outputPath]);
}

export async function measureDurationSec(mediaPath: string): Promise<number> {
  const args = ['-v', 'error', '-show_entries', 'format=duration', '-of', 'csv=p=0', mediaPath];
  return Number(await runCommand('ffprobe', args));
}
