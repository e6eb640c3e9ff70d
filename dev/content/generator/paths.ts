import path from 'node:path';

export const SOURCE_DIRECTORY = path.resolve(__dirname, '../sources');
export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../samples');
export const STYLE_DIRECTORY = path.resolve(__dirname, 'styles');
export const FINGERPRINT_PATH = path.resolve(__dirname, 'fingerprints.json');

export const COVER_FILE_NAME = 'cover.webp';
export const THUMBNAIL_FILE_NAME = 'thumbnail.webp';
export const VIDEO_FILE_NAMES = { video: 'video.mp4', en: 'en.vtt', zh: 'zh.vtt' };
