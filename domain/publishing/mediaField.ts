import type { StorageArea } from '@/domain/content/storageKey';
import type { LocalizedText } from '@/domain/language';

import type { FieldPath } from './contentProblem';

const BYTES_PER_MEGABYTE = 1_000_000;

export interface MediaFormat {
  /** The content type of each accepted file extension. */
  contentTypes: Record<string, string>;
  maxMegabytes: number;
}

const MEDIA_FORMATS = {
  image: {
    contentTypes: { webp: 'image/webp', png: 'image/png', jpg: 'image/jpeg', jpeg: 'image/jpeg' },
    maxMegabytes: 10,
  },
  video: { contentTypes: { mp4: 'video/mp4' }, maxMegabytes: 2000 },
  // Publication reads the whole preview into memory to measure it.
  previewVideo: { contentTypes: { mp4: 'video/mp4' }, maxMegabytes: 100 },
  audio: { contentTypes: { m4a: 'audio/mp4', mp3: 'audio/mpeg', wav: 'audio/wav' }, maxMegabytes: 50 },
  pdf: { contentTypes: { pdf: 'application/pdf' }, maxMegabytes: 200 },
  subtitles: { contentTypes: { vtt: 'text/vtt', srt: 'application/x-subrip' }, maxMegabytes: 1 },
} satisfies Record<string, MediaFormat>;

export interface MediaField extends MediaFormat {
  area: StorageArea;
}

/** The source fields that hold a storage key. The first entry whose name ends the field's path applies. */
const MEDIA_FIELDS: [pathSuffix: string, field: MediaField][] = [
  ['coverKey', { area: 'covers', ...MEDIA_FORMATS.image }],
  ['thumbnailKey', { area: 'covers', ...MEDIA_FORMATS.image }],
  ['preview.videoKey', { area: 'previews', ...MEDIA_FORMATS.previewVideo }],
  ['videoKey', { area: 'content', ...MEDIA_FORMATS.video }],
  ['pictureKey', { area: 'content', ...MEDIA_FORMATS.image }],
  ['imageKey', { area: 'content', ...MEDIA_FORMATS.image }],
  ['audioKey', { area: 'content', ...MEDIA_FORMATS.audio }],
  ['PdfKey', { area: 'content', ...MEDIA_FORMATS.pdf }],
  ['SubtitleKey', { area: 'content', ...MEDIA_FORMATS.subtitles }],
];

/** Returns where and in what formats the field at `path` is stored, or null if it holds no file. */
export function findMediaField(path: FieldPath): MediaField | null {
  const dottedPath = path.join('.');
  return MEDIA_FIELDS.find(([pathSuffix]) => dottedPath.endsWith(pathSuffix))?.[1] ?? null;
}

export function getFileExtension(fileName: string): string {
  return /\.([a-z0-9]+)$/.exec(fileName.toLowerCase())?.[1] ?? '';
}

export function getContentType(format: MediaFormat, fileName: string): string | null {
  const extension = getFileExtension(fileName);
  return Object.entries(format.contentTypes).find(([name]) => name === extension)?.[1] ?? null;
}

/** Returns why a file of this name and size cannot fill a field of `format`, or null if it can. */
export function checkMediaFile(
  format: MediaFormat,
  fileName: string,
  byteCount: number,
): LocalizedText | null {
  if (getContentType(format, fileName) === null) {
    const extensions = Object.keys(format.contentTypes);
    return {
      'zh-TW': `請使用 ${extensions.join('、')} 檔案。`,
      en: `Use a file of type ${extensions.join(', ')}.`,
    };
  }
  if (byteCount === 0) return { 'zh-TW': '這個檔案是空的。', en: 'The file is empty.' };
  if (byteCount > format.maxMegabytes * BYTES_PER_MEGABYTE) {
    return {
      'zh-TW': `檔案不能超過 ${format.maxMegabytes} MB。`,
      en: `The file exceeds ${format.maxMegabytes} MB.`,
    };
  }
  return null;
}
